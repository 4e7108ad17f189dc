import { readTyped, showTyped } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { DateField, FormPage, ProductField, Split, TextField } from '@/components';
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
      ? form.finish('editBatch', { ...details, ifRev }, 'Batch saved')
      : form.finish('addBatch', { ...details, productId, id: form.newId }, 'Added to stock');
  }

  const remove = (): Promise<void> =>
    form.remove(
      'deleteBatch',
      { ifRev },
      { title: 'Delete this batch?', message: 'What it made is taken out of stock.' },
    );

  return (
    <FormPage
      title={form.targetId ? 'Edit batch' : 'New batch'}
      form={form}
      save={{ label: 'Save', onPress: save }}
      remove={form.targetId ? { label: 'Delete batch', onPress: remove } : undefined}
    >
      <ProductField label="Product made" disabled={!!form.targetId} {...form.field('productId')} />
      <Split minWidth={140}>
        <TextField kind="decimal" label="Milk used" help="Unit: litre" {...form.field('milkLitresUsed')} />
        <TextField
          kind="decimal"
          label="Quantity produced"
          help={unit && `Unit: ${unit}`}
          {...form.field('qtyProduced')}
        />
      </Split>
      <DateField label="Date" max={today} {...form.field('date')} />
      <TextField label="Note" placeholder="Optional" {...form.field('note')} />
    </FormPage>
  );
}
