// A phone's part in a restore is to send its whole log once. The server picks out what it lacks, and finds the order.
import { resendReply, type Instant, type SentWrite } from '@dairy/domain';
import type { ServerClient } from '@/src/services/client';
import { marksOf, type SentLog } from '../store/sentLog';

/** The server may have two weeks of writes to run before it answers. */
const TIMEOUT_MS = 120_000;

interface Seen {
  businessId: string;
  cursor?: string;
  lastSyncAt?: Instant | null;
}

/** False, with nothing sent, unless the server has been restored since the last time. */
export async function resendLog(client: ServerClient, log: SentLog, { cursor, ...seen }: Seen): Promise<boolean> {
  const head = await log.head();
  const send = (writes: SentWrite[], isLast = false) =>
    client.call('POST', '/sync/resend', resendReply, {
      body: { ...seen, mark: marksOf(head, cursor), restoreId: head.restoreId, writes, isLast },
      timeoutMs: TIMEOUT_MS,
    });
  const { restoreId, isLost } = await send([]);
  if (!isLost && (!restoreId || restoreId === head.restoreId)) return false;
  await log.forEachPiece(send);
  const last = await send([], true);
  await log.setHead({ restoreId: last.restoreId, mark: last.mark, lostCursor: cursor });
  return true;
}
