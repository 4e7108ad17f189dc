import { useEffect, useState } from 'react';
import { keysWhere, userScope } from '@/src/offline/keys';
import { readLeftBehind, type StoredQueue } from '@/src/offline/queue';
import { useSession, useSessionState } from './useSession';

export interface LeftBehind {
  /** The user has worked for a business on this phone. */
  wasMember: boolean;
  queue: StoredQueue;
  /** Storage could not be read, so an empty queue proves nothing. */
  failed: boolean;
}

const NOTHING: LeftBehind = { wasMember: false, queue: { writes: [], unreadable: [] }, failed: false };

/** What the signed-in user left unsent in businesses that they are no longer in. */
export function useLeftBehind(): LeftBehind {
  const { store } = useSession().device;
  const userId = useSessionState(({ me }) => me?.user.id);
  const scope = useSessionState(({ work }) => work?.books.scope);
  const [found, setFound] = useState(NOTHING);
  useEffect(() => {
    if (!userId) return;
    Promise.all([
      keysWhere(store, (key) => key.startsWith(userScope(userId))),
      readLeftBehind(store, userId, scope),
    ]).then(
      ([keys, queue]) => setFound({ wasMember: keys.length > 0, queue, failed: false }),
      () => setFound({ ...NOTHING, failed: true }),
    );
  }, [store, userId, scope]);
  return found;
}
