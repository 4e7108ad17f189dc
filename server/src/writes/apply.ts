import {
  brokenRule,
  Refusal,
  roleFor,
  runRule,
  type Member,
  type Occasion,
  type Refused,
  type Row,
} from '@dairy/domain';
import { noSuchRoute } from '../http/errors';
import { present } from '../http/records';
import type { BusinessTx } from '../storage/history';
import { findAnswer, hasSucceeded, keepAnswer } from './idempotency';
import { keyField, readKey, readMadeAt, resolveWrite, type AskedWrite, type ResolvedWrite } from './request';

export interface Answer {
  status: number;
  /** JSON. */
  body: string;
}

function refusedAnswer({ status, error, current }: Refused, businessId: string): Answer {
  const shown = current && !current.deleted ? { ...current, businessId } : current;
  return { status, body: JSON.stringify({ error, current: shown }) };
}

async function carryOut(
  business: BusinessTx,
  occasion: Occasion,
  { rule, targetId, body }: ResolvedWrite,
): Promise<Answer> {
  const { businessId } = business;
  if (!rule) return refusedAnswer(noSuchRoute().refused, businessId);
  const outcome = await runRule(rule, business.read, occasion, targetId, body);
  if (!outcome.ok) return refusedAnswer(outcome, businessId);
  await business.store(outcome.changes);
  const viewer = { businessId, role: occasion.role };
  const reply = rule.table ? present(viewer, rule.table, outcome.result as Row) : outcome.result;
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
): Promise<Answer> {
  const key = readKey(write.key);
  const resolved = resolveWrite(write, member.id);
  const { fingerprint } = resolved;
  const earlier = await findAnswer(business, key);
  if (earlier?.fingerprint === fingerprint) return earlier;
  if (earlier) throw brokenRule('key_reused', 'This idempotency key was already used for another request.', 'key');

  const madeAt = readMadeAt(write.madeAt, now);
  for (const needed of new Set(write.after)) {
    if (keyField.safeParse(needed).success && (await hasSucceeded(business, needed.toLowerCase()))) continue;
    throw new Refusal(424, 'waiting', 'This builds on a write that has not succeeded.');
  }
  const role = resolved.rule ? roleFor(member, resolved.rule, madeAt, now) : member.role;
  const occasion = { memberId: member.id, role, madeAt, now, stage: 'server' } as const;
  const answer = await carryOut(business, occasion, resolved);
  await keepAnswer(business, key, { fingerprint, ...answer });
  return answer;
}
