import { derivedId, inRole, msg, Refusal, type Instant, type Me, type Member, type Role } from '@dairy/domain';
import { sql } from 'kysely';
import type { BusinessTx } from '../storage/history';
import type { Scope } from '../storage/records';
import type { Schema, Tx } from '../storage/schema';
import { lockUser } from './sessions';

function activeMember(tx: Tx, userId: string): Promise<Omit<Schema['members'], 'active'> | undefined> {
  return tx
    .selectFrom('members')
    .select(['id', 'businessId', 'userId', 'name', 'role'])
    .where('userId', '=', userId)
    .where('active', '=', sql.lit(1))
    .executeTakeFirst();
}

export async function describeUser(tx: Tx, userId: string): Promise<Me> {
  const user = await tx
    .selectFrom('users')
    .select(['id', 'name', 'login'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const member = await activeMember(tx, userId);
  if (!member) return { user, member: null, business: null };
  const business = await tx
    .selectFrom('businesses')
    .select(['id', 'name', 'city', 'milkUnit', 'createdAt'])
    .where('id', '=', member.businessId)
    .executeTakeFirstOrThrow();
  return {
    user,
    member: { ...member, active: true },
    business: { ...business, createdAt: new Date(business.createdAt).toISOString() },
  };
}

/**
 * Somebody who comes back gets their old member id, so that their entries and their phone's queue are still theirs.
 * The id follows from the login, so that also holds when a restore has lost their account.
 */
export async function join(business: BusinessTx, userId: string, role: Role, now: Instant, name?: string): Promise<Me> {
  const user = await lockUser(business.tx, userId);
  if (await activeMember(business.tx, userId)) {
    throw new Refusal(409, 'already_a_member', msg('You are already in a business, and can be in only one at a time.'));
  }
  const [former] = await business.read.find('members', { userId }, 1);
  const member = former
    ? inRole(former, role, now)
    : {
        id: derivedId(business.businessId, user.login),
        userId,
        role,
        operatorUntil: null,
        deliveryUntil: null,
        deleted: false,
      };
  const row: Member = { ...member, name: name ?? user.name, active: true };
  await business.store([{ table: 'members', row, isNew: !former }]);
  return describeUser(business.tx, userId);
}

/** By user id, for past members too. */
export async function loginsOf({ tx, businessId }: Scope): Promise<Map<string, string>> {
  const users = await tx
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['userId', 'login'])
    .where('businessId', '=', businessId)
    .execute();
  return new Map(users.map(({ userId, login }) => [userId, login]));
}
