import { byPrecedence, readTyped, showDay, showMoney } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Column, DateField, Figure, FormPage, Heading, ProductField, TextField } from '@/components';
import { useRow, useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';

const PRICES_SHOWN = 10;

export function PriceForm({ route: { params = {} } }: ScreenProps<'PriceForm'>): ReactNode {
  const today = useToday();
  const form = useWriteForm('prices', params, () => ({
    productId: params.productId ?? '',
    price: '',
    effectiveFrom: params.from ?? today,
  }));
  const { values } = form;
  const product = useRow('products', values.productId);
  const earlier = useRows('prices')
    .filter(({ productId }) => productId === values.productId)
    .sort(byPrecedence);
  const save = (): Promise<boolean> =>
    form.finish('addPrice', { ...values, id: form.newId, price: readTyped(values.price) }, 'Price set');
  return (
    <FormPage title="Set a price" form={form} save={{ label: 'Save', onPress: save }}>
      <ProductField {...form.field('productId')} />
      <TextField kind="decimal" label="Price" help={product && `In ₹, per ${product.unit}.`} {...form.field('price')} />
      <DateField
        label="Effective from"
        help="Orders already made keep their prices."
        {...form.field('effectiveFrom')}
      />
      {earlier.length > 0 && (
        <Column gap={0}>
          <Heading title="Latest prices" />
          {earlier.slice(0, PRICES_SHOWN).map(({ id, price, effectiveFrom }) => (
            <Figure key={id} label={`From ${showDay(effectiveFrom)}`} value={showMoney(price)} />
          ))}
        </Column>
      )}
    </FormPage>
  );
}
