import { dueOn, paymentSeen, showMoney, t, type BodyOf } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, FormPage, Gone, Notice, optionsOf, Toggle, Txt, Working } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useRow, useRows } from '@/src/hooks/useRecords';
import { useWriteForm } from '@/src/hooks/useWriteForm';
import { PAID_BY_NAMES, PAY_METHOD_NAMES } from './names';

export function SaleForm({ route: { params } }: ScreenProps<'SaleForm'>): ReactNode {
  const names = useNames();
  const form = useWriteForm('orders', params, () => ({
    payMethod: 'cash' as BodyOf<'recordSale'>['payMethod'],
    handedOver: false,
  }));
  const { target: order, values } = form;
  const [customer, orders, dispatches] = [
    useRow('customers', order?.customerId),
    useRows('orders'),
    useRows('dispatches'),
  ];
  // As it was when the form opened, like the order itself.
  const [due] = useState(() => (order ? dueOn(order, customer?.balance ?? 0, orders, dispatches) : 0));
  if (!order) return <Gone title={t('Record sale')} />;
  const canHandOver = order.status === 'open' || order.status === 'failed';
  const onCredit = order.payMethod === 'credit';
  const sale = { payMethod: values.payMethod, handedOver: canHandOver && values.handedOver };
  const save = (): Promise<boolean> =>
    form.finish('recordSale', { saw: paymentSeen(order, due), ifRev: undefined, ...sale }, t('Sale recorded'));
  const covered = showMoney(order.total - due);
  return (
    <FormPage
      title={onCredit ? t('Record payment') : t('Record sale')}
      subtitle={names.customer(order.customerId)}
      form={form}
      save={{ label: t('Save'), onPress: save }}
      working={
        <Working
          label={values.payMethod === 'credit' ? t('To be paid later') : t('Received today')}
          value={showMoney(due)}
          detail={due < order.total ? t('{{amount}} of it is already paid.', { amount: covered }) : undefined}
        />
      }
    >
      <Txt>{names.lines(order.lines)}</Txt>
      <Choice
        label={t('Payment')}
        // A credit order can still be handed over on credit.
        options={optionsOf(onCredit && !canHandOver ? PAID_BY_NAMES : PAY_METHOD_NAMES)}
        {...form.field('payMethod')}
      />
      {canHandOver && (
        <Toggle
          label={t('Handed over now')}
          help={t('Marks it delivered and takes it from stock.')}
          value={values.handedOver}
          onChange={(handedOver) => form.set({ handedOver })}
        />
      )}
      <Notice danger text={form.errors.handedOver} />
    </FormPage>
  );
}
