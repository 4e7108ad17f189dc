import {
  MILK_TYPE_NAMES,
  otherRecords,
  secondRecord,
  showMoney,
  showReading,
  showSupplier,
  t,
  type Collection,
  type Supplier,
} from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button, Txt } from '@/components';
import { hasReadings } from '@/src/counter/typed';
import { useCounter, useFormView } from '@/src/hooks/useCounter';
import type { AddSupplier } from '@/src/hooks/useNewSupplier';
import { useLocal, useRow } from '@/src/hooks/useRecords';
import { Prompt } from './Prompts';

/** One entry for each supplier, date and shift. It waits for the whole number: 1 and 12 are on the way to 124. */
export function Guard({ onAdd }: { onAdd: AddSupplier }): ReactNode {
  const { holder, supplier, target } = useFormView(({ holder, supplier, target, typed, stopped }) =>
    holder && (typed.supplierId || stopped || hasReadings(typed)) ? { holder, supplier, target } : {},
  );
  if (!holder || !supplier) return null;
  return (
    <Prompt
      testID="duplicate-guard"
      title={holder.shift === 'morning' ? t('Already has a morning entry') : t('Already has an evening entry')}
      message={`${showReading(holder)} · ${showMoney(holder.amount)}`}
    >
      {target ? <Swap entry={target} other={holder} /> : <WaysOn supplier={supplier} onAdd={onAdd} />}
    </Prompt>
  );
}

function WaysOn({ supplier, onAdd }: { supplier: Supplier; onAdd: AddSupplier }): ReactNode {
  const { form } = useCounter();
  const { suppliers, active } = form.view;
  const second = secondRecord(suppliers, supplier);
  return (
    <>
      <Button label={t('Edit existing entry')} onPress={() => form.editHolder()} />
      <Button variant="outline" label={t('Add this can')} onPress={() => form.addCan()} />
      {otherRecords(active, supplier).map((other) => (
        <Button
          key={other.id}
          variant="link"
          label={t('This is {{milk, word}} milk', { milk: MILK_TYPE_NAMES[other.milkType] })}
          onPress={() => form.choose(other)}
        />
      ))}
      {second && (
        <Button
          variant="link"
          label={t('{{milk, word}} milk too? Add it', { milk: MILK_TYPE_NAMES[second.milkType!] })}
          onPress={() => onAdd(second)}
        />
      )}
    </>
  );
}

function Swap({ entry, other }: { entry: Collection; other: Collection }): ReactNode {
  const { form } = useCounter();
  const [first, second] = [useRow('suppliers', entry.supplierId), useRow('suppliers', other.supplierId)];
  const areHeld = useLocal(({ floor }) => entry.date >= floor && other.date >= floor);
  if (!first || !second || first === second || !areHeld || form.purpose.fixId) return null;
  const gets = (supplier: Supplier, can: Collection): string =>
    t('{{supplier}} would get {{reading}}.', { supplier: showSupplier(supplier), reading: showReading(can) });
  return (
    <>
      <Txt size={14} semibold>
        {t('Were the two made under each other’s numbers?')}
      </Txt>
      <Txt size={14}>{`${gets(first, other)}\n${gets(second, entry)}`}</Txt>
      <Button label={t('Swap the two entries')} onPress={() => form.swap()} />
    </>
  );
}
