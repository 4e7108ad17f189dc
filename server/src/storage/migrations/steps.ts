import type { Database, Tx } from '../schema';

/** A statement that both databases run, or a function for what one statement cannot do. */
export type Step = string | ((tx: Tx, kind: Database['kind']) => Promise<unknown>);

/** A table of business records. `seq` is the business's change counter at the row's last change. */
export function records(name: string, columns: string): string[] {
  return [
    `create table "${name}" ("businessId" text not null, id text not null, seq bigint not null,
      deleted smallint not null, ${columns}, primary key ("businessId", id))`,
    `create index "${name}Changed" on "${name}" ("businessId", seq, id)`,
  ];
}
