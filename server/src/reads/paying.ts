import {
  balancesOf,
  billView,
  dayField,
  digestOfLines,
  notFound,
  OWNER,
  previewBill,
  rowSchemas,
  sumOf,
  tables,
  type Row,
} from '@dairy/domain';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { memberGuard } from '../accounts/guards';
import { describe } from '../http/openapi';
import { idParams, present } from '../http/records';
import type { App, Services } from '../services';
import { liveRows, readerOf, type Scope } from '../storage/records';
import { rangeQuery, refuseBackwards } from './reportRoutes';

const rupees = tables.accounts.due.api;
const bill = billView.api as z.ZodType as z.ZodObject;

const accountsReply = z.object({
  suppliers: z.array(z.object({ supplierId: z.string(), due: rupees, advanceLeft: rupees })),
  totals: z.object({ due: rupees, advanceLeft: rupees }),
});
const paymentsReply = z.object({ paid: rupees });

async function linesOf(scope: Scope, billId: string): Promise<Row<'billLines'>[]> {
  return sortBy(await readerOf(scope).find('billLines', { billId }), 'id');
}

export function addPayingRoutes(app: App, services: Services): void {
  const { database, now } = services;
  const onRequest = memberGuard(services, OWNER);

  app.get(
    '/bills/preview',
    {
      onRequest,
      schema: {
        ...describe('The next bill, as it would be if closed now', bill.extend({ digest: z.string() })),
        querystring: z.object({ from: dayField.optional(), to: dayField }),
      },
    },
    ({ caller: { businessId }, query }) =>
      database.read(async (tx) => {
        const plan = await previewBill(readerOf({ tx, businessId }), query, now());
        return { digest: digestOfLines(plan.lines), ...(billView.show!(plan) as object) };
      }),
  );

  app.get(
    '/bills/:id',
    {
      onRequest,
      schema: { ...describe('A closed bill, with its lines', rowSchemas.bills.extend(bill.shape)), params: idParams },
    },
    ({ caller, params: { id } }) =>
      database.read(async (tx) => {
        const scope = { tx, businessId: caller.businessId };
        const row = await readerOf(scope).get('bills', id);
        if (!row || row.deleted) throw notFound('bills');
        const view = billView.show!({ ...row, lines: await linesOf(scope, id) }) as object;
        return { ...present(caller, 'bills', row), ...view };
      }),
  );

  app.get(
    '/reports/accounts',
    { onRequest, schema: describe('What is due to each farmer, and what is left of their advances', accountsReply) },
    ({ caller: { businessId } }) =>
      database.read(async (tx) => {
        const read = readerOf({ tx, businessId });
        const suppliers = sortBy(
          balancesOf(await read.find('accounts', {}), await read.find('suppliers', {})),
          'supplierId',
        );
        const owed = suppliers.filter(({ due }) => due > 0);
        const totals = { due: sumOf(owed, 'due'), advanceLeft: sumOf(suppliers, 'advanceLeft') };
        return accountsReply.encode({ suppliers, totals });
      }),
  );

  app.get(
    '/reports/payments',
    {
      onRequest,
      schema: { ...describe('What was paid to suppliers, and not taken back', paymentsReply), querystring: rangeQuery },
    },
    ({ caller: { businessId }, query }) =>
      database.read(async (tx) => {
        refuseBackwards(query);
        const sums = liveRows({ tx, businessId }, 'accountItems')
          .select(sql<number>`coalesce(sum(amount), 0)`.as('paid'))
          .where('kind', '=', 'payment')
          .where('takenBackOn', 'is', null)
          .where('date', '>=', query.from)
          .where('date', '<=', query.to);
        return paymentsReply.encode(await sums.executeTakeFirstOrThrow());
      }),
  );
}
