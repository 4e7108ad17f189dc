import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. Any call may fail, and no two are atomic together. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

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
