// Some writes, such as closing a bill, can be judged only by the server. They go through the queue like any other, so
// that a lost reply or a restore treats them alike, but they are queued only once the server has been reached, and the
// screen waits for the answer.
import { fromApi, msg, writeRoutes, type ApiRow, type Outcome, type Rule } from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import { v4 as uuid } from 'uuid';
import { outlineOf, type Outline } from '../store/outline';
import type { PendingWrite } from '../store/queue';
import type { QueueAndCache } from '../store/queueAndCache';
import type { RecordSet } from '../store/recordSet';

type Asked = Pick<PendingWrite, 'mutation' | 'targetId' | 'payload'>;

/** A lost reply is asked for again at once, so that a success is seldom reported as unanswered. */
const TRIES = 3;

const failed = (code: string, message: string): Outcome => ({ ok: false, status: 503, error: { code, message } });
const OFFLINE = failed('offline', msg('This needs the network. The server cannot be reached.'));
const UNANSWERED = failed(
  'unanswered',
  msg('The server has not answered yet. This is waiting to sync, so there is no need to do it again.'),
);

function resultOf({ mutation }: Asked, reply: unknown): unknown {
  const { table }: Rule = writeRoutes[mutation].rule;
  return table && !(reply as ApiRow).deleted ? fromApi(table, reply) : reply;
}

/** Until the server has run it, all that is known is the request and the record that it names. */
function outline({ mutation, targetId = '', payload }: Asked, records: RecordSet): Outline {
  const { table }: Rule = writeRoutes[mutation].rule;
  return outlineOf(mutation, payload, { ...(table && records.get(table, targetId)), ...payload }, records);
}

export async function saveOnline(held: QueueAndCache, sync: () => Promise<boolean>, asked: Asked): Promise<Outcome> {
  const find = (test: (write: PendingWrite) => boolean): PendingWrite | undefined =>
    held.state.getState().writes.find(test);
  const earlier = find(
    ({ mutation, targetId, payload, refusal }) => !refusal && isEqual({ mutation, targetId, payload }, asked),
  );
  const id = earlier?.id ?? uuid();
  if (!earlier) {
    if (!(await sync())) return OFFLINE;
    const write = {
      id,
      ...asked,
      createdAt: held.now(),
      after: [],
      outline: outline(asked, held.state.getState().records),
    };
    await held.exclusively(() => held.putAll(held.stamp([{ format: 1, ...write }])));
  }
  for (let tries = 0; tries < TRIES; tries++) {
    await sync();
    const reply = held.replies.get(id);
    if (held.replies.delete(id)) return { ok: true, result: resultOf(asked, reply), changes: [] };
    const refusal = find((write) => write.id === id)?.refusal;
    if (!refusal) continue;
    // The screen that asked shows the refusal, so it needs no attention later.
    await held.exclusively(() => held.remove(id));
    return { ok: false, ...refusal };
  }
  return UNANSWERED;
}
