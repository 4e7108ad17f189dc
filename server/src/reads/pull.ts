import {
  dayField,
  dayOf,
  FIRST_DAY,
  hiddenColumns,
  isDated,
  isPulled,
  isShownTo,
  LAST_DAY,
  packRows,
  PROTOCOL,
  pullQuery,
  pullReply,
  addDays,
  TABLE_NAMES,
  type Day,
  type DayRange,
  type PullReply,
  type Role,
  type Row,
  type Table,
} from '@dairy/domain';
import type { z } from 'zod';
import { memberGuard, type Caller } from '../accounts/guards';
import { digestOf } from '../accounts/secrets';
import { describe } from '../http/openapi';
import { restoreNotice } from '../restore/restores';
import type { App, Services } from '../services';
import { cursorOf, isInHistory, latestPoint, readCursor, refuseLostMark } from '../storage/history';
import { everyRow, fetchRows, readerOf, type Scope } from '../storage/records';
import { nextFloor, settleFloor } from './days';
import { ownStops } from './stops';
import { unsettledRows } from './unsettled';

/** Past this many changed rows, a fresh start gets the phone working sooner. */
const MOST_CHANGES = 5000;

type Rows = Partial<Record<Table, readonly Row[]>>;
type PullQuery = z.output<typeof pullQuery>;

/** What the phone has, by its cursor. `holds` is its floor, or for delivery staff a digest of their stops. */
interface Held {
  seq: number;
  holds: string;
}

type Contents = Pick<PullReply, 'floor' | 'more' | 'replace' | 'tables'> & Pick<Held, 'holds'>;

function pack(role: Role, ...parts: Rows[]): PullReply['tables'] {
  const packed: PullReply['tables'] = {};
  for (const table of TABLE_NAMES) {
    // A row can be both changed and in one of the older days.
    const found = parts.flatMap((part) => part[table] ?? []).filter((row) => isShownTo(role, table, row));
    const rows = new Map(found.map((row) => [row.id, row]));
    if (rows.size > 0) packed[table] = packRows(table, [...rows.values()], hiddenColumns(role, table));
  }
  return packed;
}

async function changesSince(scope: Scope, tables: Table[], seq: number): Promise<Rows | undefined> {
  const changes: Rows = {};
  let room = MOST_CHANGES;
  for (const table of tables) {
    const changed = everyRow(scope, table).where('seq', '>', seq).orderBy('seq');
    changes[table] = await fetchRows(table, changed.limit(room + 1));
    room -= changes[table].length;
    if (room < 0) return undefined;
  }
  return changes;
}

/** Entries come in the order of their slot index. Suppliers then repeat from shift to shift, which compresses well. */
async function wholeDays(scope: Scope, tables: Table[], range: DayRange): Promise<Rows> {
  const rows: Rows = {};
  for (const table of tables.filter(isDated)) rows[table] = await readerOf(scope).between(table, range);
  return rows;
}

async function undatedAndUnsettled(scope: Scope, tables: Table[]): Promise<Rows> {
  const rows: Rows = {};
  for (const table of tables) {
    if (isDated(table)) rows[table] = await unsettledRows(scope, table);
    else rows[table] = await fetchRows(table, everyRow(scope, table).orderBy('seq'));
  }
  return rows;
}

async function businessContents(
  scope: Scope,
  role: Role,
  { floor: askedFloor, keep = FIRST_DAY }: PullQuery,
  held: Held | undefined,
  { seq, today }: { seq: number; today: Day },
): Promise<Contents> {
  const tables = TABLE_NAMES.filter((table) => isPulled(role, table));
  const dated = tables.filter(isDated);
  const heldFloor = askedFloor ?? dayField.safeParse(held?.holds).data;
  const changes = held && heldFloor && (held.seq === seq ? {} : await changesSince(scope, tables, held.seq));

  let floor = today;
  const parts: Rows[] = [];
  if (changes) {
    floor = heldFloor > keep ? await nextFloor(scope, dated, heldFloor, keep, today) : heldFloor;
    if (floor < heldFloor) parts.push(await wholeDays(scope, tables, { from: floor, to: addDays(heldFloor, -1) }));
    parts.push(changes);
  } else {
    parts.push(await undatedAndUnsettled(scope, tables), await wholeDays(scope, tables, { from: today, to: LAST_DAY }));
  }
  const reach = await settleFloor(scope, dated, floor, keep);
  return { ...reach, holds: reach.floor, replace: !changes, tables: pack(role, ...parts) };
}

/** Delivery staff see few rows, and lose sight of some. So they get all of them again whenever any differs. */
async function stopContents(scope: Scope, caller: Caller, held: Held | undefined, now: number): Promise<Contents> {
  const seen = Object.entries(await ownStops(scope, caller.memberId, now));
  const tables = pack(
    caller.role,
    Object.fromEntries(seen.map(([table, rows]) => [table, rows.map(({ row }) => row)])),
    {
      disputes: await readerOf(scope).find('disputes', { ruling: 'open', kind: 'delivery', memberId: caller.memberId }),
    },
  );
  const holds = digestOf(JSON.stringify(tables));
  const replace = holds !== held?.holds;
  return { floor: FIRST_DAY, more: false, holds, replace, tables: replace ? tables : {} };
}

async function pullPage(scope: Scope, caller: Caller, query: PullQuery, now: number): Promise<PullReply> {
  const { role } = caller;
  await refuseLostMark(scope, query.mark);
  const latest = await latestPoint(scope);
  const cursor = readCursor(query.since ?? '');
  const isKnown = await isInHistory(scope, cursor);
  const [heldRole, heldBefore] = cursor?.parts ?? [];
  const held =
    cursor && isKnown && heldRole === role && heldBefore ? { seq: cursor.seq, holds: heldBefore } : undefined;
  const { holds, ...contents } = await (role === 'delivery'
    ? stopContents(scope, caller, held, now)
    : businessContents(scope, role, query, held, { seq: latest.seq, today: dayOf(now) }));
  const news = { restored: Boolean(query.since) && !isKnown, restore: await restoreNotice(scope, now) };
  return { cursor: cursorOf(latest, role, holds), protocol: PROTOCOL, role, now, ...news, ...contents };
}

export function addPullRoute(app: App, services: Services): void {
  const { database, now, lastSyncs } = services;
  app.get(
    '/sync/pull',
    {
      onRequest: memberGuard(services),
      schema: { ...describe('All that the member may see, in compact pages', pullReply), querystring: pullQuery },
    },
    async ({ caller, query }): Promise<PullReply> => {
      await lastSyncs.note(caller);
      return database.read((tx) => pullPage({ tx, businessId: caller.businessId }, caller, query, now()));
    },
  );
}
