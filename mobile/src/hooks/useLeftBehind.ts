import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { keysWhere } from '@/src/services/storage';
import { userScope } from '@/src/offline/store/keys';
import { discardLeftBehind, readLeftBehind, type StoredQueue } from '@/src/offline/store/queue';
import { useSession, useSessionState } from './useSession';

export interface LeftBehind {
  /** The user has worked for a business on this phone. */
  wasMember: boolean;
  queue: StoredQueue;
  /** Storage could not be read, so an empty queue proves nothing. */
  failed: boolean;
}

const NOTHING: LeftBehind = { wasMember: false, queue: { writes: [], unreadable: [] }, failed: false };

/** Counts discards, so that the screens underneath read storage again. */
const useDiscards = create(() => 0);

/** What the signed-in user left unsent in businesses that they are no longer in. */
export function useLeftBehind(): LeftBehind & { discard(): Promise<void> } {
  const { store } = useSession().device;
  const userId = useSessionState(({ me }) => me?.user.id);
  const scope = useSessionState(({ work }) => work?.local.scope);
  const [found, setFound] = useState(NOTHING);
  const discards = useDiscards();
  useEffect(() => {
    if (!userId) return;
    Promise.all([
      keysWhere(store, (key) => key.startsWith(userScope(userId))),
      readLeftBehind(store, userId, scope),
    ]).then(
      ([keys, queue]) => setFound({ wasMember: keys.length > 0, queue, failed: false }),
      () => setFound({ ...NOTHING, failed: true }),
    );
  }, [store, userId, scope, discards]);

  async function discard(): Promise<void> {
    if (userId) await discardLeftBehind(store, userId, scope);
    useDiscards.setState((count) => count + 1);
  }
  return { ...found, discard };
}
