import { LAST_DAY, shiftDay, TABLE_NAMES, unpackRows, type Day, type PullReply, type Table } from '@dairy/domain';
import { Draft, isHistory, Ledger } from './ledger';
import type { Part } from './part';

/** The server's rows as they stood at one cursor. */
export interface Snapshot {
  ledger: Ledger;
  /** Null until the first pull, and after damage. */
  cursor: string | null;
  /** Every record dated from here on is held. Of older days, only unsettled records are. */
  floor: Day;
}

export const NO_SNAPSHOT: Snapshot = { ledger: Ledger.empty, cursor: null, floor: LAST_DAY };

export function listParts(ledger: Ledger): { table: Table; name: string; part: Part }[] {
  return TABLE_NAMES.flatMap((table) => [...ledger.parts[table]].map(([name, part]) => ({ table, name, part })));
}

export function withPage(snapshot: Snapshot, page: PullReply): Snapshot {
  const ledger = new Draft(page.replace ? Ledger.empty : snapshot.ledger);
  for (const table of TABLE_NAMES) {
    const packed = page.tables[table];
    for (const row of packed ? unpackRows(table, packed) : []) ledger.put(table, row, page.replace);
  }
  return { ledger, cursor: page.cursor, floor: page.floor };
}

/** Drops settled history from before `keep`, and any that lies under the floor, since such a day is not whole. */
export function keepingFrom(snapshot: Snapshot, keep: Day): Snapshot {
  const ledger = new Draft(snapshot.ledger);
  let { floor } = snapshot;
  for (const { table, name } of listParts(snapshot.ledger)) {
    if (!isHistory(name) || (name >= keep && name >= snapshot.floor)) continue;
    ledger.setPart(table, name, undefined);
    if (name >= floor) floor = shiftDay(name, 1);
  }
  return { ...snapshot, ledger, floor };
}

export function oldestDay({ ledger }: Snapshot): Day | undefined {
  return listParts(ledger)
    .map(({ name }) => name)
    .filter(isHistory)
    .sort()[0];
}
