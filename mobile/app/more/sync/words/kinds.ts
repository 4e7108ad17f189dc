import { showMoney, showQuantity, showSupplier, t, toWhole, type Mutation, type Row, type Table } from '@dairy/domain';
import type { ScreenName } from '@/app/params';
import type { IconName } from '@/components';
import type { Names } from '@/src/hooks/queuedWrites';

type Fact = string | null | undefined | false;

/** A record or a write in words. An inner list belongs together, as an entry's readings do. */
export type Facts = (Fact | Fact[])[];

export interface WriteWords {
  /** A `msg` text. */
  title: string;
  /** The form that "Fix" opens. It gets the refused write's id as `fixId`. */
  fix?: ScreenName;
  /** For a write whose result is no row. `values` is its request with its result on top, whose lists are counted. */
  facts?(values: never, names: Names): Facts;
}

export type AreaWrites = { [M in Mutation]?: WriteWords };
export type AreaRows = { [T in Table]?: { icon: IconName; facts(row: Row<T>, names: Names): Facts } };

/** An amount as a request has it, such as `'420.50'`. */
export function showRupees(amount: string): string {
  return showMoney(toWhole(amount, 2));
}

export function supplierName(names: Names, id: string): Fact {
  const supplier = names.get('suppliers', id);
  return supplier && showSupplier(supplier);
}

export function productAmount(names: Names, { productId, qty }: { productId: string; qty: number }): string {
  const product = names.get('products', productId);
  return `${product?.name ?? t('Product')} ${showQuantity(qty, product?.unit)}`;
}
