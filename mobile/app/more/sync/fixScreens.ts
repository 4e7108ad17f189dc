import type { Mutation } from '@dairy/domain';
import type { ScreenName } from '@/app/params';

/** The form that "Fix" opens for each kind of refused write. It gets the write's id as `fixId`. */
export const fixScreens: Partial<Record<Mutation, ScreenName>> = {
  addCollection: 'EntryForm',
  editCollection: 'EntryForm',

  addSupplier: 'SupplierForm',
  editSupplier: 'SupplierForm',

  addRateCard: 'RateCardForm',
  repriceCollections: 'Reprice',

  addCustomer: 'CustomerForm',
  editCustomer: 'CustomerForm',
  addProduct: 'ProductForm',
  editProduct: 'ProductForm',
  addPrice: 'PriceForm',
  adjustStock: 'StockForm',
  addBatch: 'BatchForm',
  editBatch: 'BatchForm',
  addOrder: 'OrderForm',
  editOrder: 'OrderForm',
  addStandingOrders: 'StandingOrders',
  recordSale: 'SaleForm',
  addIncome: 'IncomeForm',
  editIncome: 'IncomeForm',
};
