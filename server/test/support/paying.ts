import { randomUUID } from 'node:crypto';
import { daysAgo, entryFor } from './dairy';
import { TODAY } from './server';

/** An owner's pay-day calls. Days are given as how many days ago they were. */
export function payDay(owner) {
  const preview = (to, from = 30) => owner.get('/bills/preview', { from: daysAgo(from), to: daysAgo(to) });
  return {
    preview,
    farmer: async (values = {}) => (await owner.create('/suppliers', { name: 'Ram', milkType: 'cow', ...values })).id,
    /** At ₹42 a litre. */
    milk: (supplierId, day, litres = '10', values = {}) =>
      owner.create('/collections', entryFor(supplierId, { date: daysAgo(day), litres, ...values })),
    item: (supplierId, kind, amount, day = 0, values = {}) =>
      owner.create('/account-items', { supplierId, kind, amount, date: daysAgo(day), ...values }),
    tryItem: (supplierId, kind, amount, values = {}) =>
      owner.send('POST', '/account-items', { id: randomUUID(), supplierId, kind, amount, date: TODAY, ...values }),
    async close(day, firstDay = 30) {
      const { from, to, totals, digest } = await preview(day, firstDay);
      return owner.create('/bills', { from, to, net: totals.net, digest });
    },
    pay: (bill, total, values = {}) =>
      owner.send('POST', `/bills/${bill.id}/pay`, { id: randomUUID(), date: TODAY, method: 'cash', total, ...values }),
    async balance(supplierId) {
      const { suppliers } = await owner.get('/reports/accounts');
      const { due, advanceLeft } = suppliers.find((each) => each.supplierId === supplierId) ?? {};
      return [due, advanceLeft];
    },
  };
}
