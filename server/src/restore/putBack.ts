// Runs the writes of resent.ts, each as its first author and at its first time. A write waits while one that it built
// on is missing or waiting. Work done since the restore stands: a write that it now blocks, or that would undo it,
// is left for the owner.
import {
  changedFirst,
  runRule,
  type Change,
  type Outcome,
  type Reader,
  type Row,
  type Rule,
  type Table,
} from '@dairy/domain';
import { noSuchRoute, SERVER_FAULT } from '../http/errors';
import type { Services } from '../services';
import { withBusinessTx, type BusinessTx } from '../storage/history';
import { isolated } from '../storage/statements';
import { storeOutcome } from '../writes/apply';
import { findAnswer, keepAnswer } from '../writes/idempotency';
import { marksToFollow, watch, type Mark } from './footprints';
import { LastWrites } from './lastWrites';
import { changeResent, listResent, removeResent, type Resent } from './resent';
import { latestRestore } from './restores';

/** Other requests wait for a transaction, so a long gap is put back in several. */
const WRITES_A_COMMIT = 1000;

/** A removal holds whatever was done since, stops follow their driver's role, and milk brings its supplier back. */
function mustGiveWay(rule: Rule, { table, row, before }: Change): boolean {
  if (before?.deleted) return false;
  return rule.table !== 'members' || (table === 'members' && row.active);
}

async function run(read: Reader, lastWrites: LastWrites, write: Resent): Promise<Outcome> {
  const { rule, targetId, body, receipt, authorId } = write;
  if (!rule) return { ok: false, ...noSuchRoute().refused };
  const { role, madeAt, at } = receipt;
  const occasion = { memberId: authorId, role, madeAt, now: at, stage: 'server', resent: true } as const;
  const outcome = await runRule(rule, read, occasion, targetId, body);
  const yielding = outcome.ok ? outcome.changes.filter((change) => mustGiveWay(rule, change)) : [];
  if (!(await lastWrites.wouldUndo(yielding, receipt))) return outcome;
  return { ok: false, ...changedFirst().refused };
}

/** Hides the changes to members that were made early. */
function asFirstSeen(read: Reader, early: ReadonlySet<Resent>): Reader {
  return {
    ...read,
    async get<T extends Table>(table: T, id: string) {
      const before = [...early].find(({ memberBefore }) => table === 'members' && memberBefore?.id === id);
      return (before?.memberBefore as Row<T> | undefined) ?? read.get(table, id);
    },
  };
}

/** A removal may have to wait for the removed member's own phone. They lose their access at once all the same. */
async function changeMemberEarly(business: BusinessTx, lastWrites: LastWrites, write: Resent): Promise<void> {
  const outcome = await run(business.read, lastWrites, write);
  const change = outcome.ok && outcome.changes.find(({ table }) => table === 'members');
  if (!change || change.table !== 'members') return;
  await business.store([change]);
  await changeResent(business, write, 'memberBefore', change.before ?? null);
}

/** True if it should be called again. */
async function putBackSome(business: BusinessTx): Promise<boolean> {
  const patient = !(await latestRestore(business))?.stoppedWaiting;
  const writes = await listResent(business);
  const early = new Set(writes.filter(({ memberBefore }) => memberBefore));
  const lastWrites = new LastWrites(business);
  const waiting = { keys: new Set<string>(), marks: new Set<Mark>() };
  const refused = new Set<string>();

  async function mustWait({ receipt }: Resent): Promise<boolean> {
    if (marksToFollow(receipt.marks).some((mark) => waiting.marks.has(mark))) return true;
    for (const key of receipt.after)
      if (waiting.keys.has(key) || !(refused.has(key) || (await findAnswer(business, key)))) return true;
    return false;
  }

  async function attempt(write: Resent): Promise<Outcome> {
    const { sent, receipt, fingerprint } = write;
    const watched = watch(asFirstSeen(business.read, early));
    const outcome = await run(watched.read, lastWrites, write);
    if (!outcome.ok) return outcome;
    const answer = await storeOutcome(business, write.rule!, receipt.role, outcome);
    await keepAnswer(business, sent.key, { fingerprint, receipt: sent.receipt, ...answer });
    await removeResent(business, sent.key);
    lastWrites.note(watched.footprint(outcome.changes), receipt.phone, { key: sent.key, at: receipt.at });
    early.delete(write);
    return outcome;
  }

  let done = 0;
  for (const write of writes) {
    if (done === WRITES_A_COMMIT) break;
    const { key } = write.sent;
    // The phone may still have had it in its queue, and pushed it from there.
    if (await findAnswer(business, key)) {
      await removeResent(business, key);
      continue;
    }
    const tried = patient && (await mustWait(write)) ? undefined : await isolated(business.tx, () => attempt(write));
    const outcome = tried && (tried.status === 'fulfilled' ? tried.value : { ok: false as const, ...SERVER_FAULT });
    if (outcome?.ok) done++;
    else if (outcome && !(patient && outcome.status === 404)) {
      refused.add(key);
      await changeResent(business, write, 'refusal', outcome.error);
    } else {
      waiting.keys.add(key);
      for (const mark of write.receipt.marks) waiting.marks.add(mark);
      await changeResent(business, write, 'refusal', null);
      if (write.rule?.table === 'members' && !write.memberBefore) await changeMemberEarly(business, lastWrites, write);
    }
  }
  await lastWrites.save();
  return done > 0 && done < writes.length;
}

export async function putBack({ database, now }: Services, businessId: string): Promise<void> {
  for (let more = true; more;) {
    more = (await database.write((tx) => withBusinessTx({ tx, businessId }, putBackSome, now()), businessId)).result;
  }
}
