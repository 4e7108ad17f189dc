// The writes that the server has not yet been seen to include, each under a storage key of its own.
import { errorReply, TABLE_NAMES, writeRoutes, type ApiRow, type Change, type Mutation } from '@dairy/domain';
import { z } from 'zod';
import { keysWhere, parseStored, type KeyValueStore } from '@/src/services/storage';
import { QUEUE, userScope } from './keys';
import { outline } from './outline';

const apiRow = z.looseObject({ id: z.string() }) as z.ZodType<ApiRow>;

const pendingWrite = z.object({
  format: z.literal(1),
  /** Stays the same when a refused write is fixed. */
  id: z.string(),
  /** The idempotency key. What is sent under a key never changes, so a fix gets a new one. */
  key: z.string(),
  order: z.int(),
  mutation: z.enum(Object.keys(writeRoutes) as Mutation[]),
  /** The record named in the path. */
  targetId: z.string().optional(),
  payload: z.record(z.string(), z.unknown()),
  createdAt: z.number(),
  /** The ids of the queued writes that this one builds on. */
  after: z.array(z.string()),
  outline: outline.optional(),
  /** In place of the outline, the first release stored English words. */
  summary: z.string().optional(),
  /** The version of the target that the user saw, where the cache may not hold it. */
  basis: apiRow.optional(),
  /** The dated records that it changed, as it found them. It must still count once their day has been evicted. */
  found: z.array(z.tuple([z.enum(TABLE_NAMES), apiRow])).optional(),
  /** The phone's count of failed syncs when this was saved. Attempts are the failures since. */
  failuresBefore: z.int(),
  /** With a refusal, the write needs attention and is neither sent nor counted. */
  refusal: errorReply.extend({ status: z.int() }).optional(),
  /** The user has discarded it while it was waiting. It leaves once the server has promised not to run it. */
  withdrawn: z.boolean().optional(),
});

export type PendingWrite = z.infer<typeof pendingWrite>;
/** A write that has no place in the queue yet. */
export type NewWrite = Omit<PendingWrite, 'key' | 'order' | 'failuresBefore'>;

/** A stored write that is damaged or from a newer app. It is shown as text, and stays until the user discards it. */
export interface UnreadableWrite {
  id: string;
  text: string;
}

export interface StoredQueue {
  writes: PendingWrite[];
  unreadable: UnreadableWrite[];
}

/** A failed read throws: it must never pass for an empty queue. */
async function readWrites(store: KeyValueStore, test: (key: string) => boolean): Promise<StoredQueue> {
  const queue: StoredQueue = { writes: [], unreadable: [] };
  for (const [key, text] of await store.multiGet(
    await keysWhere(store, (name) => name.includes(`/${QUEUE}`) && test(name)),
  )) {
    const write = parseStored(pendingWrite, text);
    if (write) queue.writes.push(write);
    else queue.unreadable.push({ id: key.slice(key.lastIndexOf('/') + 1), text: text ?? '' });
  }
  queue.writes.sort((a, b) => a.order - b.order);
  return queue;
}

export function readQueue(store: KeyValueStore, scope: string): Promise<StoredQueue> {
  return readWrites(store, (key) => key.startsWith(scope));
}

function isLeftBehind(userId: string, currentScope?: string): (key: string) => boolean {
  return (key) =>
    key.includes(`/${QUEUE}`) && key.startsWith(userScope(userId)) && !(currentScope && key.startsWith(currentScope));
}

/** What a user left unsent in businesses that they are no longer in. */
export function readLeftBehind(store: KeyValueStore, userId: string, currentScope?: string): Promise<StoredQueue> {
  return readWrites(store, isLeftBehind(userId, currentScope));
}

export async function discardLeftBehind(store: KeyValueStore, userId: string, currentScope?: string): Promise<void> {
  await store.multiRemove(await keysWhere(store, isLeftBehind(userId, currentScope)));
}

/** One key for each write, so that saving one can never damage another. */
export function storeWrite(store: KeyValueStore, scope: string, write: PendingWrite): Promise<void> {
  return store.setItem(scope + QUEUE + write.id, JSON.stringify(write));
}

export function removeWrites(store: KeyValueStore, scope: string, ids: readonly string[]): Promise<void> {
  return store.multiRemove(ids.map((id) => scope + QUEUE + id));
}

/** Two edits of one record as one. Any other pair gives the later write. */
export function onTopOf(earlier: PendingWrite, later: PendingWrite): PendingWrite {
  const isEdit = writeRoutes[later.mutation].method === 'PATCH';
  if (!isEdit || earlier.mutation !== later.mutation || earlier.targetId !== later.targetId) return later;
  return { ...later, payload: { ...earlier.payload, ...later.payload } };
}

/** The writes that can go: oldest first, but each after those it builds on, and none that builds on a refused one. */
export function sendable(writes: readonly PendingWrite[]): PendingWrite[] {
  const byId = new Map(writes.map((write) => [write.id, write]));
  const verdicts = new Map<string, boolean>();
  const ordered: PendingWrite[] = [];
  const canGo = (id: string): boolean => {
    const write = byId.get(id);
    if (!write) return true;
    if (!verdicts.has(id)) {
      verdicts.set(id, false);
      if (!write.refusal && write.after.every(canGo)) verdicts.set(id, ordered.push(write) > 0);
    }
    return verdicts.get(id)!;
  };
  for (const { id } of writes) canGo(id);
  return ordered;
}

/** Held-back edits of the records that a fix changes. They now build on the fix, and not on the values that they saw. */
export function followingFix(writes: readonly PendingWrite[], fixed: readonly Change[]): PendingWrite[] {
  const free = new Set(sendable(writes));
  return writes.flatMap((write) => {
    const { ifSame = {}, ...payload } = write.payload;
    const follows = !write.refusal && !free.has(write) && fixed.some(({ row }) => row.id in (ifSame as object));
    return follows ? { ...write, payload } : [];
  });
}
