import {
  msg,
  OWNER,
  Refusal,
  resendInput,
  resendReply,
  restoreReply,
  settleInput,
  type Instant,
  type RestoreReply,
} from '@dairy/domain';
import type { z } from 'zod';
import { memberGuard, notAMember, userGuard, writeAs } from '../accounts/guards';
import { describe } from '../http/openapi';
import type { App, Services } from '../services';
import { hasLostAny, latestPoint, markOf, withBusinessTx, type BusinessTx } from '../storage/history';
import { readerOf, type Scope } from '../storage/records';
import { refusedAnswer } from '../writes/apply';
import { keepAnswer } from '../writes/idempotency';
import { routeOf } from '../writes/request';
import { putBack } from './putBack';
import { listResent, removeResent, takeResent } from './resent';
import { changeRestore, isRecent, latestRestore, noteRestore, type Restore } from './restores';

const MOST_LISTED = 100;

/** The restore that the sender has to answer, which is a new one if it has already answered the latest. */
async function restoreFor(
  business: BusinessTx,
  isShown: boolean,
  { restoreId, lastSyncAt }: z.output<typeof resendInput>,
  now: Instant,
): Promise<Restore | undefined> {
  const latest = await latestRestore(business);
  if (!isShown || (isRecent(latest, now) && latest.id !== restoreId)) return latest;
  return noteRestore(business, lastSyncAt ?? now, now);
}

async function describeRestore(scope: Scope): Promise<RestoreReply> {
  const restore = await latestRestore(scope);
  const writes = await listResent(scope);
  const refused = writes.filter(({ refusal }) => refusal);
  const waiting = writes.filter(({ refusal }) => !refusal);
  const team = await readerOf(scope).find('members', { active: true });
  return {
    yetToReturn: team.filter(({ id }) => restore && !restore.returned.includes(id)).map(({ id }) => id),
    stoppedWaiting: !!restore?.stoppedWaiting,
    waiting: waiting.length,
    refused: refused.length,
    writes: [...refused, ...waiting].slice(0, MOST_LISTED).map(({ sent, targetId, authorId, receipt, refusal }) => ({
      key: sent.key,
      mutation: routeOf(sent)!.mutation,
      targetId,
      body: sent.body ?? {},
      memberId: authorId,
      madeAt: receipt.madeAt,
      error: refusal,
    })),
  };
}

/** Each gets a refusal under its key, so that no phone brings it back again. */
async function discardRefused(business: BusinessTx, seen: number): Promise<void> {
  const writes = (await listResent(business)).filter(({ refusal }) => refusal);
  if (writes.length !== seen) throw new Refusal(409, 'changed', msg('The list has changed. Look at it again.'));
  const { refused } = new Refusal(409, 'discarded', msg('The owner discarded this after a restore.'));
  for (const { sent, fingerprint } of writes) {
    await keepAnswer(business, sent.key, { fingerprint, ...refusedAnswer(refused, business.businessId) });
    await removeResent(business, sent.key);
  }
}

export function addRestoreRoutes(app: App, services: Services): void {
  const { database, now } = services;
  const ownerOnly = memberGuard(services, OWNER);

  // A member who has been removed again may still send what the server had accepted from them.
  app.post(
    '/sync/resend',
    {
      onRequest: userGuard(services),
      schema: { ...describe('Send accepted writes again after a restore', resendReply), body: resendInput },
    },
    async ({ body, session: { userId } }): Promise<z.output<typeof resendReply>> => {
      const { businessId, writes, isLast } = body;
      const [sender] = await database.read((tx) => readerOf({ tx, businessId }).find('members', { userId }, 1));
      if (!sender) throw notAMember();
      const take = async (business: BusinessTx): Promise<{ restore?: Restore; isLost: boolean }> => {
        const isLost = await hasLostAny(business, body.mark);
        // Anybody can make up a mark, so a removed member is believed only for the receipt of a lost write.
        const isShown = (await takeResent(business, sender, writes)) || (isLost && sender.active);
        const found = await restoreFor(business, isShown, body, now());
        if (found && isLast && !found.returned.includes(sender.id))
          await changeRestore(business, { returned: `${found.returned} ${sender.id}` });
        return { restore: found, isLost };
      };
      const { result } = await database.write((tx) => withBusinessTx({ tx, businessId }, take), businessId);
      const { restore, isLost } = result;
      if (restore && isLast) await putBack(services, businessId);
      const mark = markOf(await database.read((tx) => latestPoint({ tx, businessId })));
      return { restoreId: restore?.id, mark, isLost };
    },
  );

  app.get(
    '/sync/restore',
    { onRequest: ownerOnly, schema: describe('What the latest restore has yet to get back', restoreReply) },
    ({ caller: { businessId } }) => database.read((tx) => describeRestore({ tx, businessId })),
  );

  app.post(
    '/sync/restore',
    {
      onRequest: ownerOnly,
      schema: { ...describe('Stop waiting for phones, or discard refused writes', restoreReply), body: settleInput },
    },
    async ({ caller, body: { stopWaiting, discard } }): Promise<RestoreReply> => {
      await writeAs(services, caller, async (business) => {
        if (stopWaiting) await changeRestore(business, { stoppedWaiting: 1 });
        if (discard) await discardRefused(business, discard);
      });
      await putBack(services, caller.businessId);
      return database.read((tx) => describeRestore({ tx, businessId: caller.businessId }));
    },
  );
}
