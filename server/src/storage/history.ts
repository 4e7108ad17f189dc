import { randomUUID } from 'node:crypto';
import { msg, Refusal, type Change, type Instant, type PhoneMarks } from '@dairy/domain';
import { sql } from 'kysely';
import { storeChanges, type Scope } from './records';
import { remembering, type Remembering } from './remembering';
import { runCached } from './statements';

/**
 * A point in a business's history. After a restore the counter passes through the same numbers again, so each has a
 * random stamp that tells the two apart.
 */
export interface Point {
  seq: number;
  stamp: string;
}

export function markOf({ seq, stamp }: Point): string {
  return `${seq}.${stamp}`;
}

/** A cursor is a mark with further parts after it. */
export function cursorOf(point: Point, ...parts: (string | number)[]): string {
  return [markOf(point), ...parts].join('.');
}

export function readCursor(cursor: string): (Point & { parts: string[] }) | undefined {
  const [, seq, stamp, rest] = /^(\d{1,15})\.([0-9a-f]{12})((?:\.[\w-]+)*)$/.exec(cursor) ?? [];
  return stamp ? { seq: Number(seq), stamp, parts: rest!.split('.').slice(1) } : undefined;
}

export async function latestPoint({ tx, businessId }: Scope): Promise<Point> {
  const [point] = await runCached(tx, 'latest point', [businessId], () =>
    tx
      .selectFrom('history')
      .select(['seq', 'stamp'])
      .where('businessId', '=', businessId)
      .orderBy('seq', 'desc')
      .limit(sql.lit(1)),
  );
  return point!;
}

export async function isInHistory({ tx, businessId }: Scope, point: Point | undefined): Promise<boolean> {
  if (!point) return false;
  const [known] = await runCached(tx, 'stamp at', [businessId, point.seq], () =>
    tx.selectFrom('history').select('stamp').where('businessId', '=', businessId).where('seq', '=', point.seq),
  );
  return known?.stamp === point.stamp;
}

export async function hasLostAny(scope: Scope, marks: PhoneMarks | string = {}): Promise<boolean> {
  for (const mark of typeof marks === 'string' ? [marks] : Object.values(marks))
    if (mark && !(await isInHistory(scope, readCursor(mark)))) return true;
  return false;
}

export async function refuseLostMark(scope: Scope, marks: PhoneMarks | string | undefined): Promise<void> {
  if (!(await hasLostAny(scope, marks))) return;
  throw new Refusal(409, 'history_changed', msg('The server was restored from a backup, and has lost some changes.'));
}

/** A business that nobody else can write to until the transaction ends. */
export interface BusinessTx extends Scope {
  /** The number of this commit. */
  seq: number;
  read: Remembering;
  store(changes: readonly Change[]): Promise<void>;
}

async function moveCounter({ tx, businessId }: Scope, by: number): Promise<number> {
  const [business] = await runCached(tx, 'move counter', [by, businessId], () =>
    tx
      .updateTable('businesses')
      .set((row) => ({ seq: row('seq', '+', by) }))
      .where('id', '=', businessId)
      .returning('seq'),
  );
  return business!.seq;
}

/** Raising the counter first locks the business, so its changes commit in the order of their numbers. */
export async function withBusinessTx<Result>(
  scope: Scope,
  work: (business: BusinessTx) => Promise<Result>,
  at: Instant | null = null,
): Promise<{ result: Result; point: Point }> {
  const { tx, businessId } = scope;
  const seq = await moveCounter(scope, 1);
  const read = remembering(scope);
  let changed = false;
  const result = await work({
    tx,
    businessId,
    seq,
    read,
    async store(changes) {
      read.forget(changes);
      await storeChanges(scope, seq, changes);
      // An accepted write that changes no row counts too: its receipt has this number as its place in the order.
      changed = true;
    },
  });
  if (!changed) {
    // A repeat or a refusal leaves every cursor current.
    await moveCounter(scope, -1);
    return { result, point: await latestPoint(scope) };
  }
  const stamp = randomUUID().slice(-12);
  await runCached(tx, 'add point', [businessId, seq, stamp, at], () =>
    tx.insertInto('history').values({ businessId, seq, stamp, at }),
  );
  // A point that no cursor ever shows. Receipts are signed with it.
  if (seq === 1) await tx.insertInto('history').values({ businessId, seq: 0, stamp: randomUUID(), at }).execute();
  return { result, point: { seq, stamp } };
}
