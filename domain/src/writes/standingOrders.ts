import { z } from 'zod';
import { OWNER } from '../access';
import type { Day } from '../dates';
import { dayField } from '../fields';
import { ENGLISH, inLanguage, t } from '../language/translate';
import { notFound } from '../refusal';
import { ALREADY_ORDERED, planRound, skipTest, standingId, type Round } from '../round';
import { defineRule, derivedId, type Context } from '../write';
import { mayDeliver, putOnRoute } from './deliveries';
import { linesInput, placeOrder } from './orders';
import { customerField, driverField, MOST_ORDERS, TOO_MANY_ORDERS } from './salesFields';

const wantedOrder = z.object({ customerId: customerField, lines: linesInput, driverId: driverField.nullish() });

export interface StandingOrdersMade {
  orders: (z.input<typeof wantedOrder> & { id: string })[];
  skipped: { customerId: string; reason: string }[];
  leftOut: StandingOrdersMade['skipped'];
}

/** Undefined if the day still has its standing order. */
async function freeId({ read }: Context, customerId: string, date: Day): Promise<string | undefined> {
  for (let moved = 0; ; moved++) {
    const id = standingId(customerId, date, moved);
    const taken = await read.get('orders', id);
    if (!taken) return id;
    if (taken.date === date && taken.customerId === customerId) return undefined;
  }
}

const inWords = (list: Round['skipped']): StandingOrdersMade['skipped'] =>
  inLanguage(ENGLISH, () => list.map(({ customerId, why }) => ({ customerId, reason: t(why) })));

export const addStandingOrders = defineRule({
  roles: OWNER,
  input: z.object({
    date: dayField,
    /** Without this, every customer's standing order as it is now. */
    orders: z.array(wantedOrder).max(MOST_ORDERS, TOO_MANY_ORDERS).optional(),
    /** `orders` is a phone's plan, so whoever has since gone away or been given an order is still skipped. */
    planned: z.boolean().optional(),
  }),
  async run(context, { date, orders: wanted, planned }): Promise<StandingOrdersMade> {
    const { read } = context;
    const orders = await read.between('orders', { from: date, to: date });
    const round = wanted
      ? { orders: wanted, skipped: [] as Round['skipped'], leftOut: [] }
      : planRound(date, {
          orders,
          customers: await read.find('customers', {}),
          products: await read.find('products', {}),
          prices: await read.find('prices', {}),
          members: await read.find('members', {}),
        });
    const whySkipped = skipTest(date, orders);
    const made = new Map<string, StandingOrdersMade['orders'][number]>();
    for (const { customerId, lines, driverId } of round.orders) {
      const customer = await read.get('customers', customerId);
      if (!customer) throw notFound('customers', 'orders');
      const reason = planned ? whySkipped(customer) : undefined;
      const id = !reason && !made.has(customerId) && (await freeId(context, customerId, date));
      if (!id) {
        round.skipped.push({ customerId, why: { text: reason ?? ALREADY_ORDERED } });
        continue;
      }
      const { asked, ...order } = await placeOrder(context, { id, customerId, date, lines }, true);
      if (driverId && mayDeliver(await context.need('members', driverId, 'orders')))
        await putOnRoute(context, order, derivedId(id, driverId), driverId);
      made.set(customerId, { id, customerId, lines: asked, driverId });
    }
    return { orders: [...made.values()], skipped: inWords(round.skipped), leftOut: inWords(round.leftOut) };
  },
  pin: ({ orders }, body) => ({
    planned: body.planned ?? !body.orders,
    orders: orders.map(({ customerId, lines, driverId }) => ({ customerId, lines, driverId })),
  }),
});
