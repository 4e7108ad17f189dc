// The server cannot tell that it was restored, since that may have been done with any tool. It learns so from the first
// phone that has seen a point of history which the server lacks.
import { randomUUID } from 'node:crypto';
import { SENT_LOG_MS, type Instant, type RestoreNotice } from '@dairy/domain';
import { sql } from 'kysely';
import type { Scope } from '../storage/records';
import type { Schema } from '../storage/schema';
import { runCached } from '../storage/statements';

export type Restore = Schema['restores'];

export async function latestRestore({ tx, businessId }: Scope): Promise<Restore | undefined> {
  const [restore] = await runCached(tx, 'latest restore', [businessId], () =>
    tx.selectFrom('restores').selectAll().where('businessId', '=', businessId),
  );
  return restore;
}

export function isRecent(restore: Restore | undefined, now: Instant): restore is Restore {
  return !!restore && now - restore.noticedAt < SENT_LOG_MS;
}

export function isAwaitingPhones(restore: Restore | undefined, now: Instant): boolean {
  return isRecent(restore, now) && !restore.stoppedWaiting;
}

/** `lastSyncAt` is from before the restore, so the last commit up to then is the backup's last. */
export async function noteRestore({ tx, businessId }: Scope, lastSyncAt: Instant, now: Instant): Promise<Restore> {
  const last = await tx
    .selectFrom('history')
    .select('at')
    .where('businessId', '=', businessId)
    .where('at', '<=', lastSyncAt)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  const news = { id: randomUUID(), noticedAt: now, backupAt: last?.at ?? null, stoppedWaiting: 0, returned: '' };
  await tx
    .insertInto('restores')
    .values({ businessId, ...news })
    .onConflict((clash) => clash.column('businessId').doUpdateSet(news))
    .execute();
  return { businessId, ...news };
}

export async function changeRestore({ tx, businessId }: Scope, changes: Partial<Restore>): Promise<void> {
  await tx.updateTable('restores').set(changes).where('businessId', '=', businessId).execute();
}

/** What every phone is told, for as long as the restore is recent or any write is not back. */
export async function restoreNotice(scope: Scope, now: Instant): Promise<RestoreNotice | undefined> {
  const restore = await latestRestore(scope);
  if (!restore) return undefined;
  const { notBack } = await scope.tx
    .selectFrom('resent')
    .select(sql<number>`count(*)`.as('notBack'))
    .where('businessId', '=', scope.businessId)
    .executeTakeFirstOrThrow();
  const { id, backupAt } = restore;
  return notBack > 0 || isRecent(restore, now) ? { id, backupAt, notBack } : undefined;
}
