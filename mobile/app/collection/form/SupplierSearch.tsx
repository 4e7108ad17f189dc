import { findSuppliers, t, typedNumber, type Supplier } from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SupplierRow } from '@/app/more/suppliers/SupplierRow';
import { Blank, RowList, SearchField, Sheet, Tag } from '@/components';
import { space } from '@/constants/tokens';
import { useCounter, useFormView } from '@/src/hooks/useCounter';
import type { AddSupplier } from '@/src/hooks/useNewSupplier';
import { useRestoreSupplier } from '@/src/hooks/useRestoreSupplier';

export function startFrom(query: string): Partial<Supplier> {
  const number = typedNumber(query);
  return number === undefined ? { name: query.trim() } : { number };
}

/** An archived supplier is offered too, so that nobody adds them again. */
export function Match({ supplier, onChoose }: { supplier: Supplier; onChoose: () => void }): ReactNode {
  const restoreSupplier = useRestoreSupplier();
  if (!supplier.archived) return <SupplierRow supplier={supplier} onPress={onChoose} />;
  async function restore(): Promise<void> {
    if (await restoreSupplier(supplier)) onChoose();
  }
  return <SupplierRow supplier={supplier} tags={<Tag label={t('archived: tap to restore')} />} onPress={restore} />;
}

interface SupplierSearchProps {
  first: string;
  onAdd: AddSupplier;
  onClose: () => void;
}

export function SupplierSearch({ first, onAdd, onClose }: SupplierSearchProps): ReactNode {
  const { form } = useCounter();
  const [query, setQuery] = useState(first);
  const name = query.trim();
  const { suppliers, active } = useFormView(({ suppliers, active }) => ({ suppliers, active }));
  const found = sortBy(findSuppliers(name ? suppliers : active, query), 'archived');

  function pick(supplier: Supplier): void {
    onClose();
    form.choose(supplier);
  }

  function add(): void {
    onClose();
    onAdd(startFrom(query));
  }

  const [only, another] = found.filter(({ archived }) => !archived);
  return (
    <Sheet open scroll={false} title={t('Find by name')} onClose={onClose}>
      <View style={{ paddingHorizontal: space.page, paddingBottom: space.xs }}>
        <SearchField autoFocus value={query} onChange={setQuery} onSubmit={() => only && !another && pick(only)} />
      </View>
      <RowList
        data={found}
        keyOf={({ id }) => id}
        renderRow={(supplier) => <Match supplier={supplier} onChoose={() => pick(supplier)} />}
        empty={
          <Blank
            icon="magnify"
            title={name ? t('Nobody matches') : t('No suppliers yet')}
            action={{ label: name ? t('Add “{{name}}”', { name }) : t('Add supplier'), onPress: add }}
          />
        }
      />
    </Sheet>
  );
}
