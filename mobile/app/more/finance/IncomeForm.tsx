import { readTyped, showTyped } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { DateField, FormPage, TextField } from '@/components';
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
      ? form.finish('editIncome', { ...details, ifRev }, 'Income saved')
      : form.finish('addIncome', { ...details, id: form.newId }, 'Income added');
  }

  const remove = (): Promise<void> =>
    form.remove('deleteIncome', { ifRev }, { title: 'Delete this income?', message: 'It leaves the totals.' });

  return (
    <FormPage
      title="Other income"
      form={form}
      save={{ label: 'Save', onPress: save }}
      remove={form.targetId ? { label: 'Delete income', onPress: remove } : undefined}
    >
      <TextField kind="decimal" label="Amount" placeholder="₹" {...form.field('amount')} />
      <DateField label="Date" max={today} {...form.field('date')} />
      <TextField label="Note" placeholder="Manure, subsidy…" {...form.field('note')} />
    </FormPage>
  );
}
