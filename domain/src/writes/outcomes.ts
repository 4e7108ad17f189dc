import { z } from 'zod';
import { DELIVERERS } from '../access';
import { addDays, dayOf, type Instant } from '../dates';
import { choiceField, LIMITS, optionalText, quantityField } from '../fields';
import { sumOf, totalGoods, type Goods } from '../figures';
import { msg, phrase } from '../language/translate';
import { lineAt, type OrderLine } from '../lines';
import { brokenRule, conflict, notFound, Refusal } from '../refusal';
import { OUTCOMES, type Assignment, type Order } from '../tables';
import { defineRule, type Context } from '../write';
import { changeOrder, wrongStatus } from './changeOrder';
import { mayDeliver, reopen, withdrawStop } from './deliveries';
import { priced } from './orders';
import { lineInput, TOO_MANY_LINES } from './salesFields';
import { goodsSeen, pinSeen, refuseIfChanged, seenOrder, type Seeing, type SeenOrder } from './seen';
import { refusePartOfPiece } from './stock';

const MOST_CORRECTIONS = 20;

const report = z.object({
  reason: optionalText(msg('Reason')),
  saw: seenOrder.omit({ payMethod: true, due: true }).optional(),
  /** The driver has said that the goods are there, whatever stock the phone last saw. The server still checks. */
  despiteStock: z.boolean().optional(),
});

async function ownStop(context: Context): Promise<Assignment> {
  const stop = await context.need('assignments', context.targetId);
  if (context.role !== 'owner' && stop.memberId !== context.memberId) throw notFound('assignments');
  if (!stop.withdrawn) return stop;
  const said = phrase('This stop was taken off the route: {{reason, word}}.', { reason: stop.reason ?? '' });
  throw brokenRule('stop_withdrawn', said);
}

async function setOutcome(
  context: Context,
  stop: Assignment,
  order: Order,
  { outcome, reason = null, despiteStock }: z.output<typeof report> & Pick<Assignment, 'outcome'>,
  changes: Partial<Order> = {},
): Promise<Seeing<Assignment>> {
  if (outcome === 'failed' && !reason) throw brokenRule('bad_value', msg('Say why it failed.'), 'reason');
  const isPending = outcome === 'pending';
  // Once a phone has taken a delivery, it shows it as made until the server says otherwise.
  const isGuarded = context.stage === 'server' || (context.stage === 'first' && !despiteStock);
  await changeOrder(context, order, { status: isPending ? 'assigned' : outcome, ...changes }, isGuarded);
  const closed = context.update('assignments', stop, {
    outcome,
    reason: isPending ? null : reason,
    closedAt: isPending ? null : (stop.closedAt ?? context.madeAt),
    reportedAt: isPending ? null : (stop.reportedAt ?? context.now),
  });
  return { saw: goodsSeen(order), ...closed };
}

export const closeStop = defineRule({
  roles: DELIVERERS,
  table: 'assignments',
  input: report.extend({ outcome: choiceField(msg('Outcome'), ['delivered', 'failed']) }),
  async run(context, input): Promise<Seeing<Assignment>> {
    const stop = await ownStop(context);
    if (stop.outcome === 'delivered') throw brokenRule('wrong_status', msg('This stop is already marked delivered.'));
    if (stop.outcome === 'failed') throw brokenRule('wrong_status', msg('This stop is already marked failed.'));
    const order = await context.need('orders', stop.orderId);
    if (input.outcome === 'delivered') refuseIfChanged(input.saw, order, 'assignments', stop);
    return setOutcome(context, stop, order, input);
  },
  pin: pinSeen,
});

/** An order's lines for what was really handed over, at the prices of what was `ordered`. */
async function asHandedOver(context: Context, ordered: OrderLine[], goods?: Goods[]): Promise<Partial<Order>> {
  if (!goods) return { ordered: null, ...priced(ordered) };
  for (const [index, { productId, qty }] of goods.entries()) {
    if (!ordered.some((line) => line.productId === productId))
      throw brokenRule('bad_value', msg('This product is not on the order.'), `lines.${index}.productId`);
    refusePartOfPiece(await context.need('products', productId), qty, `lines.${index}.qty`);
  }
  const lines = totalGoods(goods).flatMap(({ productId, qty }) => {
    const own = ordered.filter((line) => line.productId === productId);
    const { priceId: id, unitPrice: price } = own[0]!;
    return qty === sumOf(own, 'qty') ? own : qty ? [lineAt({ productId, id, price }, qty)] : [];
  });
  if (lines.length === 0) throw brokenRule('bad_value', msg('If nothing was handed over, mark it failed.'), 'lines');
  const isAsOrdered = lines.length === ordered.length && lines.every((line) => ordered.includes(line));
  return { ordered: isAsOrdered ? null : ordered, ...priced(lines) };
}

/** The server cannot prove when a correction was made, so it must also arrive by the day after the outcome did. */
function refuseLate({ role, today, now }: Context, { closedAt, reportedAt }: Assignment): void {
  if (role === 'owner' || closedAt === null) return;
  if (dayOf(closedAt) === today && dayOf(now) <= addDays(dayOf(reportedAt ?? closedAt), 1)) return;
  throw new Refusal(403, 'too_late', msg('Only the owner can correct a stop after its day.'));
}

export const correctStop = defineRule({
  roles: DELIVERERS,
  table: 'assignments',
  input: report.extend({
    outcome: choiceField(msg('Outcome'), OUTCOMES),
    /** All that was handed over. */
    lines: z
      .array(lineInput.extend({ qty: quantityField(msg('Quantity'), 0) }))
      .max(LIMITS.orderLines, TOO_MANY_LINES)
      .optional(),
  }),
  async run(context, input): Promise<Seeing<Assignment>> {
    const stop = await ownStop(context);
    refuseLate(context, stop);
    const order = await context.need('orders', stop.orderId);
    const { outcome, reason } = stop;
    if (order.assignmentId !== stop.id || order.status !== (outcome === 'pending' ? 'assigned' : outcome))
      throw brokenRule('stop_withdrawn', msg('This order has since been assigned again, handed over or cancelled.'));
    if ((input.saw?.outcome ?? outcome) !== outcome)
      throw conflict('order_changed', msg('Somebody marked this stop first.'), 'assignments', stop);
    refuseIfChanged(input.saw, order, 'assignments', stop);
    if (input.lines && input.outcome !== 'delivered')
      throw brokenRule('bad_value', msg('Only a delivery has quantities.'), 'lines');
    if ((stop.corrections?.length ?? 0) >= MOST_CORRECTIONS && context.role !== 'owner')
      throw new Refusal(403, 'too_late', msg('This stop has been corrected too often. Ask the owner.'));

    const keepsLines = input.outcome === 'delivered' && !input.lines;
    const goods = keepsLines ? {} : await asHandedOver(context, order.ordered ?? order.lines, input.lines);
    const was = { memberId: context.memberId, at: context.madeAt, outcome, reason, lines: totalGoods(order.lines) };
    context.update('assignments', stop, { corrections: [...(stop.corrections ?? []), was] });
    const { saw } = await setOutcome(context, stop, order, input, { rev: order.rev + 1, ...goods });
    const isUndoneByOwner = input.outcome === 'pending' && context.role === 'owner';
    if (isUndoneByOwner && !mayDeliver(await context.need('members', stop.memberId))) await reopen(context, order.id);
    return { saw: { outcome, ...saw }, ...(await context.need('assignments', stop.id)) };
  },
  pin: pinSeen,
});

/** Applies a delivery that was refused, as its driver saw it. That overrides an edit, reassignment or cancellation. */
export async function deliverAsSeen(
  context: Context,
  stopId: string,
  { saw, lines }: { saw?: SeenOrder; lines?: Goods[] },
  madeAt: Instant,
): Promise<Assignment> {
  const stop = await context.need('assignments', stopId);
  const order = await context.need('orders', stop.orderId);
  if (order.status === 'delivered') throw wrongStatus(order);
  const customerId = saw?.customerId ?? order.customerId;
  if (order.received && customerId !== order.customerId)
    throw brokenRule('already_paid', msg('Another customer has since paid for this order.'));
  if (order.assignmentId !== stop.id) await withdrawStop(context, order, msg('Delivered by another driver'));
  const ordered = saw ? [] : order.lines;
  for (const { priceId, qty } of saw?.lines ?? []) ordered.push(lineAt(await context.need('prices', priceId), qty));
  await changeOrder(context, order, {
    customerId,
    status: 'delivered',
    assignmentId: stop.id,
    rev: order.rev + 1,
    // A cancelled order has been refunded, so it is owed again.
    ...(order.status === 'cancelled' && { paid: false, payMethod: null }),
    ...(await asHandedOver(context, ordered, lines)),
  });
  const closed = { withdrawn: false, reason: null, closedAt: madeAt, reportedAt: context.now };
  return context.update('assignments', stop, { outcome: 'delivered', ...closed });
}
