import { findSuppliers, showSupplier, t, type SupplierLabel } from '@dairy/domain';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Blank, Button, RowList, SearchField, Sheet, Split, Toggle, Touch } from '@/components';
import { FieldFace } from '@/components/FieldFace';
import { Labelled } from '@/components/Labelled';
import { space } from '@/constants/tokens';

type Option = SupplierLabel & { supplierId: string };

interface FarmerChoiceProps<Item extends Option> {
  farmers: readonly Item[];
  /** Null is everybody. */
  value: readonly string[] | null;
  onChange: (supplierIds: string[] | null) => void;
  detailOf: (farmer: Item) => string;
  error?: string;
}

export function chosenOf<Item extends Option>(farmers: readonly Item[], supplierIds: readonly string[] | null): Item[] {
  const ids = supplierIds && new Set(supplierIds);
  return farmers.filter(({ supplierId }) => !ids || ids.has(supplierId));
}

/** A field for everybody, or some. */
export function FarmerChoice<Item extends Option>({
  farmers,
  value,
  onChange,
  detailOf,
  error,
}: FarmerChoiceProps<Item>): ReactNode {
  const [open, setOpen] = useState(false);
  const [query, setQuery] = useState('');
  const chosen = chosenOf(farmers, value).map(({ supplierId }) => supplierId);
  const isChosen = new Set(chosen);
  const label = t('Farmers');
  const text = value ? t('{{chosen}} of {{all}}', { chosen: chosen.length, all: farmers.length }) : t('Everybody');
  return (
    <Labelled label={label} error={error}>
      <Touch aria-label={label} aria-valuetext={text} aria-expanded={open} onPress={() => setOpen(true)}>
        <FieldFace text={text} icon="chevron-down" error={error} />
      </Touch>
      <Sheet open={open} scroll={false} title={text} closeLabel={t('Done')} onClose={() => setOpen(false)}>
        <View style={{ paddingHorizontal: space.page }}>
          <SearchField label={t('Find a farmer')} value={query} onChange={setQuery} />
          <Split>
            <Button variant="link" label={t('Everybody')} onPress={() => onChange(null)} />
            <Button variant="link" label={t('Nobody')} onPress={() => onChange([])} />
          </Split>
        </View>
        <RowList
          data={query ? findSuppliers(farmers, query) : farmers}
          keyOf={({ supplierId }) => supplierId}
          renderRow={(farmer) => (
            <Toggle
              label={showSupplier(farmer)}
              help={detailOf(farmer)}
              value={isChosen.has(farmer.supplierId)}
              onChange={() => onChange(xor(chosen, [farmer.supplierId]))}
            />
          )}
          empty={<Blank icon="magnify" title={t('Nobody matches')} />}
        />
      </Sheet>
    </Labelled>
  );
}
