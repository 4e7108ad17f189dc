import { readTyped, showTyped, UNIT_NAMES, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, FormPage, optionsOf, TextField } from '@/components';
import { useAlertChannel } from '@/src/hooks/useAlerts';
import { useWriteForm } from '@/src/hooks/useWriteForm';

export function ProductForm({ route: { params = {} } }: ScreenProps<'ProductForm'>): ReactNode {
  const alerts = useAlertChannel();
  const form = useWriteForm('products', params, (product) => ({
    name: product?.name ?? params.name ?? '',
    unit: product?.unit ?? 'litre',
    lowStockThreshold: showTyped(product?.lowStockThreshold ?? 0, 2),
  }));

  const isFixed = form.target?.unitFixed && form.values.unit === form.target.unit;

  async function save(): Promise<void> {
    const details = { ...form.values, lowStockThreshold: readTyped(form.values.lowStockThreshold) };
    const saved = form.targetId
      ? await form.finish('editProduct', { ...details, ifRev: form.target?.rev }, t('Product saved'))
      : await form.finish('addProduct', { ...details, id: form.newId }, t('Product added'));
    // The owner has just said when to be told, so the phone's question makes sense now.
    if (saved) void alerts.requestPermission();
  }

  return (
    <FormPage
      title={form.targetId ? t('Edit product') : t('New product')}
      form={form}
      save={{ label: t('Save'), onPress: save }}
    >
      <TextField label={t('Name')} {...form.field('name')} />
      <Choice
        label={t('Unit')}
        options={optionsOf(UNIT_NAMES)}
        disabled={isFixed}
        help={isFixed ? t('It has stock or orders, so its unit stays.') : undefined}
        {...form.field('unit')}
      />
      <TextField
        kind="decimal"
        label={t('Low-stock threshold')}
        help={t('You get an alert when stock falls to this or below.')}
        {...form.field('lowStockThreshold')}
      />
    </FormPage>
  );
}
