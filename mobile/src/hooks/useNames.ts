import { showQuantity, t, type Goods, type Product } from '@dairy/domain';
import { useMemo } from 'react';
import { useLocal, useRowsById } from './useRecords';

export interface Names {
  /** Null is a sale at the counter. */
  customer(id: string | null | undefined): string;
  member(id: string): string;
  product(id: string): string;
  /** In the product's own unit. */
  quantity(line: Goods): string;
  /** `Milk 2 L, Curd 0.5 kg` */
  lines(lines: readonly Goods[]): string;
}

function goodsNames(productOf: (id: string) => Product | undefined): Pick<Names, 'product' | 'quantity' | 'lines'> {
  const product: Names['product'] = (id) => productOf(id)?.name ?? t('Product');
  const quantity: Names['quantity'] = ({ productId, qty }) => showQuantity(qty, productOf(productId)?.unit);
  const lines: Names['lines'] = (all) => all.map((line) => `${product(line.productId)} ${quantity(line)}`).join(', ');
  return { product, quantity, lines };
}

/** For a row that must not be drawn again whenever stock moves. */
export function useShownLines(lines: readonly Goods[]): string {
  return useLocal(({ records }) => goodsNames((id) => records.get('products', id)).lines(lines));
}

/** Words for the ids in a record. An older record from the server can name one that the phone has not pulled yet. */
export function useNames(): Names {
  const customers = useRowsById('customers');
  const members = useRowsById('members');
  const products = useRowsById('products');
  return useMemo(
    (): Names => ({
      customer: (id) => (id === null ? t('Counter sale') : (customers.get(id ?? '')?.name ?? t('Customer'))),
      member: (id) => members.get(id)?.name ?? t('Team member'),
      ...goodsNames((id) => products.get(id)),
    }),
    [customers, members, products],
  );
}
