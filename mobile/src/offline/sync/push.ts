// Sends the queue in batches. Only the server's own answer to a write takes it out of the way: anything else throws.
import { pushedWrite, pushReply, updateNeeded, type PushedWrite, type Refused } from '@dairy/domain';
import type { ServerClient } from '@/src/services/client';
import type { Clock } from '@/src/services/clock';
import { CallFailure } from '@/src/services/transport';
import type { LocalStore } from '../localStore';
import { sendable, type PendingWrite } from '../store/queue';
import { marksOf } from '../store/sentLog';
import type { Answers } from './applyRemote';

const FINAL_REFUSALS = [400, 403, 404, 409, 413, 422];

/** One phone's connection, with the limits that it has learnt from time-outs. */
export interface Link {
  local: LocalStore;
  client: ServerClient;
  clock: Clock;
  batchSize: number;
  timeoutMs: number;
  stopped: boolean;
}

export const serverTooOld = (): CallFailure => new CallFailure('refused', 426, updateNeeded('server').refused);

/** Resolves once the server has accepted, refused or put off every write that can go. */
export async function pushQueue(link: Link): Promise<void> {
  const { state, remote } = link.local;
  const putOff = new Map<string, Refused>();
  while (!link.stopped) {
    const { writes, accepted } = state.getState();
    const unanswered = writes.filter(({ id }) => !accepted.has(id));
    const batch = sendable(unanswered)
      .filter(({ id }) => !putOff.has(id))
      .slice(0, link.batchSize);
    if (batch.length === 0) return remote.takePutOff(putOff);
    try {
      await pushBatch(link, batch, new Map(unanswered.map(({ id, key }) => [id, key])), putOff);
    } catch (error) {
      if (!(error instanceof CallFailure)) throw error;
      // The first release reads `mark` as a text, so it has refused the whole push.
      if (error.refused?.error.field === 'mark') throw serverTooOld();
      if (error.status === 413 || error.kind === 'timeout') link.batchSize = Math.ceil(batch.length / 2);
      if (error.status !== 413) throw error;
      if (batch.length > 1) continue;
      if (!error.refused) throw error;
      await remote.takeAnswers({ accepted: [], refused: [{ ...batch[0]!, refusal: error.refused }] });
    }
  }
}

async function pushBatch(
  { local, client, clock, timeoutMs }: Link,
  batch: PendingWrite[],
  keysById: Map<string, string>,
  putOff: Map<string, Refused>,
): Promise<void> {
  const { remote } = local;
  const writes = batch.map(({ key, mutation, targetId, payload, createdAt, after, withdrawn }): PushedWrite => {
    const afterKeys = after.flatMap((id) => keysById.get(id) ?? []);
    return {
      ...pushedWrite(key, mutation, payload, createdAt, targetId),
      after: afterKeys.length ? afterKeys : undefined,
      withdrawn,
    };
  });
  const body = { writes, mark: marksOf(await remote.sentLog.head(), remote.snapshot.cursor) };
  const { results, mark, now } = await client.call('POST', '/sync/push', pushReply, { body, timeoutMs });
  if (results.length !== batch.length) throw new CallFailure('garbled');
  await clock.setFromServer(now);

  const answers: Answers = { accepted: [], refused: [], mark };
  results.forEach(({ status, error, current, receipt, reply }, index) => {
    const write = batch[index]!;
    const { key, method, path, body } = writes[index]!;
    if (status >= 200 && status < 300) {
      answers.accepted.push({ id: write.id, reply, sent: receipt ? { key, method, path, body, receipt } : undefined });
    } else if (!error) throw new CallFailure('garbled');
    else if (FINAL_REFUSALS.includes(status)) answers.refused.push({ ...write, refusal: { status, error, current } });
    else putOff.set(write.id, { status, error });
  });
  await remote.takeAnswers(answers);
  for (const { id, refusal } of answers.refused) if (refusal?.error.code === 'withdrawn') await local.discard(id);
}
