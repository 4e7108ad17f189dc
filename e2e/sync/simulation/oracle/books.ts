// The business's own sums, worked out afresh from the rows of the database.
import { sumOf, type Row, type Table } from '@dairy/domain';
import sumBy from 'lodash/sumBy';
import assert from 'node:assert/strict';
import { fieldsOf, type Run } from './witness';

export type Books = { [T in Table]: Row<T>[] };

export function checkStock({ products, movements, batches, orders }: Books) {
  const delivered = orders.flatMap(({ status, lines }) => (status === 'delivered' ? lines : []));
  for (const { id, name, onHand } of products) {
    const its = <Part extends { productId: string }>(parts: Part[]) => parts.filter((part) => part.productId === id);
    const adjustments = its(movements).filter(({ kind }) => kind === 'adjustment');
    const counted = sumOf(adjustments, 'change') + sumOf(its(batches), 'qtyProduced') - sumOf(its(delivered), 'qty');
    assert.equal(onHand, sumOf(its(movements), 'change'), `The stock of ${name} is not the sum of its movements`);
    assert.equal(onHand, counted, `The stock of ${name} is not what was made less what was handed over`);
    assert(onHand >= 0, `The stock of ${name} is below zero`);
  }
}

export function checkCustomers({ customers, orders, dispatches, income }: Books) {
  const sold = orders.filter(
    ({ status, payMethod }) => status === 'delivered' || (payMethod && status !== 'failed' && status !== 'cancelled'),
  );
  for (const { id, balance, openingBalance } of customers) {
    const theirs = <Part extends { customerId: string | null }>(parts: Part[]) =>
      parts.filter(({ customerId }) => customerId === id);
    const charged = openingBalance + sumOf(theirs(sold), 'total') + sumOf(theirs(dispatches), 'amount');
    assert.equal(balance, charged - sumOf(theirs(income), 'amount'), `Customer ${id}'s balance does not add up`);
  }
}

const SIGNS = { opening: 1, bonus: 1, repayment: 1, deduction: -1, advance: -1, payment: -1 };

type NextLine = Record<'supplierId' | 'milk' | 'corrections', string>;

/** Money passes between linked records, so all that have ever been `linked` count as one farmer. */
export function checkFarmers(books: Books, linked: ReadonlySet<string>, nextBill: NextLine[]) {
  const { suppliers, accounts, accountItems, bills, billLines, collections } = books;
  const farmerOf = (supplierId: string) => (linked.has(supplierId) ? 'linked' : supplierId);
  const counted = accountItems.filter(
    ({ kind, billId, takenBackOn }) => !takenBackOn && (billId || (kind !== 'bonus' && kind !== 'deduction')),
  );
  const billable = collections.filter(({ date }) => date >= (bills[0]?.start ?? ''));
  for (const farmer of new Set(suppliers.map(({ id }) => farmerOf(id)))) {
    const sum = <Part extends { supplierId: string }>(parts: Part[], of: (part: Part) => number) =>
      sumBy(parts, (part) => (farmerOf(part.supplierId) === farmer ? of(part) : 0));
    const billed = sum(billLines, ({ milk, corrections }) => milk + corrections);
    const toBill = sum(nextBill, ({ milk, corrections }) => Math.round((Number(milk) + Number(corrections)) * 100));
    const brought = sum(billable, ({ amount }) => amount);
    assert.equal(billed + toBill, brought, `Milk of farmer ${farmer} is billed twice or never`);
    assert.equal(
      sum(accounts, ({ due, advances }) => due - sumOf(advances, 'amount')),
      billed + sum(counted, ({ kind, amount }) => SIGNS[kind] * amount),
      `Farmer ${farmer}'s balance does not add up`,
    );
  }
}

/** Of two cards, prices or settings that start together, the one that the server first took later holds. */
export function checkRanks(runs: Run[]) {
  const ranked = new Map<string, { now: number; rank: number; start: string }>();
  for (const { now, edits } of runs) {
    for (const { table, after } of edits.filter((edit) => 'rank' in edit.after)) {
      const start = [table, after.productId, after.effectiveFrom].join(' ');
      ranked.set(after.id, { now: ranked.get(after.id)?.now ?? now, rank: after.rank, start });
    }
  }
  for (const [id, { now, rank, start }] of ranked)
    for (const other of ranked.values())
      assert(other.start !== start || other.now <= now || other.rank > rank, `${id} outranks a newer one of ${start}`);
}

/** Only reopening touches a closed bill, and that removes it. */
export function checkBillsStand({ mutation, claim, edits }: Run) {
  for (const edit of edits.filter(({ table, before }) => before && /^bill/.test(table)))
    assert(mutation === 'reopenBill' && fieldsOf(edit).includes('deleted'), `${claim} changed a closed bill`);
}
