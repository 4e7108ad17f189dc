import {
  amountFor,
  dispatchInput,
  MILK_TYPE_NAMES,
  readTyped,
  showMoney,
  showTyped,
  t,
  toFixed,
  type Places,
} from '@dairy/domain';
import maxBy from 'lodash/maxBy';
import type { ReactNode } from 'react';
import { CustomerField } from '@/app/more/customers/CustomerField';
import type { ScreenProps } from '@/app/params';
import { Choice, DayField, FormPage, optionsOf, Split, TextField, Working } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';

const toType = (figure: number | null | undefined, places: Places): string => (figure ? showTyped(figure, places) : '');
const orNull = (typed: string): string | null => readTyped(typed) || null;
const figures = dispatchInput.shape;

export function DispatchForm({ route: { params = {} } }: ScreenProps<'DispatchForm'>): ReactNode {
  const today = useToday();
  const last = maxBy(useRows('dispatches'), 'date');
  const form = useWriteForm('dispatches', params, (own) => ({
    customerId: (own ?? last)?.customerId ?? '',
    date: own?.date ?? today,
    milkType: (own ?? last)?.milkType ?? 'mixed',
    litres: toType(own?.litres, 2),
    rate: toType((own ?? last)?.rate, 2),
    // Left empty, it follows the litres and the rate.
    amount: own && own.amount !== amountFor(own.litres, own.rate ?? 0) ? showTyped(own.amount, 2) : '',
    fatPct: toType(own?.fatPct, 1),
    snfPct: toType(own?.snfPct, 1),
  }));
  const { values } = form;
  const [litres, rate] = [readTyped(values.litres), orNull(values.rate)];
  const worked = amountFor(figures.litres.safeParse(litres).data ?? 0, figures.rate.safeParse(rate).data ?? 0);
  const amount = readTyped(values.amount) || (worked ? toFixed(worked, 2) : '');
  const ifRev = form.target?.rev;

  function save(): Promise<boolean> {
    const details = { ...values, litres, rate, amount, fatPct: orNull(values.fatPct), snfPct: orNull(values.snfPct) };
    return form.targetId
      ? form.finish('editDispatch', { ...details, ifRev }, t('Dispatch saved'))
      : form.finish('addDispatch', { ...details, id: form.newId }, t('Dispatch saved'));
  }
  const remove = (): Promise<void> =>
    form.remove(
      'deleteDispatch',
      { ifRev },
      { title: t('Delete this dispatch?'), message: t('It leaves the buyer’s account.') },
    );

  return (
    <FormPage
      title={form.targetId ? t('Edit dispatch') : t('New dispatch')}
      form={form}
      save={{ label: t('Save'), onPress: save }}
      remove={form.targetId ? { label: t('Delete dispatch'), onPress: remove } : undefined}
      working={
        <Working
          testID="dispatch-total"
          label={t('On the buyer’s account')}
          value={showMoney(figures.amount.safeParse(amount).data ?? 0)}
        />
      }
    >
      <CustomerField label={t('Buyer')} {...form.field('customerId')} />
      <Choice hideLabel label={t('Milk type')} options={optionsOf(MILK_TYPE_NAMES)} {...form.field('milkType')} />
      <Split>
        <TextField kind="decimal" label={t('Litres')} {...form.field('litres')} />
        <TextField kind="decimal" label={t('Rate')} placeholder="₹" {...form.field('rate')} />
      </Split>
      <Split>
        <TextField kind="decimal" label={t('Fat %')} placeholder={t('Optional')} {...form.field('fatPct')} />
        <TextField kind="decimal" label={t('SNF %')} placeholder={t('Optional')} {...form.field('snfPct')} />
      </Split>
      <TextField
        kind="decimal"
        label={t('Amount')}
        placeholder={worked ? showTyped(worked, 2) : '₹'}
        help={t('Type it if the buyer’s test gives another amount.')}
        {...form.field('amount')}
      />
      <DayField label={t('Date')} max={today} {...form.field('date')} />
    </FormPage>
  );
}
