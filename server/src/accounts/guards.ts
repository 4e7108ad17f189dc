import { BUSINESS_HEADER, msg, Refusal, wrongRole, type Member, type Role } from '@dairy/domain';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../services';
import { withBusinessTx, type BusinessTx, type Point } from '../storage/history';
import { runCached } from '../storage/statements';
import { digestOf } from './secrets';

export interface Caller {
  businessId: string;
  memberId: string;
  role: Role;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by either guard. */
    session: { userId: string; login: string; refreshHash: string };
    /** Set by `memberGuard`. */
    caller: Caller;
  }
}

type Guard = (request: FastifyRequest) => Promise<void>;

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', msg('Your session has ended. Sign in again.'));
}

export function notAMember(): Refusal {
  return new Refusal(403, 'not_a_member', msg('You are not a member of this business.'));
}

async function identify({ database, now }: Services, request: FastifyRequest): Promise<Caller | undefined> {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!token) throw signedOut();
  const hash = digestOf(token);
  const [found] = await runCached(database.peek, 'identify', [hash], () =>
    database.peek
      .selectFrom('accessTokens')
      .innerJoin('users', 'users.id', 'accessTokens.userId')
      .leftJoin('members', (join) => join.onRef('members.userId', '=', 'users.id').on('active', '=', sql.lit(1)))
      .select(['accessTokens.userId', 'login', 'refreshHash', 'expiresAt'])
      .select(['businessId', 'members.id as memberId', 'role'])
      .where('hash', '=', hash),
  );
  if (!found || found.expiresAt <= now()) throw signedOut();
  const { userId, login, refreshHash, businessId, memberId, role } = found;
  request.session = { userId, login, refreshHash };
  return businessId && memberId && role ? { businessId, memberId, role } : undefined;
}

/** Lets in anybody who is signed in, with a business or without. */
export function userGuard(services: Services): Guard {
  return async (request) => void (await identify(services, request));
}

/** Lets in the active members that have one of `roles`, or any role if none is given. */
export function memberGuard(services: Services, roles?: readonly Role[]): Guard {
  return async (request) => {
    const caller = await identify(services, request);
    const named = request.headers[BUSINESS_HEADER];
    if (!caller || (named && named !== caller.businessId)) throw notAMember();
    if (roles && !roles.includes(caller.role)) throw wrongRole();
    request.caller = caller;
  };
}

/** One write transaction. The member is read again under the lock, since they may have been removed while it waited. */
export function writeAs<Result>(
  { database, now }: Services,
  { businessId, memberId }: Caller,
  work: (business: BusinessTx, member: Member) => Promise<Result>,
): Promise<{ result: Result; point: Point }> {
  const asMember = async (business: BusinessTx): Promise<Result> => {
    const member = await business.read.get('members', memberId);
    if (!member?.active) throw notAMember();
    return work(business, member);
  };
  return database.write((tx) => withBusinessTx({ tx, businessId }, asMember, now()), businessId);
}
