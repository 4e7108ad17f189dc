// The oracle knows nothing of bills' arithmetic. It keeps its own list of what happened, in paise, and asks only that
// the server's balances account for all of it.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { addCard, daysAgo, entryFor } from './support/dairy';
import { cleanUpAll } from './support/databases';
import { payDay } from './support/paying';
import { startServer, TODAY } from './support/server';

afterAll(cleanUpAll);

const FIRST_BILLED = 12;
const paise = (rupees) => Math.round(Number(rupees) * 100);
const rupees = (whole) => (whole / 100).toFixed(2);
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
const EFFECT = { bonus: 1, repayment: 1, deduction: -1, advance: -1, payment: -1 };

/** Each step takes four free numbers, and may be refused. Only what the server accepts is noted. */
function stepsFor({ owner, records, linked, entries, items, bills }) {
  const dairy = payDay(owner);
  const pick = (list, n) => list[n % list.length];
  const attempt = async (...call) => {
    const { status, body } = await owner.send(...call);
    expect(status).toBeLessThan(500);
    return status < 300 && body;
  };
  const place = (who, day) => ({ supplierId: pick(records, who), date: daysAgo(day % 15) });
  const change = async (method, n, body) => {
    const id = pick([...entries.keys()], n);
    const entry = id && (await attempt(method, `/collections/${id}`, body));
    if (entry) entries.set(id, entry);
  };
  const enter = async (who, day, litres, shift) => {
    const values = { ...place(who, day), litres: rupees(10 + litres), shift: pick(['morning', 'evening'], shift) };
    const entry = await attempt('POST', '/collections', entryFor('', { ...values, rateOverride: null }));
    if (entry) entries.set(entry.id, entry);
  };
  const note = async (who, day, amount, n) => {
    const kind = pick(Object.keys(EFFECT), n);
    const instalment = kind === 'advance' && n % 2 ? '30' : undefined;
    const body = { id: randomUUID(), ...place(who, day), kind, amount: rupees(1 + amount * 7), instalment };
    if (await attempt('POST', '/account-items', body)) items.set(body.id, body);
  };
  const close = async (days) => {
    const last = bills.at(-1)?.day ?? FIRST_BILLED + 1;
    const day = Math.max(1, last - 1 - (days % 4));
    if (day === last) return;
    const { id } = await dairy.close(day, FIRST_BILLED);
    bills.push({ id, day, closed: await owner.get(`/bills/${id}`) });
  };
  return [
    ...[enter, enter, enter, note, note, note, close, close],
    (n, litres) => change('PATCH', n, { litres: rupees(10 + litres) }),
    (n, who, day) => change('PATCH', n, place(who, day)),
    (n) => change('DELETE', n),
    async (n) => {
      await addCard(owner, String(30 + (n % 20)));
      const live = [...entries.values()].filter(({ deleted }) => !deleted);
      const priced = live.map((entry) => Math.floor((paise(entry.litres) * (32 + (n % 20)) * 100 + 50) / 100));
      const difference = rupees(sum(priced) - sum(live.map(({ amount }) => paise(amount))));
      await owner.ok('POST', '/collections/reprice', {
        from: daysAgo(20),
        to: TODAY,
        entries: live.length,
        difference,
      });
      live.forEach((entry, index) => (entry.amount = rupees(priced[index])));
    },
    async (n) => {
      await owner.ok('PATCH', `/suppliers/${records[1]}`, { paidWith: n % 2 ? records[0] : null });
      linked.ever ||= n % 2 === 1;
    },
    async (n) => {
      const id = pick([...items.keys()], n);
      if (id && (await attempt('DELETE', `/account-items/${id}`))) items.delete(id);
    },
    async () => bills.length && (await attempt('DELETE', `/bills/${bills.at(-1).id}`)) && bills.pop(),
    async (n) => {
      if (!bills.length) return;
      const step = pick([100, 1000, 5000], n);
      const { suppliers } = await owner.get('/reports/accounts');
      const sums = suppliers.map(({ supplierId, due }) => [supplierId, Math.floor(paise(due) / step) * step]);
      const paid = sums.filter(([, amount]) => amount > 0);
      const total = rupees(sum(paid.map(([, amount]) => amount)));
      const { id } = (await dairy.pay(bills.at(-1), total, { roundTo: step / 100 })).body;
      const made = await owner.list('/account-items', { groupId: id });
      for (const [supplierId, amount] of paid) {
        const payment = made.find((each) => each.supplierId === supplierId);
        items.set(payment.id, { supplierId, kind: 'payment', amount: rupees(amount) });
      }
    },
  ];
}

it('accounts for every paisa, and changes no closed bill, after any mix of writes', { timeout: 120_000 }, async () => {
  const { guest } = await startServer();
  const free = fc.noBias(fc.nat(3000));
  let corrected = 0;
  const property = fc.asyncProperty(
    fc.array(fc.tuple(free, free, free, free, free), { minLength: 20, maxLength: 60, size: 'max' }),
    async (script) => {
      const owner = await guest.startBusiness();
      const dairy = payDay(owner);
      await addCard(owner);
      const records = [await dairy.farmer(), await dairy.farmer(), await dairy.farmer()];
      const world = { owner, records, linked: { ever: false }, entries: new Map(), items: new Map(), bills: [] };
      const steps = stepsFor(world);
      for (const [which, ...numbers] of script) await steps[which % steps.length](...numbers);

      const last = await dairy.close(0, FIRST_BILLED);
      for (const { id, closed } of world.bills) expect(await owner.get(`/bills/${id}`)).toEqual(closed);
      const { suppliers } = await owner.get('/reports/accounts');
      const lines = [...world.bills.flatMap(({ closed }) => closed.lines), ...last.lines];
      const [first, second, third] = records;
      for (const farmer of world.linked.ever ? [[first, second], [third]] : [[first], [second], [third]]) {
        const theirs = (rows) => [...rows].filter(({ supplierId }) => farmer.includes(supplierId));
        const billable = theirs(world.entries.values()).filter(({ date }) => date >= daysAgo(FIRST_BILLED));
        const milk = sum(billable.map(({ amount }) => paise(amount)));
        const items = sum(theirs(world.items.values()).map(({ kind, amount }) => EFFECT[kind] * paise(amount)));
        expect(sum(theirs(lines).map((line) => paise(line.milk) + paise(line.corrections)))).toBe(milk);
        expect(sum(theirs(suppliers).map(({ due, advanceLeft }) => paise(due) - paise(advanceLeft)))).toBe(
          milk + items,
        );
        expect(sum(theirs(suppliers).map(({ due }) => paise(due)))).toBe(
          sum(theirs(last.lines).map(({ net }) => paise(net))),
        );
      }
      if (lines.some(({ corrections }) => paise(corrections))) corrected++;
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: Number(process.env.RUNS ?? 40) });
  expect(corrected).toBeGreaterThan(10);
});
