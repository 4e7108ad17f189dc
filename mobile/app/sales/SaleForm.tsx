import { showMoney, type BodyOf } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, FormPage, Gone, Notice, optionsOf, Toggle, Txt, Working } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useWriteForm } from '@/src/hooks/useWriteForm';
import { PAY_METHOD_NAMES } from './OrderRow';

export function SaleForm({ route: { params } }: ScreenProps<'SaleForm'>): ReactNode {
  const names = useNames();
  const form = useWriteForm('orders', params, () => ({
    payMethod: 'cash' as BodyOf<'recordSale'>['payMethod'],
    handedOver: false,
  }));
  const { target: order, values } = form;
  if (!order) return <Gone title="Record sale" />;
  const isOpenOrder = order.status === 'open';
  const onCredit = order.payMethod === 'credit';
  const methods = optionsOf(PAY_METHOD_NAMES).filter(
    // An open credit order can still be handed over on credit.
    ({ value }) => value !== 'credit' || !onCredit || isOpenOrder,
  );
  const save = (): Promise<boolean> =>
    form.finish(
      'recordSale',
      { payMethod: values.payMethod, handedOver: isOpenOrder && values.handedOver, ifRev: order.rev },
      'Sale recorded',
    );
  return (
    <FormPage
      title={onCredit ? 'Record payment' : 'Record sale'}
      subtitle={names.customer(order.customerId)}
      form={form}
      save={{ label: 'Save', onPress: save }}
      working={
        <Working
          label={values.payMethod === 'credit' ? 'To be paid later' : 'Received today'}
          value={showMoney(order.total)}
        />
      }
    >
      <Txt>{names.lines(order.lines)}</Txt>
      <Choice label="Payment" options={methods} {...form.field('payMethod')} />
      {isOpenOrder && (
        <Toggle
          label="Handed over now"
          help="Marks it delivered and takes it from stock."
          value={values.handedOver}
          onChange={(handedOver) => form.set({ handedOver })}
        />
      )}
      <Notice danger text={form.errors.handedOver} />
    </FormPage>
  );
}
