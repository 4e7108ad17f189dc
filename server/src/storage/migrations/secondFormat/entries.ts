import { records, type Step } from '../steps';

export const entries: Step[] = [
  // SQLite cannot drop "not null" from a column, so the column is replaced.
  `alter table collections rename column "snfPct" to "requiredSnf"`,
  `alter table collections add column "snfPct" bigint`,
  `update collections set "snfPct" = "requiredSnf"`,
  `alter table collections drop column "requiredSnf"`,
  `alter table collections add column clr bigint`,
  `update "collectionChanges" set "before" = '{"clr":null,' || substr("before", 2)`,

  ...records(
    'measuring',
    `rank bigint not null, reading text not null, "fatFactor" bigint not null, constant bigint not null`,
  ),
];
