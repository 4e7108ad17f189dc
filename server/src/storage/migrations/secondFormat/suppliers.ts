import type { Step } from '../steps';

export const suppliers: Step[] = [
  `alter table suppliers add column "paidWith" text`,
  `create index "suppliersByFarmer" on suppliers ("businessId", "paidWith")`,
  `alter table "rateCards" add column "effectiveShift" text not null default 'morning'`,
];
