// A slot holds one entry, so a farmer with two herds has two supplier records. The second names the first in `paidWith`.
import { folded, search } from './search';
import type { Supplier } from './tables';

type Linked = Pick<Supplier, 'id' | 'paidWith'>;

/** The id of the farmer's first record, under which they are paid. */
export function farmerIdOf({ id, paidWith }: Linked): string {
  return paidWith ?? id;
}

/** The same farmer's records, other than this one. */
export function otherRecords<Item extends Linked>(suppliers: readonly Item[], supplier: Linked): Item[] {
  return suppliers.filter((other) => other.id !== supplier.id && farmerIdOf(other) === farmerIdOf(supplier));
}

/** Equal for two records with one name and village, however they were typed. */
export function personKey({ name, village }: { name: string; village?: string | null }): string {
  return [name, village ?? ''].map((text) => folded(text).trim().replace(/\s+/g, ' ')).join('\n');
}

/** Best match first, then by number. Archived suppliers are the caller's to leave out. */
export function findSuppliers<Item extends Pick<Supplier, 'number' | 'name' | 'village'>>(
  suppliers: readonly Item[],
  query: string,
): Item[] {
  const inOrder = [...suppliers].sort((a, b) => a.number - b.number);
  return search(inOrder, query, ({ number, name, village }) => ({ number, name, more: village }));
}
