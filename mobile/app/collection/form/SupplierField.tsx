import {
  findSuppliers,
  MILK_TYPE_NAMES,
  otherRecords,
  showSupplier,
  t,
  typedNumber,
  type Supplier,
} from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Column, Icon, Inline, Touch, Txt } from '@/components';
import { space } from '@/constants/tokens';
import { useCounter, useFormView } from '@/src/hooks/useCounter';
import type { AddSupplier } from '@/src/hooks/useNewSupplier';
import { EntryInput } from './Inputs';
import { Match, startFrom, SupplierSearch } from './SupplierSearch';

const MOST_SUGGESTED = 4;

/** The number pad comes first. Beside it stands who that is, which also opens the search by name. */
export function SupplierField({ onAdd }: { onAdd: AddSupplier }): ReactNode {
  const { form } = useCounter();
  const { fontScale } = useWindowDimensions();
  const [query, setQuery] = useState<string | null>(null);
  function search(): void {
    const text = form.view.typed.supplier.trim();
    setQuery(typedNumber(text) === undefined ? text : '');
  }
  return (
    <Column gap={space.xs}>
      <Inline gap={space.md}>
        <View style={{ width: 96 * Math.min(fontScale, 1.4) }}>
          <EntryInput hideLabel placeholder={t('Supplier')} name="supplier" kind="integer" error={undefined} />
        </View>
        <Chosen onPress={search} />
        <OtherHerd />
      </Inline>
      <Suggestions onAdd={onAdd} onShowAll={search} />
      {query !== null && <SupplierSearch first={query} onAdd={onAdd} onClose={() => setQuery(null)} />}
    </Column>
  );
}

function Chosen({ onPress }: { onPress: () => void }): ReactNode {
  const { supplier, milkType } = useFormView(({ supplier, milkType }) => ({ supplier, milkType }));
  const label = supplier ? t('{{supplier}}. Find another', { supplier: showSupplier(supplier) }) : t('Find by name');
  return (
    <Touch aria-label={label} onPress={onPress} style={{ flex: 1, minHeight: 52 }}>
      {supplier && milkType ? (
        <View testID="chosen-supplier" aria-live="polite">
          <Txt size={supplier.name.length > 20 ? 16 : 20} semibold numberOfLines={2}>
            {supplier.name}
          </Txt>
          <Txt size={14} muted numberOfLines={1}>
            {[t(MILK_TYPE_NAMES[milkType]), t('No. {{number}}', { number: supplier.number }), supplier.village]
              .filter(Boolean)
              .join(' · ')}
          </Txt>
        </View>
      ) : (
        <Inline>
          <Icon name="magnify" size={22} />
          <Txt semibold>{label}</Txt>
        </Inline>
      )}
    </Touch>
  );
}

/** Either of a farmer's numbers offers both kinds of milk. With more than two records, it goes round them. */
function OtherHerd(): ReactNode {
  const { form } = useCounter();
  const { other } = useFormView(({ supplier, active }): { other?: Supplier } => {
    const others = supplier ? otherRecords(active, supplier).sort((a, b) => a.number - b.number) : [];
    return { other: others.find(({ number }) => number > supplier!.number) ?? others[0] };
  });
  if (!other) return null;
  const label = t(MILK_TYPE_NAMES[other.milkType]);
  return (
    <Touch
      aria-label={label}
      onPress={() => form.choose(other)}
      style={{ alignItems: 'center', marginLeft: -space.sm }}
    >
      <Icon name="swap-horizontal" size={22} />
      <Txt size={14} semibold maxFontSizeMultiplier={1.4} style={{ textDecorationLine: 'underline' }}>
        {label}
      </Txt>
    </Touch>
  );
}

/** For a name, or for a number that is nobody's. */
function Suggestions({ onAdd, onShowAll }: { onAdd: AddSupplier; onShowAll: () => void }): ReactNode {
  const { form } = useCounter();
  const { text, problem, suppliers } = useFormView(({ supplier, typed, errors, suppliers }) => {
    const isOpen = !supplier && (errors.supplier || typedNumber(typed.supplier) === undefined);
    return { text: isOpen ? typed.supplier.trim() : '', problem: isOpen && errors.supplier, suppliers };
  });
  const number = typedNumber(text);
  const found = text ? findSuppliers(suppliers, text) : [];
  const matches = number === undefined ? found : found.filter((each) => each.number === number);
  return (
    <>
      {!!problem && (
        <Txt size={14} danger role="alert" aria-live="polite">
          {problem}
        </Txt>
      )}
      {matches.slice(0, MOST_SUGGESTED).map((match) => (
        <Match key={match.id} supplier={match} onChoose={() => form.choose(match)} />
      ))}
      {matches.length > MOST_SUGGESTED && (
        <Button variant="link" label={t('Show all {{number}}', { number: matches.length })} onPress={onShowAll} />
      )}
      {matches.length === 0 && (!!text || !!problem || suppliers.length === 0) && (
        <Button variant="link" icon="plus" label={t('Add supplier')} onPress={() => onAdd(startFrom(text))} />
      )}
    </>
  );
}
