import { z } from 'zod';
import { OWNER } from '../access';
import { showDay, type Day } from '../dates';
import { dayField, idField, ifRev, LIMITS, ownId } from '../fields';
import { isOnSale } from '../figures';
import { msg } from '../language/translate';
import { amountFor, toFixed, type Paise } from '../numbers';
import { brokenRule, Refusal } from '../refusal';
import { inEffect } from '../schedule';
import type { Order } from '../tables';
import { defineRule, derivedId, revise, targetAt, type Context } from '../write';
import { lineInput, TOO_MANY_LINES } from './customers';

const linesInput = z
  .array(lineInput.extend({ priceId: idField(msg('Name a price.')).nullish() }), {
    error: msg('Add at least one product.'),
  })
  .min(1, msg('Add at least one product.'))
  .max(LIMITS.orderLines, TOO_MANY_LINES);

const details = z.object({ customerId: idField(msg('Choose a customer.')), date: dayField, lines: linesInput });

type AskedLines = z.output<typeof linesInput>;
type Priced = Pick<Order, 'lines' | 'total'>;

/** ₹10 crore. */
const HIGHEST_TOTAL: Paise = 10_000_000_000;

/** The lines that an edited order had `before` may have inactive products, and keep their prices unless it moves. */
async function priceLines(context: Context, asked: AskedLines, date: Day, before?: Order): Promise<Priced> {
  const lines: Order['lines'] = [];
  for (const [index, { productId, qty, priceId }] of asked.entries()) {
    const field = `lines.${index}.productId`;
    const product = await context.need('products', productId, field);
    const kept = before?.lines.find((line) => line.productId === productId);
    if (!kept && !isOnSale(product)) throw brokenRule('inactive_product', `${product.name} is not active.`, field);
    const namedId = priceId ?? (date === before?.date ? kept?.priceId : undefined);
    const price = namedId
      ? await context.need('prices', namedId, `lines.${index}.priceId`)
      : inEffect(await context.read.find('prices', { productId }), date);
    if (!price) throw brokenRule('no_price', msg('Set a price first'), field);
    if (price.productId !== productId || price.effectiveFrom > date) {
      throw brokenRule(
        'wrong_price',
        `This price is not for ${product.name} on ${showDay(date)}.`,
        `lines.${index}.priceId`,
      );
    }
    lines.push({ productId, qty, priceId: price.id, unitPrice: price.price, amount: amountFor(qty, price.price) });
  }
  const total = lines.reduce((sum, { amount }) => sum + amount, 0);
  if (total > HIGHEST_TOTAL) throw brokenRule('too_large', msg('An order can come to at most ₹10 crore.'), 'lines');
  return { lines, total };
}

async function placeOrder(
  context: Context,
  id: string,
  { customerId, date, lines }: z.output<typeof details>,
): Promise<Order> {
  await context.need('customers', customerId, 'customerId');
  const priced = await priceLines(context, lines, date);
  const fresh = {
    status: 'open',
    paid: false,
    payMethod: null,
    assignmentId: null,
    createdAt: context.madeAt,
    rev: 1,
  } as const;
  return context.insert('orders', { id, customerId, date, ...priced, ...fresh });
}

function pinnedLines({ lines }: Order): z.input<typeof linesInput> {
  return lines.map(({ productId, qty, priceId }) => ({ productId, qty: toFixed(qty, 2), priceId }));
}

export const addOrder = defineRule({
  roles: OWNER,
  table: 'orders',
  creates: true,
  input: details.extend({ id: ownId }),
  run: (context, input): Promise<Order> => placeOrder(context, input.id, input),
  pin: (order) => ({ lines: pinnedLines(order) }),
});

export function isLocked({ paid, status }: Order): boolean {
  return paid || status === 'delivered' || status === 'cancelled';
}

export const editOrder = defineRule({
  roles: OWNER,
  table: 'orders',
  input: details.partial().extend({ ifRev }),
  async run(context, { ifRev: rev, ...changes }): Promise<Order> {
    const order = await targetAt(context, 'orders', rev);
    if (isLocked(order)) throw brokenRule('locked', msg('A paid, delivered or cancelled order cannot be changed.'));
    if (changes.customerId) await context.need('customers', changes.customerId, 'customerId');
    const { date = order.date, lines = order.lines.map(({ productId, qty }) => ({ productId, qty })) } = changes;
    if (date !== order.date && order.status === 'assigned' && order.assignmentId) {
      context.update('assignments', await context.need('assignments', order.assignmentId), { date });
    }
    return revise(context, 'orders', order, {
      ...changes,
      ...(await priceLines(context, lines, date, order)),
    });
  },
  pin: (order) => ({ lines: pinnedLines(order) }),
});

const standingInput = z.object({
  date: dayField,
  /** Without this, every customer's standing order as the server has it. */
  orders: z
    .array(details.omit({ date: true }))
    .max(10_000, msg('One day can have at most 10,000 standing orders.'))
    .optional(),
});

export interface StandingOrdersMade {
  orders: (NonNullable<z.input<typeof standingInput>['orders']>[number] & { id: string })[];
  skipped: { customerId: string; reason: string }[];
}

export const addStandingOrders = defineRule({
  roles: OWNER,
  input: standingInput,
  async run(context, { date, orders }): Promise<StandingOrdersMade> {
    const wanted =
      orders ??
      (await context.read.find('customers', { archived: false }))
        .filter(({ standingOrder }) => standingOrder.length > 0)
        .map(({ id, standingOrder }) => ({ customerId: id, lines: standingOrder }));
    const made: StandingOrdersMade = { orders: [], skipped: [] };
    const seen = new Set<string>();
    for (const { customerId, lines } of wanted) {
      // Every phone derives the same id, which keeps it to once for a customer and date.
      const id = derivedId(customerId, date);
      try {
        if (seen.has(id) || (await context.read.get('orders', id)))
          throw brokenRule('already_made', msg('Already created for this day'));
        seen.add(id);
        made.orders.push({
          id,
          customerId,
          lines: pinnedLines(await placeOrder(context, id, { customerId, date, lines })),
        });
      } catch (error) {
        // An order that the phone showed as made must not vanish quietly, unless another phone made it too.
        const mustTell = orders && context.stage === 'server';
        if (!(error instanceof Refusal) || (mustTell && error.refused.error.code !== 'already_made')) throw error;
        made.skipped.push({ customerId, reason: error.message });
      }
    }
    return made;
  },
  pin: ({ orders }) => ({ orders: orders.map(({ customerId, lines }) => ({ customerId, lines })) }),
});
