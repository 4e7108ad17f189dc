import { reasonOf, restoreReply, type RestoreReply, type settleInput } from '@dairy/domain';
import type { z } from 'zod';
import { toast } from '@/src/dialogs';
import { explainFailure } from './useForm';
import { useSyncStatus } from './useRecords';
import { useServerRead, type ServerRead } from './useServerRead';
import { useSessionState, useWork } from './useSession';

const ASK_EVERY_MS = 15_000;

export interface RestoreProgress extends ServerRead<RestoreReply> {
  settle(body: z.input<typeof settleInput>): Promise<void>;
}

/** What the latest restore has yet to get back. Only the owner may ask, and it needs the network. */
export function useRestore(): RestoreProgress {
  const client = useSessionState((state) => state.client);
  const { syncNow } = useWork();
  const restoreId = useSyncStatus(({ restore }) => restore?.id);
  const read = useServerRead([`/sync/restore/${restoreId}`], () => client.call('GET', '/sync/restore', restoreReply), {
    again: ASK_EVERY_MS,
  });
  return {
    ...read,
    async settle(body) {
      await client
        .call('POST', '/sync/restore', restoreReply, { body })
        .catch((failure: unknown) => toast(reasonOf(explainFailure(failure))));
      await Promise.all([read.retry(), syncNow()]);
    },
  };
}
