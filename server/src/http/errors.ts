import { LIMITS, msg, phrase, Refusal, type Refused } from '@dairy/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Throttled } from '../accounts/throttle';
import { isDiskFull } from '../storage/diskFull';

export function noSuchRoute(): Refusal {
  return new Refusal(404, 'no_such_route', msg('The server has no such route.'));
}

export const SERVER_FAULT: Refused = {
  status: 500,
  error: { code: 'server_fault', message: msg('Something went wrong on the server. Try again.') },
};

export const DISK_FULL: Refused = {
  status: 507,
  error: { code: 'disk_full', message: msg('The server’s disk is full, or cannot be written to.') },
};

function explain(error: FastifyError): Refused {
  if (error instanceof Refusal) return error.refused;
  if (isDiskFull(error)) return DISK_FULL;
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return SERVER_FAULT;
  if (statusCode === 413) {
    const megabytes = LIMITS.bodyBytes / 2 ** 20;
    const said = phrase('A request can be at most {{megabytes}} MB, after unzipping.', { megabytes });
    return new Refusal(413, 'too_large', said).refused;
  }
  const cause = statusCode === 415 ? 'Send application/json, plain or gzip.' : message;
  return new Refusal(400, 'unreadable', phrase('The request could not be read. {{cause}}', { cause })).refused;
}

/** Every error leaves in one shape, Fastify's own too. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, ...body } = explain(error as FastifyError);
  if (status >= 500) request.log.error(error);
  if (error instanceof Throttled) reply.header('retry-after', error.seconds);
  void reply.code(status).send(body);
}
