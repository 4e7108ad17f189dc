// A sign-out works with no signal. The server hears of it at the next chance, so that the session does not live on there.
import { accountInputs, type Tokens } from '@dairy/domain';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { noContent, ServerClient } from '@/src/services/client';
import { keysWhere, parseStored, type KeyValueStore } from '@/src/services/storage';
import type { Transport } from '@/src/services/transport';

const PREFIX = 'dairy/signOut/';
const signOut = z.object({ address: z.string(), body: accountInputs.signOut });

export function keepSignOut(store: KeyValueStore, address: string, { sessionId, refreshToken }: Tokens): Promise<void> {
  const body = sessionId ? { sessionId } : { refreshToken };
  return store.setItem(PREFIX + uuid(), JSON.stringify({ address, body }));
}

/** Never rejects. What gets no answer stays for the next call. */
export async function sendSignOuts(store: KeyValueStore, transport: Transport): Promise<void> {
  async function send([key, text]: readonly [string, string | null]): Promise<void> {
    const kept = parseStored(signOut, text);
    if (kept) await new ServerClient(transport, kept.address).call('POST', '/auth/signout', noContent, kept);
    await store.multiRemove([key]);
  }
  try {
    const keys = await keysWhere(store, (key) => key.startsWith(PREFIX));
    if (keys.length > 0) await Promise.allSettled((await store.multiGet(keys)).map(send));
  } catch {
    // Storage is failing, which the screens report.
  }
}
