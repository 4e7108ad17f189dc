import { readTyped, showTyped, UNIT_NAMES, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { DayField, FormPage, ProductField, Split, TextField } from '@/components';
import { useRow } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';

export function BatchForm({ route: { params = {} } }: ScreenProps<'BatchForm'>): ReactNode {
  const today = useToday();
  const form = useWriteForm('batches', params, (batch) => ({
    productId: batch?.productId ?? '',
    milkLitresUsed: batch ? showTyped(batch.milkLitresUsed, 2) : '',
    qtyProduced: batch ? showTyped(batch.qtyProduced, 2) : '',
    date: batch?.date ?? today,
    note: batch?.note ?? '',
  }));
  const { productId, ...typed } = form.values;
  const unit = useRow('products', productId)?.unit;
  const ifRev = form.target?.rev;

  function save(): Promise<boolean> {
    const details = {
      ...typed,
      milkLitresUsed: readTyped(typed.milkLitresUsed),
      qtyProduced: readTyped(typed.qtyProduced),
    };
    return form.targetId
      ? form.finish('editBatch', { ...details, ifRev }, t('Batch saved'))
      : form.finish('addBatch', { ...details, productId, unit, id: form.newId }, t('Added to stock'));
  }

  const remove = (): Promise<void> =>
    form.remove(
      'deleteBatch',
      { ifRev },
      { title: t('Delete this batch?'), message: t('What it made is taken out of stock.') },
    );

  return (
    <FormPage
      title={form.targetId ? t('Edit batch') : t('New batch')}
      form={form}
      save={{ label: t('Save'), onPress: save }}
      remove={form.targetId ? { label: t('Delete batch'), onPress: remove } : undefined}
    >
      <ProductField label={t('Product made')} disabled={!!form.targetId} {...form.field('productId')} />
      <Split minWidth={140}>
        <TextField kind="decimal" label={t('Milk used')} help={t(UNIT_NAMES.litre)} {...form.field('milkLitresUsed')} />
        <TextField
          kind="decimal"
          label={t('Quantity produced')}
          help={unit && t(UNIT_NAMES[unit])}
          {...form.field('qtyProduced')}
        />
      </Split>
      <DayField label={t('Date')} max={today} {...form.field('date')} />
      <TextField label={t('Note')} placeholder={t('Optional')} {...form.field('note')} />
    </FormPage>
  );
}
