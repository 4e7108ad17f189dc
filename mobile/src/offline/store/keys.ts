import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. Any call may fail, and no two are atomic together. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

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

export async function readKey(store: KeyValueStore, key: string): Promise<string | null> {
  return (await store.multiGet([key]))[0]?.[1] ?? null;
}

/** Stored JSON in the given shape, or null if it is missing or damaged. */
export function parseStored<Value>(schema: z.ZodType<Value>, text: string | null): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

export async function keysWhere(store: KeyValueStore, test: (key: string) => boolean): Promise<string[]> {
  return (await store.getAllKeys()).filter(test);
}

/** Clears every cache on the phone but that of `keptScope`. Queues are never touched. */
export async function clearCaches(store: KeyValueStore, keptScope?: string): Promise<void> {
  await store.multiRemove(
    await keysWhere(store, (key) => key.includes(`/${CACHE}`) && !(keptScope && key.startsWith(keptScope))),
  );
}
