import {
  LIMITS,
  phrase,
  pushInput,
  pushReply,
  Refusal,
  writeRoutes,
  type PushReply,
  type WriteRoute,
} from '@dairy/domain';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import { memberGuard, writeAs } from '../accounts/guards';
import { digestOf } from '../accounts/secrets';
import { SERVER_FAULT } from '../http/errors';
import { describe, recordReply, removedReply } from '../http/openapi';
import { idParams } from '../http/records';
import { isFromApp } from '../http/protocol';
import { PhonePush } from '../restore/phonePush';
import { putBack } from '../restore/putBack';
import type { App, Services } from '../services';
import { markOf, refuseLostMark } from '../storage/history';
import { isolated } from '../storage/statements';
import { applyWrite, type Answer } from './apply';
import { readAhead } from './readAhead';
import { keyField, routeOf, type AskedWrite } from './request';

/** A write can read a month of entries, and a push holds 1,000. After this long it lets the writes that wait for it go first. */
const TURN_MS = 50;

const writeHeaders = z.object({ 'idempotency-key': keyField, 'made-at': z.string().optional() });
const deleteQuery = z.object({ ifRev: z.int().optional() });

function describeWrite(name: string, { method, path, rule }: WriteRoute): FastifySchema {
  const record = rule.table ? recordReply(rule.table) : z.looseObject({});
  return {
    operationId: name,
    summary: name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`),
    description: `For: ${rule.roles.join(', ')}.`,
    headers: writeHeaders,
    ...(path.includes(':id') && { params: idParams }),
    ...(method === 'DELETE' ? { querystring: deleteQuery } : { body: rule.input }),
    replies: { [rule.creates ? 201 : 200]: method === 'DELETE' ? z.union([record, removedReply]) : record },
  };
}

function pushResult(write: AskedWrite, { status, body, receipt }: Answer): PushReply['results'][number] {
  if (status >= 300) return { status, ...JSON.parse(body) };
  return { status, ...(receipt && { receipt }), ...(routeOf(write)?.rule.needsNetwork && { reply: JSON.parse(body) }) };
}

export function addWriteRoutes(app: App, services: Services): void {
  const { database, now, lastSyncs } = services;
  const onRequest = memberGuard(services);

  for (const [name, route] of Object.entries(writeRoutes)) {
    app.route({
      method: route.method,
      url: route.path,
      onRequest,
      schema: describeWrite(name, route),
      // The rule checks the role and the input itself, once the key has been looked up.
      validatorCompiler: () => () => true,
      async handler({ caller, method, url, body, headers }, reply) {
        const [key, madeAt] = [headers['idempotency-key'], headers['made-at']] as (string | undefined)[];
        const { result } = await writeAs(services, caller, (business, member) =>
          applyWrite(business, member, { key, method, path: url, body, madeAt }, now()),
        );
        return reply.code(result.status).type('application/json').send(result.body);
      },
    });
  }

  app.post(
    '/sync/push',
    {
      onRequest,
      schema: { ...describe('Apply many writes in one commit', pushReply), body: pushInput },
      async preValidation({ body }) {
        if (Array.isArray(body?.writes) && body.writes.length > LIMITS.writesInPush) {
          const said = phrase('A push can have at most {{most}} writes.', { most: LIMITS.writesInPush });
          throw new Refusal(413, 'too_large', said, 'writes');
        }
      },
    },
    async (request): Promise<PushReply> => {
      const { caller, body, log, session } = request;
      const commit = (writes: typeof body.writes) =>
        writeAs(services, caller, async (business, member) => {
          const turnEnds = now() + TURN_MS;
          await refuseLostMark(business, body.mark);
          const phone = isFromApp(request)
            ? new PhonePush(business, digestOf(session.refreshHash).slice(0, 8))
            : undefined;
          await readAhead(business, writes);
          const results: PushReply['results'] = [];
          for (const write of writes) {
            const outcome = await isolated(business.tx, () => applyWrite(business, member, write, now(), phone));
            if (outcome.status === 'fulfilled') {
              results.push(pushResult(write, outcome.value));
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
      const commits = [];
      const results: PushReply['results'] = [];
      do {
        // Those that it gave way to get a commit of their own, or they would wait for the next part too.
        if (commits.length > 0) await database.write(async () => undefined, caller.businessId);
        commits.push(await commit(body.writes.slice(results.length)));
        results.push(...commits.at(-1)!.result.results);
      } while (results.length < body.writes.length);
      // Last, or the push would give way to it.
      await lastSyncs.note(caller);
      if (commits.some(({ result }) => result.wasAwaited)) await putBack(services, caller.businessId);
      return { results, mark: markOf(commits.at(-1)!.point), now: now() };
    },
  );
}
