import { reasonOf } from '@dairy/domain';
import { useQuery, type RefetchOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ServerClient } from '@/src/services/client';
import { explainFailure } from './useForm';
import { useLocal } from './useRecords';
import { useSessionState, useWork } from './useSession';

export interface ServerRead<Data> {
  data: Data | undefined;
  loading: boolean;
  /** Why the last try failed, in words. It is cleared while the server is asked again. */
  problem: string | undefined;
  retry(options?: RefetchOptions): Promise<unknown>;
}

interface ReadOptions {
  /** When it is asked for again: as the business changes, as a screen opens, never, or every so many milliseconds. */
  again?: 'onChange' | 'onOpening' | 'never' | number;
  enabled?: boolean;
}

/**
 * Something that only the server has. While the rest of `key` changes under the same name, the last answer stays on
 * show, and `isOld` says so. `fetch` gets the last answer to the same key, if that is still in memory.
 */
export function useServerRead<Data>(
  key: [name: string, ...rest: unknown[]],
  fetch: (client: ServerClient, earlier: Data | undefined) => Promise<Data>,
  { again = 'onChange', enabled = true }: ReadOptions = {},
): ServerRead<Data> & { isOld: boolean } {
  const client = useSessionState((state) => state.client);
  const cursor = useLocal((state) => (enabled && again === 'onChange' ? state.cursor : null));
  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery<Data>({
    queryKey: [...key, cursor],
    queryFn({ client: queries }) {
      const answers = queries.getQueriesData<Data>({ queryKey: key }).map(([, answer]) => answer);
      return fetch(client, answers.filter(Boolean).at(-1));
    },
    enabled,
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[0] === key[0] ? last : undefined),
    staleTime: again === 'never' ? Infinity : 0,
    refetchInterval: typeof again === 'number' && again,
    // Comparing thousands of rows with the last reply takes longer than drawing the few in sight.
    structuralSharing: false,
  });
  // A sync that goes through shows that the server is back, so a failed request is made again.
  const { status } = useWork().local;
  useEffect(() => {
    if (!error) return;
    return status.state.subscribe((now, before) => now.lastSyncAt !== before.lastSyncAt && void refetch());
  }, [error, status, refetch]);
  const problem = error && !isFetching ? reasonOf(explainFailure(error)) : undefined;
  return { data, loading: isFetching, problem, retry: refetch, isOld: isPlaceholderData };
}
