import { records, type Step } from '../steps';

export const paying: Step[] = [
  `alter table collections add column "arrivedAt" bigint`,
  `alter table "collectionChanges" add column "arrivedAt" bigint`,

  ...records(
    'accounts',
    `"supplierId" text not null, due bigint not null, advances text not null, opened smallint not null`,
  ),

  ...records(
    'accountItems',
    `"supplierId" text not null, date text not null, kind text not null, amount bigint not null, instalment bigint,
    method text, note text, litres bigint, "perLitre" bigint, repaid text not null, "billId" text, "groupId" text,
    drawn text not null, "takenBackOn" text, "notedBy" text not null, "notedAt" bigint not null`,
  ),
  `create index "accountItemsByDate" on "accountItems" ("businessId", date) where deleted = 0`,
  `create index "accountItemsBySupplier" on "accountItems" ("businessId", "supplierId", date) where deleted = 0`,
  `create index "accountItemsByBill" on "accountItems" ("businessId", "billId") where deleted = 0`,
  `create index "accountItemsByGroup" on "accountItems" ("businessId", "groupId") where deleted = 0`,

  ...records('bankDetails', `"supplierId" text, holder text, "accountNumber" text, ifsc text, "upiId" text`),
  `create index "bankDetailsBySupplier" on "bankDetails" ("businessId", "supplierId") where deleted = 0`,

  ...records(
    'bills',
    `number bigint not null, "from" text not null, "to" text not null, start text not null, "previousId" text,
    "unsettledDays" text not null, totals text not null, "closedBy" text not null, "closedAt" bigint not null`,
  ),
  `create unique index "oneBillANumber" on bills ("businessId", number) where deleted = 0`,

  ...records('latestBill', `"billId" text, "range" text`),

  ...records(
    'billLines',
    `"billId" text not null, "supplierId" text not null, date text not null, linked text not null,
    litres bigint not null, milk bigint not null, corrections bigint not null, bonus bigint not null,
    deductions bigint not null, "broughtForward" bigint not null, recovered bigint not null, net bigint not null,
    payable bigint not null, "advanceLeft" bigint not null, recoveries text not null, drawn text not null`,
  ),
  `create index "billLinesByBill" on "billLines" ("businessId", "billId") where deleted = 0`,
  `create index "billLinesBySupplier" on "billLines" ("businessId", "supplierId", date) where deleted = 0`,

  ...records(
    'billedDays',
    `"billId" text not null, "billNumber" bigint not null, date text not null, entries text not null,
    corrections text not null`,
  ),
  `create index "billedDaysByDate" on "billedDays" ("businessId", date) where deleted = 0`,
  `create index "billedDaysByBill" on "billedDays" ("businessId", "billId") where deleted = 0`,
];
