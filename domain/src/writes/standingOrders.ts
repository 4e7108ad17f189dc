import { z } from 'zod';
import { OWNER } from '../access';
import type { Day } from '../dates';
import { dayField } from '../fields';
import { ENGLISH, inLanguage, t } from '../language/translate';
import { notFound } from '../refusal';
import { ALREADY_ORDERED, planRound, skipTest, type Round } from '../round';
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

/** Every phone derives the same id. One whose order has moved to another day is passed over. */
async function freeId({ read }: Context, customerId: string, date: Day): Promise<string> {
  let id = derivedId(customerId, date);
  while (await read.get('orders', id)) id = derivedId(id, 'again');
  return id;
}

const inWords = (list: Round['skipped']): StandingOrdersMade['skipped'] =>
  inLanguage(ENGLISH, () => list.map(({ customerId, why }) => ({ customerId, reason: t(why) })));

export const addStandingOrders = defineRule({
  roles: OWNER,
  input: z.object({
    date: dayField,
    /** The round as a phone planned it. Without this, every customer's standing order as it is now. */
    orders: z.array(wantedOrder).max(MOST_ORDERS, TOO_MANY_ORDERS).optional(),
  }),
  async run(context, { date, orders: wanted }): Promise<StandingOrdersMade> {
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
      const reason = made.has(customerId) ? ALREADY_ORDERED : whySkipped(customer);
      if (reason) {
        round.skipped.push({ customerId, why: { text: reason } });
        continue;
      }
      const id = await freeId(context, customerId, date);
      const { asked, ...order } = await placeOrder(context, { id, customerId, date, lines }, true);
      if (driverId && mayDeliver(await context.need('members', driverId, 'orders')))
        await putOnRoute(context, order, derivedId(id, driverId), driverId);
      made.set(customerId, { id, customerId, lines: asked, driverId });
    }
    return { orders: [...made.values()], skipped: inWords(round.skipped), leftOut: inWords(round.leftOut) };
  },
  pin: ({ orders }) => ({ orders: orders.map(({ customerId, lines, driverId }) => ({ customerId, lines, driverId })) }),
});
