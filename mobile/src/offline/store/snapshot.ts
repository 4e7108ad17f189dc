import {
  FIRST_DAY,
  LAST_DAY,
  addDays,
  PROTOCOL,
  TABLE_NAMES,
  tables,
  unpackRows,
  type Day,
  type PullReply,
  type Table,
} from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import { Draft, isHistory, isUnsettledPart, RecordSet } from './recordSet';
import { checksumOf, type Partition } from './partition';

/** Names the tables and columns of this app. */
export const SCHEMA = checksumOf(
  JSON.stringify([PROTOCOL, TABLE_NAMES.map((table) => [table, Object.keys(tables[table])])]),
);

/** The server's rows as they stood at one cursor. */
export interface Snapshot {
  records: RecordSet;
  /** Null until the first pull, and after damage. */
  cursor: string | null;
  /** Every record dated from here on is held. Of older days, only unsettled records are. */
  floor: Day;
  /** Unsettled records before this day were dropped, since there were too many. */
  unsettledFrom: Day;
  /** If this is not `SCHEMA`, an earlier app stored the rows. They serve until the next pull, which starts afresh. */
  schema: string;
}

export const NO_SNAPSHOT: Snapshot = {
  records: RecordSet.empty,
  cursor: null,
  floor: LAST_DAY,
  unsettledFrom: FIRST_DAY,
  schema: SCHEMA,
};

export function listParts(records: RecordSet): { table: Table; name: string; part: Partition }[] {
  return TABLE_NAMES.flatMap((table) => [...records.parts[table]].map(([name, part]) => ({ table, name, part })));
}

export function withPage(snapshot: Snapshot, page: PullReply): Snapshot {
  const records = new Draft(page.replace ? RecordSet.empty : snapshot.records);
  for (const table of TABLE_NAMES) {
    const packed = page.tables[table];
    for (const row of packed ? unpackRows(table, packed) : []) records.put(table, row, page.replace);
  }
  const { unsettledFrom } = page.replace ? NO_SNAPSHOT : snapshot;
  return { records, cursor: page.cursor, floor: page.floor, unsettledFrom, schema: SCHEMA };
}

/** Drops settled history from before `keep`, and any that lies under the floor, since such a day is not whole. */
export function keepingFrom(snapshot: Snapshot, keep: Day): Snapshot {
  const records = new Draft(snapshot.records);
  let { floor } = snapshot;
  for (const { table, name } of listParts(snapshot.records)) {
    if (!isHistory(name) || (name >= keep && name >= snapshot.floor)) continue;
    records.setPart(table, name, undefined);
    if (name >= floor) floor = addDays(name, 1);
  }
  return { ...snapshot, records, floor };
}

/**
 * Drops the oldest unsettled records that do not fit in `room` characters, but never today's. Disputes take their room
 * first, since no screen reads them from the server.
 */
export function withUnsettledIn(snapshot: Snapshot, room: number, today: Day): Snapshot {
  const records = new Draft(snapshot.records);
  let { unsettledFrom, floor } = snapshot;
  const parts = listParts(snapshot.records).filter(({ name }) => isUnsettledPart(name));
  for (const { table, name, part } of sortBy(parts, [({ table }) => table === 'disputes', 'name']).reverse()) {
    room -= part.text.length;
    const nextDay = addDays(name.slice(0, today.length), 1);
    if (room >= 0 || nextDay > today) continue;
    records.setPart(table, name, undefined);
    if (nextDay > unsettledFrom) unsettledFrom = nextDay;
    if (nextDay > floor) floor = nextDay;
  }
  return { ...snapshot, records, unsettledFrom, floor };
}

export function oldestDay({ records }: Snapshot): Day | undefined {
  return listParts(records)
    .map(({ name }) => name)
    .filter(isHistory)
    .sort()[0];
}
