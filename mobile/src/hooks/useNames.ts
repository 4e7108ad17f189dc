import { showQuantity, type Quantity } from '@dairy/domain';
import { useMemo } from 'react';
import { useRowsById } from './useRecords';

type Line = { productId: string; qty: Quantity };

export interface Names {
  customer(id: string | undefined): string;
  member(id: string): string;
  product(id: string): string;
  /** In the product's own unit. */
  quantity(line: Line): string;
  /** `Milk 2 L, Curd 0.5 kg` */
  lines(lines: readonly Line[]): string;
}

/** Words for the ids in a record. An older record from the server can name one that the phone has not pulled yet. */
export function useNames(): Names {
  const customers = useRowsById('customers');
  const members = useRowsById('members');
  const products = useRowsById('products');
  return useMemo(() => {
    const names: Names = {
      customer: (id = '') => customers.get(id)?.name ?? 'Customer',
      member: (id) => members.get(id)?.name ?? 'Team member',
      product: (id) => products.get(id)?.name ?? 'Product',
      quantity: ({ productId, qty }) => showQuantity(qty, products.get(productId)?.unit),
      lines: (lines) => lines.map((line) => `${names.product(line.productId)} ${names.quantity(line)}`).join(', '),
    };
    return names;
  }, [customers, members, products]);
}
