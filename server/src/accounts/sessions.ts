import { DAY_MS, HOUR_MS, type Instant, type Tokens } from '@dairy/domain';
import type { Schema, Tx } from '../storage/schema';
import { digestOf, randomToken } from './secrets';

/** Counted from the last refresh, so only a phone that is out of use for this long is signed out. */
const SESSION_MS = 400 * DAY_MS;

async function grantAccess(tx: Tx, userId: string, refreshToken: string, now: Instant): Promise<Tokens> {
  const [accessToken, refreshHash] = [randomToken(), digestOf(refreshToken)];
  await tx
    .insertInto('accessTokens')
    .values({ hash: digestOf(accessToken), refreshHash, userId, expiresAt: now + HOUR_MS })
    .execute();
  return { accessToken, refreshToken, sessionId: refreshHash };
}

export async function startSession(tx: Tx, userId: string, now: Instant): Promise<Tokens> {
  const refreshToken = randomToken();
  await tx.deleteFrom('sessions').where('userId', '=', userId).where('expiresAt', '<=', now).execute();
  await tx
    .insertInto('sessions')
    .values({ refreshHash: digestOf(refreshToken), userId, expiresAt: now + SESSION_MS })
    .execute();
  return grantAccess(tx, userId, refreshToken, now);
}

/** The refresh token stays the same, so a call whose reply was lost can be made again. */
export async function renewSession(tx: Tx, refreshToken: string, now: Instant): Promise<Tokens | undefined> {
  const refreshHash = digestOf(refreshToken);
  const session = await tx
    .updateTable('sessions')
    .set({ expiresAt: now + SESSION_MS })
    .where('refreshHash', '=', refreshHash)
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst();
  if (!session) return undefined;
  await tx.deleteFrom('accessTokens').where('refreshHash', '=', refreshHash).where('expiresAt', '<=', now).execute();
  return grantAccess(tx, session.userId, refreshToken, now);
}

/** Its access tokens go with it. */
export async function endSession(tx: Tx, sessionId: string): Promise<void> {
  await tx.deleteFrom('sessions').where('refreshHash', '=', sessionId).execute();
}

/** Ends every session but `keptSession`, and voids any reset code. */
export async function setPassword(tx: Tx, userId: string, passwordHash: string, keptSession = ''): Promise<void> {
  await tx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await tx.deleteFrom('sessions').where('userId', '=', userId).where('refreshHash', '!=', keptSession).execute();
  await tx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
}

/** Reads a user, and holds off other changes to their account until the transaction ends. */
export function lockUser(tx: Tx, userId: string): Promise<Schema['users']> {
  return tx
    .updateTable('users')
    .set((user) => ({ name: user.ref('name') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
