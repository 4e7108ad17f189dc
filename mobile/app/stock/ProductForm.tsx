import { readTyped, showTyped, UNITS } from '@dairy/domain';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, FormPage, TextField } from '@/components';
import { useAlertChannel } from '@/src/hooks/useAlerts';
import { useWriteForm } from '@/src/hooks/useWriteForm';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: upperFirst(value) }));

export function ProductForm({ route: { params = {} } }: ScreenProps<'ProductForm'>): ReactNode {
  const alerts = useAlertChannel();
  const form = useWriteForm('products', params, (product) => ({
    name: product?.name ?? params.name ?? '',
    unit: product?.unit ?? 'litre',
    lowStockThreshold: showTyped(product?.lowStockThreshold ?? 0, 2),
  }));

  async function save(): Promise<void> {
    const details = { ...form.values, lowStockThreshold: readTyped(form.values.lowStockThreshold) };
    const saved = form.targetId
      ? await form.finish('editProduct', { ...details, ifRev: form.target?.rev }, 'Product saved')
      : await form.finish('addProduct', { ...details, id: form.newId }, 'Product added');
    // The owner has just said when to be told, so the phone's question makes sense now.
    if (saved) void alerts.requestPermission();
  }

  return (
    <FormPage
      title={form.targetId ? 'Edit product' : 'New product'}
      form={form}
      save={{ label: 'Save', onPress: save }}
    >
      <TextField label="Name" {...form.field('name')} />
      <Choice label="Unit" options={UNIT_OPTIONS} {...form.field('unit')} />
      <TextField
        kind="decimal"
        label="Low-stock threshold"
        help="You get an alert when stock falls to this or below."
        {...form.field('lowStockThreshold')}
      />
    </FormPage>
  );
}
