import { LIMITS, phrase, pushInput, pushReply, Refusal, writeRoutes, type WriteRoute } from '@dairy/domain';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import { memberGuard, writeAs } from '../accounts/guards';
import { describe, recordReply, removedReply } from '../http/openapi';
import { idParams } from '../http/records';
import type { App, Services } from '../services';
import { applyWrite } from './apply';
import { applyPush } from './push';
import { keyField } from './request';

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
          applyWrite(business, member, { key, method, path: url, body, madeAt }, services.now()),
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
    (request) => applyPush(services, request),
  );
}
