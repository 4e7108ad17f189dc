import { balanceLabel, moneyField, msg, readTyped, showMoney, showTyped, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { PAID_BY_NAMES } from '@/app/sales/names';
import { Choice, DayField, FormPage, Gone, optionsOf, TextField, Working } from '@/components';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';

const amountField = moneyField(msg('Amount'));

export function PaymentForm({ route: { params } }: ScreenProps<'PaymentForm'>): ReactNode {
  const today = useToday();
  const form = useWriteForm('customers', params, (customer) => ({
    amount: customer && customer.balance > 0 ? showTyped(customer.balance, 2) : '',
    payMethod: 'cash' as keyof typeof PAID_BY_NAMES,
    date: today,
  }));
  if (!form.target) return <Gone title={t('Take payment')} />;
  const amount = readTyped(form.values.amount);
  const after = form.target.balance - (amountField.safeParse(amount).data ?? 0);
  const save = (): Promise<boolean> =>
    form.finish('takePayment', { ...form.values, amount, id: form.newId }, t('Payment taken'));
  return (
    <FormPage
      title={t('Take payment')}
      subtitle={form.target.name}
      form={form}
      save={{ label: t('Save'), onPress: save }}
      working={<Working label={`${t('After this')} · ${balanceLabel(after)}`} value={showMoney(Math.abs(after))} />}
    >
      <TextField kind="decimal" label={t('Amount')} placeholder="₹" selectTextOnFocus {...form.field('amount')} />
      <Choice label={t('Payment')} options={optionsOf(PAID_BY_NAMES)} {...form.field('payMethod')} />
      <DayField label={t('Date')} max={today} {...form.field('date')} />
    </FormPage>
  );
}
