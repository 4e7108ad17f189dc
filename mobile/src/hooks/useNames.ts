import { showQuantity, t, type Goods } from '@dairy/domain';
import { useMemo } from 'react';
import { useRowsById } from './useRecords';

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

/** Words for the ids in a record. An older record from the server can name one that the phone has not pulled yet. */
export function useNames(): Names {
  const customers = useRowsById('customers');
  const members = useRowsById('members');
  const products = useRowsById('products');
  return useMemo(() => {
    const names: Names = {
      customer: (id) => (id === null ? t('Counter sale') : (customers.get(id ?? '')?.name ?? t('Customer'))),
      member: (id) => members.get(id)?.name ?? t('Team member'),
      product: (id) => products.get(id)?.name ?? t('Product'),
      quantity: ({ productId, qty }) => showQuantity(qty, products.get(productId)?.unit),
      lines: (lines) => lines.map((line) => `${names.product(line.productId)} ${names.quantity(line)}`).join(', '),
    };
    return names;
  }, [customers, members, products]);
}
