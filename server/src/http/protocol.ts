import { BUSINESS_HEADER, PROTOCOL, PROTOCOL_HEADER, updateNeeded } from '@dairy/domain';
import type { FastifyRequest } from 'fastify';

/** Scripts name no protocol. */
export function isFromApp({ headers }: FastifyRequest): boolean {
  return PROTOCOL_HEADER in headers;
}

/** The first release's app names none either. Its writes still mean the same, but it would misread a page. */
function isFirstAppsPull({ headers, query, routeOptions }: FastifyRequest): boolean {
  return routeOptions.url === '/sync/pull' && BUSINESS_HEADER in headers && 'keep' in (query as object);
}

export async function refuseOtherProtocol(request: FastifyRequest): Promise<void> {
  const theirs = Number(request.headers[PROTOCOL_HEADER] ?? (isFirstAppsPull(request) ? 1 : PROTOCOL));
  if (theirs !== PROTOCOL) throw updateNeeded(theirs > PROTOCOL ? 'server' : 'app');
}
