import { farmerIdOf, findSuppliers, supplierCalled, type Supplier } from '@dairy/domain';
import { useCallback, useMemo, useState } from 'react';

export interface FarmerSearch {
  field: { value: string; onChange(query: string): void };
  isSearching: boolean;
  /** Whether a supplier's entries are among those asked for. */
  finds(supplierId: string): boolean;
}

/** A whole number means that farmer alone. Both kinds of a farmer's milk are found. */
function idsFound(suppliers: Supplier[], query: string): Set<string> {
  const called = supplierCalled(suppliers, query);
  const farmers = new Set((called ? [called] : findSuppliers(suppliers, query)).map(farmerIdOf));
  return new Set(suppliers.filter((supplier) => farmers.has(farmerIdOf(supplier))).map(({ id }) => id));
}

/** Narrows a list of entries by farmer. */
export function useFarmerSearch(suppliers: ReadonlyMap<string, Supplier>): FarmerSearch {
  const [query, setQuery] = useState('');
  const found = useMemo(() => (query.trim() ? idsFound([...suppliers.values()], query) : null), [suppliers, query]);
  const finds = useCallback((supplierId: string) => !found || found.has(supplierId), [found]);
  return { field: { value: query, onChange: setQuery }, isSearching: !!found, finds };
}
