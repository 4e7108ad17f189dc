import { LIMITS, pushInput, pushReply, Refusal, writeRoutes, type PushReply, type WriteRoute } from '@dairy/domain';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import { memberGuard, writeAs } from '../accounts/guards';
import { SERVER_FAULT } from '../http/errors';
import { describe, recordReply, removedReply } from '../http/openapi';
import { idParams } from '../http/records';
import type { App, Services } from '../services';
import { markOf, refuseLostMark } from '../storage/history';
import { isolated } from '../storage/statements';
import { applyWrite } from './apply';
import { keyField, routeOf } from './request';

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

export function addWriteRoutes(app: App, services: Services): void {
  const { now, lastSyncs } = services;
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
          throw new Refusal(413, 'too_large', `A push can have at most ${LIMITS.writesInPush} writes.`, 'writes');
        }
      },
    },
    async ({ caller, body, log }): Promise<PushReply> => {
      const pushed = writeAs(services, caller, async (business, member) => {
        await refuseLostMark(business, body.mark);
        const results: PushReply['results'] = [];
        for (const write of body.writes) {
          const outcome = await isolated(business.tx, () => applyWrite(business, member, write, now()));
          if (outcome.status === 'fulfilled') {
            const { status } = outcome.value;
            if (status >= 300) results.push({ status, ...JSON.parse(outcome.value.body) });
            else if (routeOf(write)?.rule.needsNetwork) results.push({ status, reply: JSON.parse(outcome.value.body) });
            else results.push({ status });
          } else if (outcome.reason instanceof Refusal) {
            results.push(outcome.reason.refused);
          } else {
            log.error(outcome.reason);
            results.push(SERVER_FAULT);
          }
        }
        return results;
      });
      const [{ result, point }] = await Promise.all([pushed, lastSyncs.note(caller)]);
      return { results: result, mark: markOf(point), now: now() };
    },
  );
}
