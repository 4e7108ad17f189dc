// One-time codes. One that an owner issued is good only while they are still an owner, which is checked when it is used.
import { brokenRule, DAY_MS, msg, type Instant, type IssuedCode, type Refusal } from '@dairy/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema, Tx } from '../storage/schema';
import { digestOf, randomCode } from './secrets';
import { lockUser } from './sessions';
import { forgetGuesses } from './throttle';

type Invite = Schema['invites'];
type Issuer = Pick<Schema['resetCodes'], 'businessId' | 'issuedBy'>;

const INVITE_MS = 7 * DAY_MS;
const RESET_CODE_MS = DAY_MS;

export function wrongCode(): Refusal {
  return brokenRule('wrong_code', msg('This code is wrong, used or out of date. Ask for a new one.'), 'code');
}

async function issue(
  expiresAt: Instant,
  store: (secret: { codeHash: string; expiresAt: Instant }) => Promise<unknown>,
): Promise<IssuedCode> {
  const code = randomCode();
  await store({ codeHash: digestOf(code), expiresAt });
  return { code, expiresAt: new Date(expiresAt).toISOString() };
}

/** It replaces the business's earlier invite to that login. */
export function issueInvite(tx: Tx, invite: Omit<Invite, 'codeHash' | 'expiresAt'>, now: Instant): Promise<IssuedCode> {
  return issue(now + INVITE_MS, (secret) =>
    tx
      .insertInto('invites')
      .values({ ...invite, ...secret })
      .onConflict((clash) => clash.columns(['login', 'businessId']).doUpdateSet({ ...invite, ...secret }))
      .execute(),
  );
}

/** It replaces the user's earlier code. The server's command issues one in nobody's name. */
export async function issueResetCode(
  tx: Tx,
  userId: string,
  now: Instant,
  issuer: Issuer = { businessId: null, issuedBy: null },
): Promise<IssuedCode> {
  const { login } = await tx.selectFrom('users').select('login').where('id', '=', userId).executeTakeFirstOrThrow();
  await forgetGuesses(tx, `reset ${login}`);
  return issue(now + RESET_CODE_MS, (secret) =>
    tx
      .insertInto('resetCodes')
      .values({ userId, ...issuer, ...secret })
      .onConflict((clash) => clash.column('userId').doUpdateSet({ ...issuer, ...secret }))
      .execute(),
  );
}

function presentMembers(tx: Tx): SelectQueryBuilder<Schema, 'members', object> {
  return tx.selectFrom('members').where('active', '=', sql.lit(1));
}

/** The invites that can still be accepted, and whose fields equal those of `where`. */
export function openInvites(tx: Tx, where: Partial<Invite>, now: Instant): Promise<Invite[]> {
  const owners = presentMembers(tx).select('id').where('role', '=', 'owner');
  return tx
    .selectFrom('invites')
    .selectAll()
    .where((invite) => invite.and(where))
    .where('expiresAt', '>', now)
    .where('issuedBy', 'in', owners.where('members.businessId', '=', sql.ref<string>('invites.businessId')))
    .orderBy('expiresAt')
    .orderBy('login')
    .execute();
}

export async function dropInvite(tx: Tx, businessId: string, login: string): Promise<void> {
  await tx.deleteFrom('invites').where('businessId', '=', businessId).where('login', '=', login).execute();
}

/** Gives the user whose password the code may set. An owner's code works only on somebody who is still their staff. */
export async function redeemResetCode(tx: Tx, login: string, code: string, now: Instant): Promise<string | undefined> {
  const user = await tx.selectFrom('users').select('id').where('login', '=', login).executeTakeFirst();
  if (!user) return undefined;
  await lockUser(tx, user.id);
  const used = await tx
    .deleteFrom('resetCodes')
    .where((stored) => stored.and({ userId: user.id, codeHash: digestOf(code) }))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (!used?.businessId) return used?.userId;
  const team = await presentMembers(tx).selectAll().where('businessId', '=', used.businessId).execute();
  const isFromAnOwner = team.some(({ id, role }) => id === used.issuedBy && role === 'owner');
  return isFromAnOwner ? team.find(({ userId, role }) => userId === user.id && role !== 'owner')?.userId : undefined;
}
