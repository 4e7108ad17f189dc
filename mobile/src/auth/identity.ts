import { meReply, tokensReply, type Tokens } from '@dairy/domain';
import { z } from 'zod';
import { parseStored, readKey, type KeyValueStore } from '@/src/services/storage';

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const IDENTITY_KEY = 'dairy/identity';

const identity = z.object({ address: z.string(), me: meReply.nullable() });

/** Which server the phone uses, and who is signed in. The app starts from this with no network. */
export type Identity = z.infer<typeof identity>;

export async function readIdentity(store: KeyValueStore): Promise<Identity | null> {
  return parseStored(identity, await readKey(store, IDENTITY_KEY));
}

export function writeIdentity(store: KeyValueStore, value: Identity): Promise<void> {
  return store.setItem(IDENTITY_KEY, JSON.stringify(value));
}

export interface TokenSlot {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  remove(): Promise<void>;
}

/** Each user's tokens have their own key, so that nobody's queue can go out under another's name. */
export function tokenSlot(secrets: SecretStore, userId: string): TokenSlot {
  const key = `tokens.${userId}`;
  return {
    read: async () => parseStored(tokensReply, await secrets.get(key)),
    write: (tokens) => secrets.set(key, JSON.stringify(tokens)),
    remove: () => secrets.remove(key),
  };
}
