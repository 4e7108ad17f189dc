// What a user's phone holds from before a restore, where the restore has also changed who they are.
import type { ServerClient } from '@/src/services/client';
import { keysWhere, parseStored, type KeyValueStore } from '@/src/services/storage';
import { z } from 'zod';
import { QUEUE, SENT, SENT_HEAD, userScope } from './store/keys';
import { SentLog } from './store/sentLog';
import { resendLog } from './sync/resend';

const OWNER = 'whose';
const owner = z.object({ login: z.string(), businessId: z.string() });
type Owner = z.infer<typeof owner>;

async function scopes(store: KeyValueStore): Promise<(Owner & { scope: string })[]> {
  const notes = await store.multiGet(await keysWhere(store, (key) => key.endsWith(`/${OWNER}`)));
  return notes.flatMap(([key, text]) => {
    const whose = parseStored(owner, text);
    return whose ? { ...whose, scope: key.slice(0, -OWNER.length) } : [];
  });
}

/**
 * Somebody whose account was lost has a new user id. Their queue and sent log in this business become theirs again.
 * The store that this gives keeps nothing until it has noted whose that is.
 */
export async function claimScope(store: KeyValueStore, scope: string, whose: Owner): Promise<KeyValueStore> {
  const theirs = (await scopes(store)).filter(
    ({ login, businessId }) => login === whose.login && businessId === whose.businessId,
  );
  for (const { scope: old } of theirs.filter((found) => found.scope !== scope)) {
    const keys = await keysWhere(store, (key) => key.startsWith(old));
    for (const [key, text] of await store.multiGet(keys.filter((name) => isWork(name.slice(old.length))))) {
      if (text) await store.setItem(scope + key.slice(old.length), text);
      await store.multiRemove([key]);
    }
    await store.multiRemove(keys);
  }
  let isNoted = theirs.some((found) => found.scope === scope);
  const note = async (): Promise<void> => {
    if (!isNoted) await store.setItem(scope + OWNER, JSON.stringify(whose));
    isNoted = true;
  };
  // A full phone must still open.
  await note().catch(() => undefined);
  if (isNoted) return store;
  return {
    getAllKeys: () => store.getAllKeys(),
    multiGet: (keys) => store.multiGet(keys),
    multiRemove: (keys) => store.multiRemove(keys),
    setItem: (key, text) => note().then(() => store.setItem(key, text)),
  };
}

const isWork = (name: string): boolean => name.startsWith(QUEUE) || name.startsWith(SENT) || name === SENT_HEAD;

/** A removed member's phone no longer syncs, but what the server had accepted from it must still come back. */
export async function resendFormerLogs(
  store: KeyValueStore,
  client: ServerClient,
  userId: string,
  currentBusinessId?: string,
): Promise<void> {
  for (const { scope, businessId } of await scopes(store)) {
    if (!scope.startsWith(userScope(userId)) || businessId === currentBusinessId) continue;
    const hasLog = (await keysWhere(store, (key) => key.startsWith(scope + SENT))).length > 0;
    if (hasLog) await resendLog(client, new SentLog(store, scope), { businessId });
  }
}
