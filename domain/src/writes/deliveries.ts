import { z } from 'zod';
import { DELIVERERS, OWNER } from '../access';
import { idField, ownId } from '../fields';
import { msg, phrase } from '../language/translate';
import { brokenRule } from '../refusal';
import type { Assignment, Member, Order } from '../tables';
import { awaitsDelivery } from '../unsettled';
import { defineRule, derivedId, type Context } from '../write';
import { changeOrder, wrongStatus } from './changeOrder';
import { driverField, MOST_ORDERS, TOO_MANY_ORDERS } from './salesFields';

export function mayDeliver({ active, role }: Member): boolean {
  return active && DELIVERERS.includes(role);
}

export async function needDriver(context: Context, memberId: string, field: string): Promise<void> {
  const member = await context.need('members', memberId, field);
  if (mayDeliver(member)) return;
  throw brokenRule('not_a_deliverer', phrase('{{name}} is not on the delivery team.', { name: member.name }), field);
}

/** Takes an assigned order's stop off its route. The assignment stays in history, and `reason` is a `msg` text. */
export async function withdrawStop(context: Context, order: Order, reason: string): Promise<void> {
  if (order.status !== 'assigned' || !order.assignmentId) return;
  const stop = await context.need('assignments', order.assignmentId);
  context.update('assignments', stop, { outcome: 'failed', withdrawn: true, reason, closedAt: context.madeAt });
}

/** Leaves an order open, since its driver no longer delivers. */
export async function reopen(context: Context, orderId: string): Promise<void> {
  const order = await context.need('orders', orderId);
  await withdrawStop(context, order, msg('Left the delivery team'));
  await changeOrder(context, order, { status: 'open' });
}

export async function reopenStops(context: Context, memberId: string): Promise<void> {
  for (const { orderId } of await context.read.find('assignments', { memberId, outcome: 'pending' }))
    await reopen(context, orderId);
}

/** An order that is already with this driver keeps its stop, so that a delivery made with no signal still applies. */
export async function putOnRoute(context: Context, order: Order, id: string, memberId: string): Promise<Assignment> {
  const current = order.status === 'assigned' && (await context.need('assignments', order.assignmentId!));
  if (current && current.memberId === memberId) return current;
  await withdrawStop(context, order, msg('Reassigned'));
  await changeOrder(context, order, { status: 'assigned', assignmentId: id });
  return context.insert('assignments', {
    id,
    orderId: order.id,
    memberId,
    date: order.date,
    assignedAt: context.madeAt,
    outcome: 'pending',
    withdrawn: false,
    reason: null,
    closedAt: null,
    reportedAt: null,
    corrections: null,
  });
}

export const assignOrder = defineRule({
  roles: OWNER,
  table: 'assignments',
  creates: true,
  input: z.object({ id: ownId, memberId: driverField }),
  async run(context, { id, memberId }): Promise<Assignment> {
    const order = await context.need('orders', context.targetId);
    await needDriver(context, memberId, 'memberId');
    if (!awaitsDelivery(order)) throw wrongStatus(order);
    return putOnRoute(context, order, id, memberId);
  },
});

/** Gives many orders to one driver. Those that were delivered or cancelled meanwhile are left as they are. */
export const assignOrders = defineRule({
  roles: OWNER,
  input: z.object({
    id: ownId,
    memberId: driverField,
    orderIds: z.array(idField(msg('Choose an order.'))).max(MOST_ORDERS, TOO_MANY_ORDERS),
  }),
  async run(context, { id, memberId, orderIds }): Promise<{ orderIds: string[] }> {
    await needDriver(context, memberId, 'memberId');
    const assigned: string[] = [];
    for (const orderId of new Set(orderIds)) {
      const order = await context.need('orders', orderId, 'orderIds');
      if (!awaitsDelivery(order)) continue;
      // The stop that it replaces is part of the id, so an `id` that is used again makes no clash.
      await putOnRoute(context, order, derivedId(id, orderId, order.assignmentId ?? ''), memberId);
      assigned.push(orderId);
    }
    return { orderIds: assigned };
  },
});
