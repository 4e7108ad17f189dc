import { readTyped, showTyped, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { DayField, FormPage, TextField } from '@/components';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';

export function IncomeForm({ route: { params = {} } }: ScreenProps<'IncomeForm'>): ReactNode {
  const today = useToday();
  const form = useWriteForm('income', params, (entry) => ({
    amount: entry ? showTyped(entry.amount, 2) : '',
    date: entry?.date ?? today,
    note: entry?.note ?? '',
  }));
  const ifRev = form.target?.rev;

  function save(): Promise<boolean> {
    const details = { ...form.values, amount: readTyped(form.values.amount) };
    return form.targetId
      ? form.finish('editIncome', { ...details, ifRev }, t('Income saved'))
      : form.finish('addIncome', { ...details, id: form.newId }, t('Income added'));
  }

  const remove = (): Promise<void> =>
    form.remove('deleteIncome', { ifRev }, { title: t('Delete this income?'), message: t('It leaves the totals.') });

  return (
    <FormPage
      title={t('Other income')}
      form={form}
      save={{ label: t('Save'), onPress: save }}
      remove={form.targetId ? { label: t('Delete income'), onPress: remove } : undefined}
    >
      <TextField kind="decimal" label={t('Amount')} placeholder="₹" {...form.field('amount')} />
      <DayField label={t('Date')} max={today} {...form.field('date')} />
      <TextField label={t('Note')} placeholder={t('Manure, subsidy…')} {...form.field('note')} />
    </FormPage>
  );
}
