import { BUSINESS_HEADER, errorReply, hiddenColumns, ROLES, rowSchemas, type Table } from '@dairy/domain';
import swagger from '@fastify/swagger';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import { version } from '../../../package.json';
import type { App } from '../services';

declare module 'fastify' {
  interface FastifySchema {
    /** Only for the OpenAPI document. A reply is never checked against these. */
    replies?: Record<number, z.ZodType | undefined>;
  }
}

type Described = Pick<FastifySchema, 'summary' | 'replies' | 'security'>;

/** Without a `reply`, the route answers 204. */
export function describe(summary: string, reply?: z.ZodType, access?: 'public'): Described {
  return { summary, replies: reply ? { 200: reply } : { 204: undefined }, ...(access && { security: [] }) };
}

export const removedReply = z.object({ id: z.string(), deleted: z.literal(true) });

export function recordReply(table: Table): z.ZodObject {
  const hidden = ROLES.flatMap((role) => hiddenColumns(role, table)).map((name) => [name, true]);
  return rowSchemas[table].extend({ businessId: z.string() }).partial(Object.fromEntries(hidden));
}

/** The API's form of a value is always the input side of its schema, in replies too. */
function toJson(schema: unknown): object {
  return z.toJSONSchema(schema as z.ZodType, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });
}

function documentRoute({ replies = {}, ...schema }: FastifySchema = {}): FastifySchema {
  for (const part of ['body', 'querystring', 'params', 'headers'] as const) schema[part] &&= toJson(schema[part]);
  const answers = Object.entries(replies).map(([status, reply]) => [
    status,
    reply ? { description: 'Done', ...toJson(reply) } : { description: 'No content', type: 'null' },
  ]);
  const refused = { description: 'Refused', ...toJson(errorReply) };
  return { ...schema, response: { ...Object.fromEntries(answers), '4xx': refused } };
}

/** Call it before adding the routes to be documented. */
export async function addOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: {
        title: 'Dairy Management',
        version,
        description: `Decimals are strings. A data call may name its business in a ${BUSINESS_HEADER} header.`,
      },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: ({ schema, url }) => ({ schema: documentRoute(schema), url }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
