import { keysWhere, type KeyValueStore } from '@/src/services/storage';

const short = (id: string): string => id.slice(0, 13);

/** The start of every key of one user. Only their server issues their id, so the id stands for the server too. */
export function userScope(userId: string): string {
  return `dairy/${short(userId)}/`;
}

/** The start of every key of one user in one business. */
export function scopeOf(userId: string, businessId: string): string {
  return `${userScope(userId)}${short(businessId)}/`;
}

export const QUEUE = 'queue/';
export const CACHE = 'cache/';
export const SENT = 'sent/';
export const SENT_HEAD = 'sentHead';

/** Clears every cache on the phone but that of `keptScope`. Queues and sent logs are never touched. */
export async function clearCaches(store: KeyValueStore, keptScope?: string): Promise<void> {
  await store.multiRemove(
    await keysWhere(store, (key) => key.includes(`/${CACHE}`) && !(keptScope && key.startsWith(keptScope))),
  );
}
