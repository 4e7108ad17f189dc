import {
  brokenRule,
  msg,
  Refusal,
  roleFor,
  runRule,
  type Change,
  type Member,
  type Refused,
  type Role,
  type Row,
  type Rule,
} from '@dairy/domain';
import { noSuchRoute } from '../http/errors';
import { present } from '../http/records';
import { watch } from '../restore/footprints';
import type { PhonePush } from '../restore/phonePush';
import type { BusinessTx } from '../storage/history';
import { findAnswer, hasSucceeded, keepAnswer, type KeptAnswer } from './idempotency';
import { keyField, readKey, readMadeAt, resolveWrite, type AskedWrite } from './request';

export type Answer = Omit<KeptAnswer, 'fingerprint'>;

export function refusedAnswer({ status, error, current }: Refused, businessId: string): Answer {
  const shown = current && !current.deleted ? { ...current, businessId } : current;
  return { status, body: JSON.stringify({ error, current: shown }) };
}

export async function storeOutcome(
  business: BusinessTx,
  rule: Rule,
  role: Role,
  { result, changes }: { result: unknown; changes: readonly Change[] },
): Promise<Answer> {
  await business.store(changes);
  const reply = rule.table ? present({ businessId: business.businessId, role }, rule.table, result as Row) : result;
  return { status: rule.creates ? 201 : 200, body: JSON.stringify(reply) };
}

/**
 * The one path of every write, from its own route or from a push. What the rules answer is kept with its effect, a
 * refusal too, so that a delayed copy cannot succeed later. A refusal that this throws is not kept.
 */
export async function applyWrite(
  business: BusinessTx,
  member: Member,
  write: AskedWrite,
  now: number,
  phone?: PhonePush,
): Promise<Answer> {
  const key = readKey(write.key);
  const { rule, targetId, body, fingerprint } = resolveWrite(write, member.id);
  const earlier = await findAnswer(business, key);
  if (earlier?.fingerprint === fingerprint) return earlier;
  if (earlier) throw brokenRule('key_reused', msg('This idempotency key was already used for another request.'), 'key');

  const keep = async (answer: Answer): Promise<Answer> => {
    await keepAnswer(business, key, { fingerprint, ...answer });
    return answer;
  };
  const refuse = (refused: Refused): Promise<Answer> => keep(refusedAnswer(refused, business.businessId));
  if (write.withdrawn) return refuse(new Refusal(409, 'withdrawn', msg('You discarded this.')).refused);
  const madeAt = readMadeAt(write.madeAt, now);
  for (const needed of new Set(write.after)) {
    if (keyField.safeParse(needed).success && (await hasSucceeded(business, needed.toLowerCase()))) continue;
    throw new Refusal(424, 'waiting', msg('This builds on a write that has not succeeded.'));
  }
  if (!rule) return refuse(noSuchRoute().refused);

  const role = roleFor(member, rule, madeAt, now);
  const occasion = { memberId: member.id, role, madeAt, now, stage: 'server' } as const;
  const watched = phone && watch(business.read);
  const outcome = await runRule(rule, watched?.read ?? business.read, occasion, targetId, body);
  if (!outcome.ok) {
    await phone?.waitIfEarly(rule, outcome, watched!, body, now);
    return refuse(outcome);
  }
  const answer = await storeOutcome(business, rule, role, outcome);
  if (!phone) return keep(answer);
  const footprint = watched!.footprint(outcome.changes);
  return phone.giveReceipt({ key, fingerprint }, occasion, footprint, (receipt) => keep({ ...answer, receipt }));
}
