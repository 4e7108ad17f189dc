import { fromApi } from '@dairy/domain';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { screens } from '@/app/screens';
import { Account, today } from '../../e2e/support/api';
import { eventually, phoneOf } from './support/app';
import { SERVER } from './support/network';

/** A dairy with one record of each kind, and what each screen needs to show it. */
async function busyDairy() {
  const owner = await Account.owner(SERVER);
  const [operator, delivery] = [await owner.staff('operator', 'Meena'), await owner.staff('delivery', 'Suresh')];
  const date = today();
  const card = await owner.rateCard();
  const supplier = await owner.supplier('लक्ष्मी त्रिपाठी');
  const entry = await owner.entry(supplier);
  const { id: productId } = await owner.create('/products', { name: 'Milk', unit: 'litre', lowStockThreshold: '5' });
  await owner.create('/prices', { productId, price: '60', effectiveFrom: date });
  await owner.create('/batches', { date, milkLitresUsed: '4', productId, qtyProduced: '4' });
  const lines = [{ productId, qty: '2' }];
  const { id: customerId } = await owner.create('/customers', { name: 'Gita', address: 'Fort', standingOrder: lines });
  const { id: orderId } = await owner.create('/orders', { customerId, date, lines });
  await owner.create(`/orders/${orderId}/assign`, { memberId: delivery.memberId });
  await owner.create('/income', { date, amount: '100' });
  const [stop] = await owner.list('/assignments');
  const seen = {
    stop: fromApi('assignments', stop),
    order: fromApi('orders', await owner.call('GET', `/orders/${orderId}`)),
  };
  const bill = await owner.create('/bills', { from: date, to: date, net: '420' });
  const params = {
    ClosedBill: { billId: bill.id },
    FarmerAccount: { supplierId: supplier.id },
    BankForm: { supplierId: supplier.id },
    EntryDetail: { entryId: entry.id },
    RateCardDetail: { cardId: card.id },
    Statement: { supplierId: supplier.id, range: { from: date, to: date } },
    OrderDetail: { orderId },
    SaleForm: { targetId: orderId },
    ProductDetail: { productId },
    CustomerDetail: { customerId },
    CustomerAccount: { customerId },
    PaymentForm: { targetId: customerId },
    FailedStopForm: seen,
    HandedOverForm: seen,
  };
  return { accounts: { owner, operator, delivery }, params };
}

/** What a screen must show of that dairy. */
const SHOWN = {
  'लक्ष्मी त्रिपाठी': ['SupplierList', 'EntryDetail', 'Statement', 'ClosedBill', 'FarmerAccount', 'BankForm'],
  Gita: [
    'CustomerList',
    'CustomerDetail',
    'CustomerAccount',
    'PaymentForm',
    'OrderDetail',
    'SaleForm',
    'Deliveries',
    'FailedStopForm',
    'HandedOverForm',
  ],
  Milk: ['StockHome', 'ProductDetail', 'Prices', 'Production'],
  '₹40.00': ['MilkRates', 'RateCardDetail'],
  '₹100.00': ['Finance'],
  Suresh: ['Team'],
};

const everyone = ['Settings', 'EditMyName', 'ChangePassword', 'ServerAddress', 'Sync', 'LeftBehind'];
const reachable = {
  owner: Object.keys(screens),
  operator: ['EntryForm', 'EntryDetail', 'SupplierList', 'SupplierForm', 'MilkRates', 'RateCardDetail', ...everyone],
  delivery: ['FailedStopForm', 'HandedOverForm', ...everyone],
};

test.each(Object.keys(reachable))('every screen of the %s shows its records, and Back leaves it', async (role) => {
  const { accounts, params } = await busyDairy();
  await phoneOf(accounts[role]);
  const [home] = screen.UNSAFE_root.findAll(({ type, props }) => type === screens[props.route?.name]);
  const { navigation } = home.props;

  for (const name of reachable[role]) {
    await act(async () => navigation.push(name, params[name]));
    // Its own part of the tree, so that the screen beneath cannot answer for it.
    const page = within(screen.UNSAFE_getAllByType(screens[name]).at(-1));
    const text = Object.keys(SHOWN).find((each) => SHOWN[each].includes(name)) ?? '';
    const has = (words) => page.queryAllByText(words, { exact: false }).length > 0;
    await eventually(() => expect([name, has(text), has('No longer here')]).toEqual([name, true, false]));
    await act(async () => fireEvent.press(page.getByLabelText('Back')));
    expect([name, navigation.getState().routes.length]).toEqual([name, 1]);
  }
});
