import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Day, DayRange } from './dates';
import { isSold, sumOf, type Goods } from './figures';
import { t } from './language/translate';
import { showQuantity, type Paise } from './numbers';
import type { Customer, Dispatch, IncomeEntry, Order } from './tables';

/** One thing on a customer's account. */
export type AccountLine = { id: string; customerId: string | null; date: Day; sold: Paise; paid: Paise } & (
  { order: Order } | { dispatch: Dispatch } | { payment: IncomeEntry }
);

export interface SalesRecords {
  orders: readonly Order[];
  dispatches: readonly Dispatch[];
  income: readonly IncomeEntry[];
}

export interface CustomerStatement {
  customer: Customer;
  broughtForward: Paise;
  lines: AccountLine[];
  sold: Paise;
  paid: Paise;
  /** At the end of the range. */
  balance: Paise;
}

function accountLines({ orders, dispatches, income }: SalesRecords): AccountLine[] {
  const about = ({
    id,
    customerId,
    date,
  }: Order | Dispatch | IncomeEntry): Pick<AccountLine, 'id' | 'customerId' | 'date'> => ({ id, customerId, date });
  return [
    ...orders.filter(isSold).map((order) => ({ order, sold: order.total, paid: 0, ...about(order) })),
    ...dispatches.map((dispatch) => ({ dispatch, sold: dispatch.amount, paid: 0, ...about(dispatch) })),
    // A refund follows the payment that it takes back.
    ...sortBy(income, ({ amount }) => amount < 0).map((payment) => ({
      payment,
      sold: 0,
      paid: payment.amount,
      ...about(payment),
    })),
  ];
}

/** Works back from each balance, so `records` must have everything from the range's start on, later days too. */
export function customerStatements(
  customers: readonly Customer[],
  range: DayRange,
  records: SalesRecords,
): CustomerStatement[] {
  const byCustomer = groupBy(
    sortBy(
      accountLines(records).filter(({ date }) => date >= range.from),
      'date',
    ),
    'customerId',
  );
  return customers.map((customer) => {
    const since = byCustomer[customer.id] ?? [];
    const broughtForward = customer.balance - sumOf(since, 'sold') + sumOf(since, 'paid');
    const lines = since.filter(({ date }) => date <= range.to);
    const [sold, paid] = [sumOf(lines, 'sold'), sumOf(lines, 'paid')];
    return { customer, broughtForward, lines, sold, paid, balance: broughtForward + sold - paid };
  });
}

/** Goes with the balance's size, without its sign. */
export function balanceLabel(balance: Paise): string {
  return balance < 0 ? t('Paid ahead') : t('Owes');
}

export function describeAccountLine(line: AccountLine, showGoods: (lines: readonly Goods[]) => string): string {
  if ('order' in line) return showGoods(line.order.lines);
  if ('dispatch' in line) return `${t('Milk dispatched')} · ${showQuantity(line.dispatch.litres)}`;
  if (line.paid < 0) return t('Refund');
  return `${t('Payment')} · ${line.payment.payMethod === 'upi' ? t('UPI') : t('Cash')}`;
}
