import type { z } from 'zod';
import type { Table } from './tables';
import type { Rule } from './write';
import { addAccountItem, deleteAccountItem, openAccount } from './writes/accountItems';
import { setBankDetails } from './writes/bankDetails';
import { addBatch, deleteBatch, editBatch } from './writes/batches';
import { closeBill, reopenBill } from './writes/bills';
import { addCollection, deleteCollection, editCollection, swapCollections } from './writes/collections';
import { addCustomer, deleteCustomer, editCustomer } from './writes/customers';
import { assignOrder, assignOrders } from './writes/deliveries';
import { addDispatch, deleteDispatch, editDispatch } from './writes/dispatches';
import { addIncome, deleteIncome, editIncome, takeBackPayment, takePayment } from './writes/income';
import { setMeasuring } from './writes/measuring';
import { addPerLitre, payBill, undoItemGroup } from './writes/itemGroups';
import { disputeDelivery, disputeEntry, ruleOnDispute } from './writes/disputes';
import { addOrder, editOrder } from './writes/orders';
import { closeStop, correctStop } from './writes/outcomes';
import { addPrice, addProduct, deleteProduct, editProduct } from './writes/products';
import { addRateCard } from './writes/rateCards';
import { repriceCollections } from './writes/repricing';
import { addCounterSale, cancelOrder, recordSale } from './writes/sales';
import { addStandingOrders } from './writes/standingOrders';
import { adjustStock } from './writes/stock';
import { addSupplier, deleteSupplier, editSupplier } from './writes/suppliers';
import { changeRole, removeMember } from './writes/team';

export interface WriteRoute<R extends Rule = Rule> {
  method: 'POST' | 'PATCH' | 'DELETE';
  path: string;
  rule: R;
}

function route<R extends Rule>(method: WriteRoute['method'], path: string, rule: R): WriteRoute<R> {
  return { method, path, rule };
}

/** Every write of business data. Phones store these names in their queues, so a name never changes. */
export const writeRoutes = {
  addSupplier: route('POST', '/suppliers', addSupplier),
  editSupplier: route('PATCH', '/suppliers/:id', editSupplier),
  deleteSupplier: route('DELETE', '/suppliers/:id', deleteSupplier),
  addRateCard: route('POST', '/rate-cards', addRateCard),
  addCollection: route('POST', '/collections', addCollection),
  editCollection: route('PATCH', '/collections/:id', editCollection),
  deleteCollection: route('DELETE', '/collections/:id', deleteCollection),
  swapCollections: route('POST', '/collections/:id/swap', swapCollections),
  setMeasuring: route('POST', '/measuring', setMeasuring),
  repriceCollections: route('POST', '/collections/reprice', repriceCollections),
  addAccountItem: route('POST', '/account-items', addAccountItem),
  deleteAccountItem: route('DELETE', '/account-items/:id', deleteAccountItem),
  addPerLitre: route('POST', '/account-item-groups', addPerLitre),
  undoItemGroup: route('DELETE', '/account-item-groups/:id', undoItemGroup),
  openAccount: route('POST', '/accounts/open', openAccount),
  setBankDetails: route('POST', '/bank-details', setBankDetails),
  closeBill: route('POST', '/bills', closeBill),
  reopenBill: route('DELETE', '/bills/:id', reopenBill),
  payBill: route('POST', '/bills/:id/pay', payBill),
  addCustomer: route('POST', '/customers', addCustomer),
  editCustomer: route('PATCH', '/customers/:id', editCustomer),
  deleteCustomer: route('DELETE', '/customers/:id', deleteCustomer),
  addProduct: route('POST', '/products', addProduct),
  editProduct: route('PATCH', '/products/:id', editProduct),
  deleteProduct: route('DELETE', '/products/:id', deleteProduct),
  addPrice: route('POST', '/prices', addPrice),
  adjustStock: route('POST', '/stock/adjust', adjustStock),
  addBatch: route('POST', '/batches', addBatch),
  editBatch: route('PATCH', '/batches/:id', editBatch),
  deleteBatch: route('DELETE', '/batches/:id', deleteBatch),
  addOrder: route('POST', '/orders', addOrder),
  editOrder: route('PATCH', '/orders/:id', editOrder),
  addStandingOrders: route('POST', '/orders/standing', addStandingOrders),
  assignOrder: route('POST', '/orders/:id/assign', assignOrder),
  assignOrders: route('POST', '/orders/assign', assignOrders),
  addCounterSale: route('POST', '/orders/counter', addCounterSale),
  recordSale: route('POST', '/orders/:id/sale', recordSale),
  cancelOrder: route('POST', '/orders/:id/cancel', cancelOrder),
  closeStop: route('POST', '/assignments/:id/outcome', closeStop),
  correctStop: route('POST', '/assignments/:id/correct', correctStop),
  addDispatch: route('POST', '/dispatches', addDispatch),
  editDispatch: route('PATCH', '/dispatches/:id', editDispatch),
  deleteDispatch: route('DELETE', '/dispatches/:id', deleteDispatch),
  takePayment: route('POST', '/customers/:id/payments', takePayment),
  takeBackPayment: route('POST', '/income/:id/take-back', takeBackPayment),
  addIncome: route('POST', '/income', addIncome),
  editIncome: route('PATCH', '/income/:id', editIncome),
  deleteIncome: route('DELETE', '/income/:id', deleteIncome),
  changeRole: route('POST', '/members/:id/role', changeRole),
  removeMember: route('POST', '/members/:id/remove', removeMember),
  disputeEntry: route('POST', '/disputes', disputeEntry),
  disputeDelivery: route('POST', '/assignments/:id/dispute', disputeDelivery),
  ruleOnDispute: route('POST', '/disputes/:id/ruling', ruleOnDispute),
};

export type Mutation = keyof typeof writeRoutes;
export type BodyOf<M extends Mutation> = z.input<(typeof writeRoutes)[M]['rule']['input']>;
export type ResultOf<M extends Mutation> = (typeof writeRoutes)[M]['rule'] extends {
  run(...input: never[]): Promise<infer Result>;
}
  ? Result
  : never;

/** Where each table's list is. One record is at `<path>/:id`. */
export const listPaths: Record<Table, string> = {
  members: '/members',
  suppliers: '/suppliers',
  rateCards: '/rate-cards',
  collections: '/collections',
  collectionChanges: '/collection-changes',
  measuring: '/measuring',
  accounts: '/accounts',
  accountItems: '/account-items',
  bankDetails: '/bank-details',
  bills: '/bills',
  latestBill: '/latest-bill',
  billLines: '/bill-lines',
  billedDays: '/billed-days',
  customers: '/customers',
  products: '/products',
  prices: '/prices',
  orders: '/orders',
  assignments: '/assignments',
  dispatches: '/dispatches',
  batches: '/batches',
  movements: '/stock/movements',
  income: '/income',
  alerts: '/alerts',
  disputes: '/disputes',
};
