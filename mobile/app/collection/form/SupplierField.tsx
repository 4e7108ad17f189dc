import { findSuppliers, MILK_TYPE_NAMES, showSupplier, typedNumber, type Supplier } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SupplierRow } from '@/app/more/suppliers/SupplierRow';
import { Blank, Button, Column, Icon, Inline, RowList, SearchField, Sheet, Touch, Txt } from '@/components';
import { space } from '@/constants/tokens';
import { activeOf } from '@/src/counter/review';
import type { CounterForm } from '@/src/hooks/useCounter';
import type { AddSupplier } from '@/src/hooks/useNewSupplier';
import { EntryInput, type Wiring } from './Inputs';

interface SupplierFieldProps {
  wiring: Wiring;
  form: CounterForm;
  onAdd: AddSupplier;
}

const MOST_SUGGESTED = 4;

function startFrom(query: string): Partial<Supplier> {
  const number = typedNumber(query);
  return number === undefined ? { name: query.trim() } : { number };
}

/** The number pad comes first. Beside it stands who that is, which also opens the search by name. */
export function SupplierField({ wiring, form, onAdd }: SupplierFieldProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [searching, setSearching] = useState(false);
  const { supplier } = form.review;
  const text = form.typed.supplier.trim();
  const isName = !supplier && text !== '' && typedNumber(text) === undefined;
  const matches = isName ? findSuppliers(activeOf(form.suppliers), text) : [];
  const problem = !supplier && form.errors.supplier;

  return (
    <Column gap={space.xs}>
      <Inline gap={space.md}>
        <View style={{ width: 105 * Math.min(fontScale, 1.4) }}>
          <EntryInput
            hideLabel
            label="Supplier"
            placeholder="Supplier"
            aria-invalid={!!problem}
            name="supplier"
            wiring={wiring}
            kind="integer"
          />
        </View>
        <Touch
          aria-label={supplier ? `${showSupplier(supplier)}. Find another` : 'Find by name'}
          onPress={() => setSearching(true)}
          style={{ flex: 1, minHeight: 52 }}
        >
          {supplier ? (
            <View testID="chosen-supplier" aria-live="polite">
              <Txt size={supplier.name.length > 20 ? 16 : 20} semibold numberOfLines={2}>
                {supplier.name}
              </Txt>
              <Txt size={14} muted numberOfLines={1}>
                {[
                  `No. ${supplier.number}`,
                  supplier.village,
                  MILK_TYPE_NAMES[form.review.body.milkType ?? supplier.milkType],
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Txt>
            </View>
          ) : (
            <Inline>
              <Icon name="magnify" size={22} />
              <Txt semibold>Find by name</Txt>
            </Inline>
          )}
        </Touch>
      </Inline>
      {!!problem && (
        <Txt size={14} danger role="alert" aria-live="polite">
          {problem}
        </Txt>
      )}
      {matches.slice(0, MOST_SUGGESTED).map((match) => (
        <SupplierRow key={match.id} supplier={match} onPress={() => form.choose(match)} />
      ))}
      {matches.length > MOST_SUGGESTED && (
        <Button variant="link" label={`Show all ${matches.length}`} onPress={() => setSearching(true)} />
      )}
      {matches.length === 0 && (isName || !!problem || form.suppliers.length === 0) && (
        <Button variant="link" icon="plus" label="Add supplier" onPress={() => onAdd(startFrom(text))} />
      )}
      {searching && (
        <SupplierSearch form={form} first={isName ? text : ''} onAdd={onAdd} onClose={() => setSearching(false)} />
      )}
    </Column>
  );
}

function SupplierSearch({
  form,
  first,
  onAdd,
  onClose,
}: Omit<SupplierFieldProps, 'wiring'> & { first: string; onClose: () => void }): ReactNode {
  const [query, setQuery] = useState(first);
  const found = findSuppliers(activeOf(form.suppliers), query);

  function pick(supplier: Supplier): void {
    onClose();
    form.choose(supplier);
  }

  function add(): void {
    onClose();
    onAdd(startFrom(query));
  }

  return (
    <Sheet open scroll={false} title="Find by name" onClose={onClose}>
      <View style={{ paddingHorizontal: space.page, paddingBottom: space.xs }}>
        <SearchField
          autoFocus
          value={query}
          onChange={setQuery}
          onSubmit={() => found.length === 1 && pick(found[0]!)}
        />
      </View>
      <RowList
        data={found}
        keyOf={({ id }) => id}
        renderRow={(supplier) => <SupplierRow supplier={supplier} onPress={() => pick(supplier)} />}
        empty={
          <Blank
            icon="magnify"
            title={query.trim() ? 'Nobody matches' : 'No suppliers yet'}
            action={{ label: query.trim() ? `Add “${query.trim()}”` : 'Add supplier', onPress: add }}
          />
        }
      />
    </Sheet>
  );
}
