// A push is one commit, unless it is slow while other writes wait. It then goes on in parts, with those in between.
import { Refusal, type PushedWrite, type PushReply, type pushInput } from '@dairy/domain';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { writeAs } from '../accounts/guards';
import { digestOf } from '../accounts/secrets';
import { SERVER_FAULT } from '../http/errors';
import { isFromApp } from '../http/protocol';
import { PhonePush } from '../restore/phonePush';
import { putBack } from '../restore/putBack';
import type { Services } from '../services';
import { markOf, refuseLostMark, type Point } from '../storage/history';
import { isolated } from '../storage/statements';
import { applyWrite, type Answer } from './apply';
import { readAhead } from './readAhead';
import { routeOf } from './request';

/** A write can read a month of entries, and a push holds 1,000. After this long it lets the writes that wait for it go first. */
const TURN_MS = 50;
/** About a turn's worth. Each part reads ahead for all of its writes, which is wasted on those that it does not reach. */
const WRITES_A_LATER_PART = 200;

type PushRequest = FastifyRequest<{ Body: z.output<typeof pushInput> }>;
type Results = PushReply['results'];

function resultOf(write: PushedWrite, { status, body, receipt }: Answer): Results[number] {
  if (status >= 300) return { status, ...JSON.parse(body) };
  return { status, ...(receipt && { receipt }), ...(routeOf(write)?.rule.needsNetwork && { reply: JSON.parse(body) }) };
}

/** Commits the first of these writes, and as many more as its turn allows. */
function commitPart(
  services: Services,
  request: PushRequest,
  writes: PushedWrite[],
): Promise<{ result: { results: Results; wasAwaited?: boolean }; point: Point }> {
  const { database, now } = services;
  const { caller, body, log, session } = request;
  return writeAs(services, caller, async (business, member) => {
    await refuseLostMark(business, body.mark);
    const phone = isFromApp(request) ? new PhonePush(business, digestOf(session.refreshHash).slice(0, 8)) : undefined;
    await readAhead(business, writes);
    const turnEnds = now() + TURN_MS;
    const results: Results = [];
    for (const write of writes) {
      const outcome = await isolated(business.tx, () => applyWrite(business, member, write, now(), phone));
      if (outcome.status === 'fulfilled') {
        results.push(resultOf(write, outcome.value));
      } else if (outcome.reason instanceof Refusal) {
        results.push(outcome.reason.refused);
      } else {
        log.error(outcome.reason);
        results.push(SERVER_FAULT);
      }
      if (now() > turnEnds && database.isAwaited(caller.businessId)) break;
    }
    return { results, wasAwaited: await phone?.finish() };
  });
}

export async function applyPush(services: Services, request: PushRequest): Promise<PushReply> {
  const { database, now, lastSyncs } = services;
  const { caller, body } = request;
  const parts = [await commitPart(services, request, body.writes)];
  const results = [...parts[0]!.result.results];
  try {
    while (results.length < body.writes.length) {
      // Those that it gave way to get a commit of their own, or they would wait for the next part too.
      await database.write(async () => undefined, caller.businessId);
      const writes = body.writes.slice(results.length, results.length + WRITES_A_LATER_PART);
      parts.push(await commitPart(services, request, writes));
      results.push(...parts.at(-1)!.result.results);
    }
    // Last, or the push would give way to it.
    await lastSyncs.note(caller);
  } finally {
    // A repeat of the push would find these writes answered, and so would not come here.
    if (parts.some(({ result }) => result.wasAwaited)) await putBack(services, caller.businessId);
  }
  return { results, mark: markOf(parts.at(-1)!.point), now: now() };
}
