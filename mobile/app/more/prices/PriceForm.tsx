import { byPrecedence, readTyped, showMoney, UNIT_NAMES, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Column, DayField, Figure, FormPage, Heading, ProductField, TextField } from '@/components';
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
    form.finish(
      'addPrice',
      { ...values, id: form.newId, price: readTyped(values.price), unit: product?.unit },
      t('Price set'),
    );
  return (
    <FormPage title={t('Set a price')} form={form} save={{ label: t('Save'), onPress: save }}>
      <ProductField {...form.field('productId')} />
      <TextField
        kind="decimal"
        label={t('Price')}
        help={product && `₹ / ${t(UNIT_NAMES[product.unit])}`}
        {...form.field('price')}
      />
      <DayField
        label={t('Effective from')}
        help={t('Orders already made keep their prices.')}
        {...form.field('effectiveFrom')}
      />
      {earlier.length > 0 && (
        <Column gap={0}>
          <Heading title={t('Latest prices')} />
          {earlier.slice(0, PRICES_SHOWN).map(({ id, price, effectiveFrom }) => (
            <Figure key={id} label={t('From {{date, day}}', { date: effectiveFrom })} value={showMoney(price)} />
          ))}
        </Column>
      )}
    </FormPage>
  );
}
