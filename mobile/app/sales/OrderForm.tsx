import { linesToType, quoteLines, readTypedLines, showMoney, showPrice, sumOf, t, type TypedLine } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import omitBy from 'lodash/omitBy';
import { type ReactNode } from 'react';
import { CustomerField } from '@/app/more/customers/CustomerField';
import type { ScreenProps } from '@/app/params';
import { BLANK_LINE, DayField, FormPage, Heading, LinesField, Notice, Txt, Working } from '@/components';
import { useRows, useRowsById } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';

export function OrderForm({ route: { params = {} } }: ScreenProps<'OrderForm'>): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const form = useWriteForm('orders', params, (order) => ({
    customerId: order?.customerId ?? params.customerId ?? '',
    date: order?.date ?? today,
    lines: order ? linesToType(order.lines) : [BLANK_LINE],
  }));
  const { customerId, date, lines } = form.values;
  const products = useRowsById('products');
  const quotes = quoteLines(lines, date, useRows('prices'), form.target);
  // A line with no price says so itself, with a way to set one.
  const unpriced = lines.flatMap(({ productId }, index) =>
    productId && !quotes[index]!.unitPrice ? `lines.${index}.productId` : [],
  );

  function save(): Promise<boolean> {
    const details = { customerId, date, lines: readTypedLines(lines) };
    return form.targetId
      ? form.finish('editOrder', { ...details, ifRev: form.target?.rev }, t('Order saved'))
      : form.finish('addOrder', { ...details, id: form.newId }, t('Order added'));
  }

  function priceOf({ productId }: TypedLine, index: number): ReactNode {
    const { unitPrice, amount } = quotes[index]!;
    if (unitPrice === undefined) {
      const setPrice = (): void => {
        form.setErrors({});
        navigation.navigate('PriceForm', { productId, from: date < today ? date : today });
      };
      return <Notice danger text={t('Set a price first')} action={{ label: t('Set price'), onPress: setPrice }} />;
    }
    return (
      <Txt size={14} muted>
        {showPrice(unitPrice, products.get(productId)?.unit)} · {showMoney(amount)}
      </Txt>
    );
  }

  return (
    <FormPage
      title={form.targetId ? t('Edit order') : t('New order')}
      form={form}
      save={{ label: t('Save'), onPress: save }}
      working={
        <Working
          testID="order-total"
          label={t('Total')}
          value={showMoney(sumOf(quotes, 'amount'))}
          danger={unpriced.length > 0}
          detail={unpriced.length > 0 ? t('A product has no price.') : undefined}
        />
      }
    >
      <CustomerField {...form.field('customerId')} />
      <DayField label={t('Date')} {...form.field('date')} />
      <Heading title={t('Products')} />
      <LinesField
        name="lines"
        value={lines}
        onChange={(next) => form.set({ lines: next })}
        errors={omitBy(form.errors, (_, path) => unpriced.includes(path))}
        under={priceOf}
      />
    </FormPage>
  );
}
