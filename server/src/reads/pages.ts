import {
  brokenRule,
  CHANGE_KINDS,
  choiceField,
  dayField,
  idField,
  ITEM_KINDS,
  MOVEMENT_KINDS,
  msg,
  ORDER_STATUSES,
  tables,
  type Row,
  type Table,
} from '@dairy/domain';
import { sql } from 'kysely';
import eq from 'lodash/eq';
import gte from 'lodash/gte';
import lte from 'lodash/lte';
import { z } from 'zod';
import { cursorOf, latestPoint, readCursor, refuseLostMark, type Point } from '../storage/history';
import {
  everyRow,
  fetchRows,
  fromStored,
  liveRows,
  withColumns,
  type RecordQuery,
  type Scope,
} from '../storage/records';
import { changedStops, ownStops } from './stops';

const PAGE_ROWS = 1000;

const anId = idField('This id must be a uuid.');
const EQUALITY_FILTERS = {
  supplierId: anId,
  customerId: anId,
  productId: anId,
  collectionId: anId,
  memberId: anId,
  orderId: anId,
  billId: anId,
  groupId: anId,
  status: choiceField('Status', ORDER_STATUSES),
  kind: choiceField('Kind', [...CHANGE_KINDS, ...MOVEMENT_KINDS, ...ITEM_KINDS]),
};

const newest = z.string().regex(/^[1-9]\d{0,2}$/, 'newest must be a number from 1 to 999.');

type Filters = Partial<Record<'from' | 'to' | keyof typeof EQUALITY_FILTERS, string>>;

/** With `unmatched`, a changed row that the filters leave out is given as a removal, since it may have been in the list. */
export type ListQuery = Filters & { since?: string; newest?: string; unmatched?: 'removed' };

export function listQuery(table: Table): z.ZodType<ListQuery> {
  const filters = Object.entries(EQUALITY_FILTERS).filter(([name]) => name in tables[table]);
  const range = 'date' in tables[table] ? { from: dayField, to: dayField } : {};
  return z
    .object({
      since: z.string().max(200),
      unmatched: z.literal('removed', 'unmatched can only be removed.'),
      ...range,
      ...(table === 'movements' && { newest }),
      ...Object.fromEntries(filters),
    })
    .partial() as z.ZodType<ListQuery>;
}

export interface Page {
  rows: Row[];
  cursor: string;
  more: boolean;
}

/**
 * A list first gives the rows that were live at `point`, and then the changes after it. In either phase, `last` is the
 * sort key of the last row given, since one commit can fill many pages.
 */
interface Position {
  point: Point;
  phase: 'listing' | 'changes';
  last?: { date: string; seq: number; id: string };
}

const positionParts = z.union([
  z.tuple([]),
  z.tuple([z.enum(['listing', 'changes']), z.string(), z.string().regex(/^\d{1,15}$/), z.string()]),
]);

async function readPosition(scope: Scope, since: string): Promise<Position> {
  const point = readCursor(since);
  const parts = positionParts.safeParse(point?.parts).data;
  if (!point || !parts) throw brokenRule('bad_value', msg('This is not a cursor from a list.'), 'since');
  await refuseLostMark(scope, since);
  if (parts.length === 0) return { point, phase: 'changes' };
  const [phase, date, seq, id] = parts;
  return { point, phase, last: { date, seq: Number(seq), id } };
}

const COMPARE = { '>=': gte, '<=': lte, '=': eq };

function conditionsOf(filters: Filters): [column: string, is: keyof typeof COMPARE, value: string][] {
  return Object.entries(filters).map(([name, value]) =>
    name === 'from' ? ['date', '>=', value] : name === 'to' ? ['date', '<=', value] : [name, '=', value],
  );
}

function narrow(query: RecordQuery, filters: Filters): RecordQuery {
  return conditionsOf(filters).reduce((narrowed, condition) => narrowed.where(...condition), query);
}

function sift(rows: Row[], filters: Filters, keepsAsRemovals: boolean): Row[] {
  const conditions = conditionsOf(filters);
  const fits = (row: Record<string, unknown>): boolean =>
    conditions.every(([column, is, value]) => COMPARE[is](row[column], value));
  return keepsAsRemovals ? rows.map((row) => (fits(row) ? row : { ...row, deleted: true })) : rows.filter(fits);
}

export async function listPage(
  scope: Scope,
  table: Table,
  { since, newest, unmatched, ...filters }: ListQuery,
): Promise<Page> {
  const latest = await latestPoint(scope);
  if (newest) {
    const last = narrow(liveRows(scope, table), filters).orderBy('seq', 'desc').limit(Number(newest));
    return { rows: await fetchRows(table, last), cursor: cursorOf(latest), more: false };
  }
  const start: Position = { point: latest, phase: 'listing' };
  const { point, phase, last } = since ? await readPosition(scope, since) : start;
  const isByDate = phase === 'listing' && 'date' in tables[table];
  const order = isByDate ? (['date', 'seq', 'id'] as const) : (['seq', 'id'] as const);

  // The sum keeps the planner on the index of dates.
  let query =
    phase === 'listing'
      ? liveRows(scope, table).where(isByDate ? sql`seq + 0` : sql`seq`, '<=', point.seq)
      : everyRow(scope, table).where('seq', '>', last ? last.seq - 1 : point.seq);
  if (last) {
    const columns = sql.join(order.map((name) => sql.ref(name)));
    query = query.where(sql<boolean>`(${columns}) > (${sql.join(order.map((name) => last[name]))})`);
  }
  const readsAll = phase === 'changes' && !!unmatched;
  if (!readsAll) query = narrow(query, last && isByDate ? { ...filters, from: last.date } : filters);
  query = order.reduce((sorted, name) => sorted.orderBy(name), query).limit(PAGE_ROWS + 1);

  const found = await withColumns(table, query).select('seq').execute();
  const read = found.slice(0, PAGE_ROWS).map((stored) => fromStored(table, stored));
  const rows = readsAll ? sift(read, filters, true) : read;
  if (found.length > PAGE_ROWS) {
    const { date = '-', seq, id } = found[PAGE_ROWS - 1]!;
    return { rows, cursor: cursorOf(point, phase, date!, seq!, id!), more: true };
  }
  // Rows that changed while the listing was being paged are still to come.
  const reached = phase === 'listing' ? point : latest;
  return { rows, cursor: cursorOf(reached), more: reached.seq < latest.seq };
}

/** A list for delivery staff. It is a day's route, so it always fits one page. */
export async function stopsPage(
  scope: Scope,
  table: Table,
  { since, unmatched, ...filters }: ListQuery,
  memberId: string,
  now: number,
): Promise<Page> {
  const after = since ? (await readPosition(scope, since)).point.seq : 0;
  const visible = (await ownStops(scope, memberId, now))[table] ?? [];
  const touched = since ? ((await changedStops(scope, memberId, after, now))[table] ?? []) : [];
  const stillSeen = new Set(visible.map(({ row }) => row.id));
  const rows = [
    ...visible.filter(({ seq }) => seq > after).map(({ row }) => row),
    ...touched.filter(({ row }) => !stillSeen.has(row.id)).map(({ row }) => ({ ...row, deleted: true })),
  ];
  return { rows: sift(rows, filters, !!(since && unmatched)), cursor: cursorOf(await latestPoint(scope)), more: false };
}
