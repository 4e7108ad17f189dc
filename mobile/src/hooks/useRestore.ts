import { reasonOf, restoreReply, type RestoreReply, type settleInput } from '@dairy/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { toast } from '@/src/dialogs';
import { explainFailure } from './useForm';
import { useSyncStatus } from './useRecords';
import { useSessionState, useWork } from './useSession';

const ASK_EVERY_MS = 15_000;

export interface RestoreProgress {
  query: UseQueryResult<RestoreReply>;
  settle(body: z.input<typeof settleInput>): Promise<void>;
}

/** What the latest restore has yet to get back. Only the owner may ask, and it needs the network. */
export function useRestore(): RestoreProgress {
  const client = useSessionState((state) => state.client);
  const { syncNow } = useWork();
  const query = useQuery({
    queryKey: ['restore', useSyncStatus(({ restore }) => restore?.id)],
    queryFn: () => client.call('GET', '/sync/restore', restoreReply),
    refetchInterval: ASK_EVERY_MS,
  });
  return {
    query,
    async settle(body) {
      await client
        .call('POST', '/sync/restore', restoreReply, { body })
        .catch((failure: unknown) => toast(reasonOf(explainFailure(failure))));
      await Promise.all([query.refetch(), syncNow()]);
    },
  };
}
