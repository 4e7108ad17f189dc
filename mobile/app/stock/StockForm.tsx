import { firstProblem, msg, quantityField, readTyped, showQuantity, toFixed, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, FormPage, ProductField, TextField, Working } from '@/components';
import { useRow } from '@/src/hooks/useRecords';
import { useWriteForm } from '@/src/hooks/useWriteForm';

const size = quantityField(msg('Quantity'));

export function StockForm({ route: { params = {} } }: ScreenProps<'StockForm'>): ReactNode {
  const form = useWriteForm(
    'movements',
    params,
    () => ({ productId: params.productId ?? '', sign: 1, change: '', reason: '' }),
    (sent) => ({ ...sent, sign: sent.change.startsWith('-') ? -1 : 1, change: sent.change.replace('-', '') }),
  );
  const { productId, sign, reason } = form.values;
  const product = useRow('products', productId);
  const typed = size.safeParse(readTyped(form.values.change));
  const change = sign * (typed.data ?? 0);

  // A phone's number pad has no minus key, so the sign is a choice.
  const signs = [
    { value: 1, label: t('Add') },
    { value: -1, label: t('Remove') },
  ];

  async function save(): Promise<void> {
    if (!typed.success) return form.setErrors({ change: firstProblem(typed.error) });
    await form.finish(
      'adjustStock',
      { id: form.newId, productId, change: toFixed(change, 2), reason, unit: product?.unit },
      t('Stock adjusted'),
    );
  }

  return (
    <FormPage
      title={t('Adjust stock')}
      form={form}
      save={{ label: t('Save'), onPress: save }}
      working={
        product && (
          <Working
            label={t('Stock after this')}
            value={showQuantity(product.onHand + change, product.unit)}
            danger={product.onHand + change < 0}
          />
        )
      }
    >
      <ProductField {...form.field('productId')} />
      <Choice hideLabel label={t('Add or remove')} options={signs} {...form.field('sign')} />
      <TextField kind="decimal" label={t('Quantity')} {...form.field('change')} />
      <TextField
        label={t('Reason')}
        placeholder={sign > 0 ? t('Opening stock, bought in…') : t('Spoiled, spilled…')}
        {...form.field('reason')}
      />
    </FormPage>
  );
}
