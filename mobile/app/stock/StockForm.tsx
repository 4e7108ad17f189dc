import { firstProblem, quantityField, readTyped, showQuantity, toFixed } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, FormPage, ProductField, TextField, Working } from '@/components';
import { useRow } from '@/src/hooks/useRecords';
import { useWriteForm } from '@/src/hooks/useWriteForm';

// A phone's number pad has no minus key, so the sign is a choice.
const SIGNS = [
  { value: 1, label: 'Add' },
  { value: -1, label: 'Remove' },
];
const size = quantityField('Quantity');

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

  async function save(): Promise<void> {
    if (!typed.success) return form.setErrors({ change: firstProblem(typed.error) });
    await form.finish(
      'adjustStock',
      { id: form.newId, productId, change: toFixed(change, 2), reason },
      'Stock adjusted',
    );
  }

  return (
    <FormPage
      title="Adjust stock"
      form={form}
      save={{ label: 'Save', onPress: save }}
      working={
        product && (
          <Working
            label="Stock after this"
            value={showQuantity(product.onHand + change, product.unit)}
            danger={product.onHand + change < 0}
          />
        )
      }
    >
      <ProductField {...form.field('productId')} />
      <Choice hideLabel label="Add or remove" options={SIGNS} {...form.field('sign')} />
      <TextField kind="decimal" label="Quantity" {...form.field('change')} />
      <TextField
        label="Reason"
        placeholder={sign > 0 ? 'Opening stock, bought in…' : 'Spoiled, spilled…'}
        {...form.field('reason')}
      />
    </FormPage>
  );
}
