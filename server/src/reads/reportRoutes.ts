import {
  brokenRule,
  buildReport,
  COUNTER_STAFF,
  dayField,
  dayFigures,
  dayOf,
  debtors,
  FIRST_DAY,
  LAST_DAY,
  MILK_TYPES,
  milkFlow,
  msg,
  OWNER,
  summaryOf,
  tables,
  talliesReply,
  type DayRange,
} from '@dairy/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { memberGuard } from '../accounts/guards';
import { describe, recordReply } from '../http/openapi';
import { present } from '../http/records';
import type { App, Services } from '../services';
import { latestPoint, markOf, readCursor } from '../storage/history';
import { liveRows, readerOf } from '../storage/records';
import { tallyRange } from './tallies';

export function refuseBackwards({ from, to }: Partial<DayRange>): void {
  if (from && to && from > to) throw brokenRule('bad_range', msg('The range must not end before it starts.'), 'to');
}

export const rangeQuery = z.object({ from: dayField.default(FIRST_DAY), to: dayField.default(LAST_DAY) });

/** Encoding a reply turns its whole units into decimal strings. */
const rupees = tables.collections.amount.api;
const litres = tables.collections.litres.api;
const percent = tables.collections.fatPct.api;

const sums = { litres, amount: rupees };
const readings = { fatPct: percent, snfPct: percent.nullable(), clr: percent.nullable() };
const summary = { entries: z.int(), ...sums, ...readings, rate: rupees };
const supplier = { supplierId: z.string(), number: z.int(), name: z.string(), village: z.string().nullable() };

const reportReply = z.object({
  suppliers: z.array(z.object({ ...supplier, ...summary })),
  days: z.array(z.object({ date: z.string(), ...sums })),
  milkTypes: z.array(z.object({ milkType: z.enum(MILK_TYPES), ...summary })),
  totals: z.object(summary),
});
const flow = { collected: litres, used: litres, dispatched: litres, left: litres };
const milkReply = z.object({
  days: z.array(z.object({ date: z.string(), ...flow, fatBought: percent.nullable(), fatFound: percent.nullable() })),
});
const financeReply = z.object({
  income: rupees,
  outstanding: z.array(z.object({ customerId: z.string(), amount: rupees })),
});
const figuresReply = z.object({
  litres,
  sales: rupees,
  activeItems: z.int(),
  utilisation: percent.nullable(),
});
const dashboardReply = figuresReply.extend({
  date: z.string(),
  lowStock: z.array(recordReply('products').extend({ productId: z.string() })),
  mark: z.string(),
});

export function addReportRoutes(app: App, services: Services): void {
  const { database, now } = services;
  const counterStaff = memberGuard(services, COUNTER_STAFF);
  const ownerOnly = memberGuard(services, OWNER);

  app.get(
    '/reports/collections',
    {
      onRequest: counterStaff,
      schema: { ...describe('Milk by supplier and by day', reportReply), querystring: rangeQuery },
    },
    ({ caller: { businessId }, query }) =>
      database.scan(async (tx) => {
        refuseBackwards(query);
        const suppliers = await readerOf({ tx, businessId }).find('suppliers', {});
        const report = buildReport(await tallyRange({ tx, businessId }, query), suppliers);
        const lines = report.suppliers.map((line) => Object.assign(summaryOf(line), line));
        return reportReply.encode({ ...report, suppliers: lines });
      }),
  );

  app.get(
    '/reports/tallies',
    {
      onRequest: counterStaff,
      schema: { ...describe('The sums behind the report', talliesReply), querystring: rangeQuery },
    },
    ({ caller: { businessId }, query }) => {
      refuseBackwards(query);
      return database.scan((tx) => tallyRange({ tx, businessId }, query));
    },
  );

  app.get(
    '/reports/milk',
    { onRequest: ownerOnly, schema: { ...describe('Where each day’s milk went', milkReply), querystring: rangeQuery } },
    ({ caller: { businessId }, query }) =>
      database.scan(async (tx) => {
        refuseBackwards(query);
        const read = readerOf({ tx, businessId });
        const { byDay } = await tallyRange({ tx, businessId }, query);
        const days = milkFlow(byDay, await read.between('batches', query), await read.between('dispatches', query));
        return milkReply.encode({ days });
      }),
  );

  app.get(
    '/finance',
    { onRequest: ownerOnly, schema: { ...describe('Income, and who owes', financeReply), querystring: rangeQuery } },
    ({ caller: { businessId }, query }) =>
      database.read(async (tx) => {
        refuseBackwards(query);
        const { income } = await liveRows({ tx, businessId }, 'income')
          .select(sql<number>`coalesce(sum(amount), 0)`.as('income'))
          .where('date', '>=', query.from)
          .where('date', '<=', query.to)
          .executeTakeFirstOrThrow();
        const read = readerOf({ tx, businessId });
        const owing = debtors(await read.find('customers', {}), await read.find('orders', { status: 'failed' }));
        const outstanding = owing.map(({ id, owed }) => ({ customerId: id, amount: owed }));
        return financeReply.encode({ income, outstanding });
      }),
  );

  app.get(
    '/dashboard',
    {
      onRequest: ownerOnly,
      schema: {
        summary: 'Today’s figures, or 204 if nothing has changed since a mark or cursor',
        replies: { 200: dashboardReply, 204: undefined },
        querystring: z.object({ since: z.string().max(200).optional() }),
      },
    },
    async ({ caller, query }, reply) => {
      const dashboard = await database.read(async (tx) => {
        const scope = { tx, businessId: caller.businessId };
        const mark = markOf(await latestPoint(scope));
        const since = readCursor(query.since ?? '');
        if (since && markOf(since) === mark) return undefined;
        const [read, date] = [readerOf(scope), dayOf(now())];
        const today = { from: date, to: date };
        const { lowStock, ...figures } = dayFigures({
          collections: await read.between('collections', today),
          orders: await read.between('orders', today),
          dispatches: await read.between('dispatches', today),
          batches: await read.between('batches', today),
          products: await read.find('products', {}),
        });
        const low = lowStock.map((product) => ({ ...present(caller, 'products', product), productId: product.id }));
        return { date, ...figuresReply.encode(figures), lowStock: low, mark };
      });
      return reply.code(dashboard ? 200 : 204).send(dashboard);
    },
  );
}
