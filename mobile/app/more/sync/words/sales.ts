import { msg, showDay, showMoney, showOrders, showQuantity, t, type Order } from '@dairy/domain';
import { ORDER_STATUS_NAMES, PAY_METHOD_NAMES } from '@/app/sales/names';
import type { Names } from '@/src/hooks/queuedWrites';
import { productAmount, type AreaRows, type AreaWrites, type Facts } from './kinds';

export const salesWrites = {
  addCustomer: { title: msg('New customer'), fix: 'CustomerForm' },
  editCustomer: { title: msg('Customer changed'), fix: 'CustomerForm' },
  deleteCustomer: { title: msg('Customer deleted') },
  addProduct: { title: msg('New product'), fix: 'ProductForm' },
  editProduct: { title: msg('Product changed'), fix: 'ProductForm' },
  deleteProduct: { title: msg('Product deleted') },
  addPrice: { title: msg('New price'), fix: 'PriceForm' },
  adjustStock: { title: msg('Stock adjusted'), fix: 'StockForm' },
  addBatch: { title: msg('New batch'), fix: 'BatchForm' },
  editBatch: { title: msg('Batch edited'), fix: 'BatchForm' },
  deleteBatch: { title: msg('Batch deleted') },
  addOrder: { title: msg('New order'), fix: 'OrderForm' },
  editOrder: { title: msg('Order edited'), fix: 'OrderForm' },
  addStandingOrders: {
    title: msg('Standing orders'),
    fix: 'StandingOrders',
    facts: ({ date, orders }: { date: string; orders: number }) => [showDay(date), showOrders(orders)],
  },
  assignOrder: { title: msg('Delivery assigned') },
  assignOrders: {
    title: msg('Stops moved'),
    facts: ({ memberId, orderIds }: { memberId: string; orderIds: number }, names) => [
      names.get('members', memberId)?.name,
      showOrders(orderIds),
    ],
  },
  addCounterSale: { title: msg('Counter sale'), fix: 'CounterSale' },
  recordSale: { title: msg('Sale recorded'), fix: 'SaleForm' },
  cancelOrder: { title: msg('Order cancelled') },
  closeStop: { title: msg('Stop closed') },
  correctStop: { title: msg('Stop corrected') },
  addDispatch: { title: msg('New dispatch'), fix: 'DispatchForm' },
  editDispatch: { title: msg('Dispatch edited'), fix: 'DispatchForm' },
  deleteDispatch: { title: msg('Dispatch deleted') },
  takePayment: { title: msg('Payment taken'), fix: 'PaymentForm' },
  takeBackPayment: { title: msg('Payment taken back') },
  addIncome: { title: msg('Other income'), fix: 'IncomeForm' },
  editIncome: { title: msg('Income edited'), fix: 'IncomeForm' },
  deleteIncome: { title: msg('Income deleted') },
} satisfies AreaWrites;

export const STATUS_NAMES = { ...ORDER_STATUS_NAMES, pending: msg('Pending') };

export function orderFacts(order: Pick<Order, 'customerId' | 'date' | 'lines' | 'total'>, names: Names): Facts {
  return [
    order.customerId && names.get('customers', order.customerId)?.name,
    showDay(order.date),
    order.lines.map((line) => productAmount(names, line)),
    showMoney(order.total),
  ];
}

export const salesRows: AreaRows = {
  customers: {
    icon: 'account-outline',
    facts: ({ name, phone, address, standingOrder }, names) => [
      name,
      phone,
      address,
      standingOrder.map((line) => productAmount(names, line)),
    ],
  },
  products: {
    icon: 'package-variant',
    facts: ({ name, lowStockThreshold, unit, active }) => [
      name,
      t('low at {{quantity}}', { quantity: showQuantity(lowStockThreshold, unit) }),
      !active && t('Inactive'),
    ],
  },
  prices: {
    icon: 'tag-outline',
    facts: ({ productId, price, effectiveFrom }, names) => [
      names.get('products', productId)?.name,
      t('{{price}} from {{date, day}}', { price: showMoney(price), date: effectiveFrom }),
    ],
  },
  movements: {
    icon: 'package-variant',
    facts: ({ productId, change, reason }, names) => [productAmount(names, { productId, qty: change }), reason],
  },
  batches: {
    icon: 'factory',
    facts: ({ date, productId, qtyProduced, milkLitresUsed, note }, names) => [
      showDay(date),
      t('{{made}} from {{litres}}', {
        made: productAmount(names, { productId, qty: qtyProduced }),
        litres: showQuantity(milkLitresUsed),
      }),
      note,
    ],
  },
  orders: {
    icon: 'cart-outline',
    facts: (order, names) => [
      ...orderFacts(order, names),
      [t(STATUS_NAMES[order.status]), order.payMethod && t(PAY_METHOD_NAMES[order.payMethod])],
    ],
  },
  assignments: {
    icon: 'truck-outline',
    facts({ orderId, outcome, memberId, reason }, names) {
      const order = names.get('orders', orderId);
      return [
        ...(order ? orderFacts(order, names) : []),
        outcome === 'pending' ? names.get('members', memberId)?.name : t(STATUS_NAMES[outcome]),
        reason,
      ];
    },
  },
  dispatches: {
    icon: 'tanker-truck',
    facts: ({ customerId, date, litres, amount }, names) => [
      names.get('customers', customerId)?.name,
      showDay(date),
      showQuantity(litres),
      showMoney(amount),
    ],
  },
  income: {
    icon: 'wallet-outline',
    facts: ({ customerId, date, amount, note }, names) => [
      customerId && names.get('customers', customerId)?.name,
      showDay(date),
      showMoney(amount),
      note,
    ],
  },
};
