import { z } from 'zod';
import { DELIVERERS, OWNER } from '../access';
import { choiceField, idField, optionalText, ownId } from '../fields';
import { msg } from '../language/translate';
import { brokenRule, notFound } from '../refusal';
import type { Assignment, Member, Order } from '../tables';
import { defineRule, derivedId, type Context } from '../write';
import { moveStock } from './stock';

export function awaitsDelivery({ status }: Order): boolean {
  return status === 'open' || status === 'assigned' || status === 'failed';
}

export function mayDeliver({ active, role }: Member): boolean {
  return active && DELIVERERS.includes(role);
}

/** Takes an assigned order's stop off its route. The assignment stays in history. */
export async function withdrawStop(context: Context, order: Order, reason: string): Promise<void> {
  if (order.status !== 'assigned' || !order.assignmentId) return;
  const stop = await context.need('assignments', order.assignmentId);
  context.update('assignments', stop, { outcome: 'failed', withdrawn: true, reason, closedAt: context.madeAt });
}

/** Lines of one product are added up first, so that the guard sees the whole order. */
export async function takeFromStock(context: Context, order: Order): Promise<void> {
  const needed = new Map<string, number>();
  for (const { productId, qty } of order.lines) needed.set(productId, (needed.get(productId) ?? 0) + qty);
  for (const [productId, qty] of needed) {
    const source = { id: derivedId(order.id, productId), kind: 'sale', refId: order.id, reason: null } as const;
    moveStock(context, await context.need('products', productId), -qty, source);
  }
}

export const assignOrder = defineRule({
  roles: OWNER,
  table: 'assignments',
  creates: true,
  input: z.object({ id: ownId, memberId: idField(msg('Choose who delivers it.')) }),
  async run(context, { id, memberId }): Promise<Assignment> {
    const order = await context.need('orders', context.targetId);
    const member = await context.need('members', memberId, 'memberId');
    if (!mayDeliver(member))
      throw brokenRule('not_a_deliverer', `${member.name} is not on the delivery team.`, 'memberId');
    if (!awaitsDelivery(order)) throw brokenRule('wrong_status', `This order is already ${order.status}.`);
    await withdrawStop(context, order, 'Reassigned');
    context.update('orders', order, { status: 'assigned', assignmentId: id });
    const pending = { outcome: 'pending', withdrawn: false, reason: null, closedAt: null } as const;
    return context.insert('assignments', {
      id,
      orderId: order.id,
      memberId,
      date: order.date,
      assignedAt: context.madeAt,
      ...pending,
    });
  },
});

export const closeStop = defineRule({
  roles: DELIVERERS,
  table: 'assignments',
  input: z.object({
    outcome: choiceField(msg('Outcome'), ['delivered', 'failed']),
    reason: optionalText(msg('Reason')),
  }),
  async run(context, { outcome, reason = null }): Promise<Assignment> {
    const stop = await context.need('assignments', context.targetId);
    if (context.role !== 'owner' && stop.memberId !== context.memberId) throw notFound('assignments');
    if (stop.withdrawn) throw brokenRule('wrong_status', `This stop was taken off the route: ${stop.reason}.`);
    if (stop.outcome !== 'pending') throw brokenRule('wrong_status', `This stop is already marked ${stop.outcome}.`);
    if (outcome === 'failed' && !reason) throw brokenRule('bad_value', msg('Say why it failed.'), 'reason');
    const order = await context.need('orders', stop.orderId);
    if (outcome === 'delivered') await takeFromStock(context, order);
    context.update('orders', order, { status: outcome });
    return context.update('assignments', stop, { outcome, reason, closedAt: context.madeAt });
  },
});

export const removeMember = defineRule({
  roles: OWNER,
  table: 'members',
  input: z.object({}),
  async run(context): Promise<Member> {
    const member = await context.need('members', context.targetId);
    if (!member.active) throw notFound('members');
    if (member.role === 'owner' && (await context.read.find('members', { role: 'owner', active: true })).length === 1) {
      throw brokenRule('last_owner', msg('The last owner cannot be removed.'));
    }
    for (const stop of await context.read.find('assignments', { memberId: member.id, outcome: 'pending' })) {
      const order = await context.need('orders', stop.orderId);
      await withdrawStop(context, order, 'Left the team');
      context.update('orders', order, { status: 'open' });
    }
    return context.update('members', member, { active: false });
  },
});
