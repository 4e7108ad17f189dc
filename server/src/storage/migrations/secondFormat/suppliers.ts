import { sql } from 'kysely';
import type { Step } from '../steps';

export const suppliers: Step[] = [
  `alter table suppliers add column "paidWith" text`,
  `alter table suppliers add column "arrivedAt" bigint`,
  `create index "suppliersByFarmer" on suppliers ("businessId", "paidWith")`,
  `alter table "rateCards" add column "effectiveShift" text not null default 'morning'`,
  `alter table "collectionChanges" add column "supplierId" text not null default ''`,
  (tx, kind) => {
    const before = kind === 'postgres' ? sql`"before"::json` : sql`"before"`;
    return sql`update "collectionChanges" set "supplierId" = ${before} ->> 'supplierId'`.execute(tx);
  },
  `create index "collectionChangesBySupplier" on "collectionChanges" ("businessId", "supplierId")`,
];
