import { LIMITS, Refusal, type Refused } from '@dairy/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Throttled } from '../accounts/throttle';

export function noSuchRoute(): Refusal {
  return new Refusal(404, 'no_such_route', 'The server has no such route.');
}

export const SERVER_FAULT: Refused = {
  status: 500,
  error: { code: 'server_fault', message: 'Something went wrong on the server. Try again.' },
};

function explain(error: FastifyError): Refused {
  if (error instanceof Refusal) return error.refused;
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return SERVER_FAULT;
  if (statusCode === 413) {
    const megabytes = LIMITS.bodyBytes / 2 ** 20;
    return new Refusal(413, 'too_large', `A request can be at most ${megabytes} MB, after unzipping.`).refused;
  }
  const cause = statusCode === 415 ? 'Send application/json, plain or gzip.' : message;
  return new Refusal(400, 'unreadable', `The request could not be read. ${cause}`).refused;
}

/** Every error leaves in one shape, Fastify's own too. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, ...body } = explain(error as FastifyError);
  if (status >= 500) request.log.error(error);
  if (error instanceof Throttled) reply.header('retry-after', error.seconds);
  void reply.code(status).send(body);
}
