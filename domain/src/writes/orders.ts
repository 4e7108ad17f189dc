import { z } from 'zod';
import { OWNER } from '../access';
import type { Day } from '../dates';
import { dayField, idField, ifRev, LIMITS, ownId } from '../fields';
import { isOnSale, sumOf } from '../figures';
import { msg, phrase } from '../language/translate';
import { lineAt, priceFor, type OrderLine } from '../lines';
import { toFixed } from '../numbers';
import { brokenRule } from '../refusal';
import type { Order } from '../tables';
import { defineRule, targetAt, type Context } from '../write';
import { changeOrder } from './changeOrder';
import { customerField, HIGHEST_SUM, lineInput, TOO_MANY_LINES } from './salesFields';
import { needProduct, refusePartOfPiece, seenUnit } from './stock';

export const linesInput = z
  .array(lineInput.extend({ priceId: idField(msg('Name a price.')).nullish(), unit: seenUnit }), {
    error: msg('Add at least one product.'),
  })
  .min(1, msg('Add at least one product.'))
  .max(LIMITS.orderLines, TOO_MANY_LINES);

const details = z.object({ customerId: customerField, date: dayField, lines: linesInput });

/** An order with its lines as a request names them, prices and units included, for `pinLines`. */
export type Placed = Order & { asked: z.input<typeof linesInput> };
export const pinLines = ({ asked }: Placed): { lines: Placed['asked'] } => ({ lines: asked });

export function priced(lines: OrderLine[]): Pick<Order, 'lines' | 'total'> {
  const total = sumOf(lines, 'amount');
  if (total > HIGHEST_SUM) throw brokenRule('too_large', msg('An order can come to at most ₹10 crore.'), 'lines');
  return { lines, total };
}

/** The lines that an edited order had `before` may have inactive products, as may all of them if `evenInactive`. */
async function priceLines(
  context: Context,
  wanted: z.output<typeof linesInput>,
  date: Day,
  { before, evenInactive }: { before?: Order; evenInactive?: boolean },
): Promise<Pick<Placed, 'lines' | 'total' | 'asked'>> {
  const lines: OrderLine[] = [];
  const asked: Placed['asked'] = [];
  for (const [index, line] of wanted.entries()) {
    const { productId, qty, priceId } = line;
    const field = `lines.${index}.productId`;
    const product = await needProduct(context, line, field);
    const { name, unit } = product;
    const kept = before?.lines.find((other) => other.productId === productId);
    if (!kept && !evenInactive && !isOnSale(product))
      throw brokenRule('inactive_product', phrase('{{name}} is not active.', { name }), field);
    if (qty !== kept?.qty) refusePartOfPiece(product, qty, `lines.${index}.qty`);
    const price = priceId
      ? await context.need('prices', priceId, `lines.${index}.priceId`)
      : priceFor(productId, date, await context.read.find('prices', { productId }), before);
    if (!price) throw brokenRule('no_price', msg('Set a price first'), field);
    if (price.productId !== productId || price.effectiveFrom > date) {
      const said = phrase('This price is not for {{name}} on {{date, day}}.', { name, date });
      throw brokenRule('wrong_price', said, `lines.${index}.priceId`);
    }
    if (!product.unitFixed) context.update('products', product, { unitFixed: true });
    lines.push(lineAt(price, qty));
    asked.push({ productId, qty: toFixed(qty, 2), priceId: price.id, unit });
  }
  return { asked, ...priced(lines) };
}

/** A standing order's products were chosen when the round was planned, so one that is inactive by now stays on it. */
export async function placeOrder(
  context: Context,
  {
    id,
    customerId,
    date,
    lines: wanted,
  }: Pick<Order, 'id' | 'customerId' | 'date'> & { lines: z.output<typeof linesInput> },
  isStanding = false,
): Promise<Placed> {
  if (customerId) await context.need('customers', customerId, 'customerId');
  const { asked, lines, total } = await priceLines(context, wanted, date, { evenInactive: isStanding });
  const order = context.insert('orders', {
    id,
    customerId,
    date,
    lines,
    total,
    status: 'open',
    paid: false,
    payMethod: null,
    assignmentId: null,
    createdAt: context.madeAt,
    received: 0,
    ordered: null,
    formerIds: null,
    rev: 1,
  });
  return { asked, ...order };
}

export const addOrder = defineRule({
  roles: OWNER,
  table: 'orders',
  creates: true,
  input: details.extend({ id: ownId }),
  run: (context, input): Promise<Placed> => placeOrder(context, input),
  pin: pinLines,
});

export function isLocked({ paid, status }: Order): boolean {
  return paid || status === 'delivered' || status === 'cancelled';
}

export const editOrder = defineRule({
  roles: OWNER,
  table: 'orders',
  input: details.partial().extend({ ifRev }),
  async run(context, { ifRev: rev, ...changes }): Promise<Placed> {
    const before = await targetAt(context, 'orders', rev);
    if (isLocked(before)) throw brokenRule('locked', msg('A paid, delivered or cancelled order cannot be changed.'));
    if (changes.customerId) await context.need('customers', changes.customerId, 'customerId');
    const { date = before.date, lines = before.lines.map(({ productId, qty }) => ({ productId, qty })) } = changes;
    if (date !== before.date && before.status === 'assigned' && before.assignmentId) {
      context.update('assignments', await context.need('assignments', before.assignmentId), { date });
    }
    const { asked, ...goods } = await priceLines(context, lines, date, { before });
    return {
      asked,
      ...(await changeOrder(context, before, { customerId: changes.customerId, date, rev: before.rev + 1, ...goods })),
    };
  },
  pin: pinLines,
});
