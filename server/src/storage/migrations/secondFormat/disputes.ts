import { records, type Step } from '../steps';

export const disputes: Step[] = [
  `alter table collections add column "receivedOn" text`,

  ...records(
    'disputes',
    `kind text not null, date text not null, "recordId" text not null, "memberId" text not null,
    "madeAt" bigint not null, entry text, deletes smallint not null, delivery text, ruling text not null,
    "ruledBy" text, "ruledAt" bigint`,
  ),
  `create index "disputesByDate" on disputes ("businessId", date) where deleted = 0`,
  `create index "disputesByRuling" on disputes ("businessId", ruling) where deleted = 0`,
];
