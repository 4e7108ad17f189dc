import {
  bankFinder,
  payableOf,
  PAYOUT_METHOD_NAMES,
  showFarmers,
  showMoney,
  showRange,
  sumOf,
  t,
  toFixed,
  type PayoutMethod,
} from '@dairy/domain';
import type { ReactNode } from 'react';
import { Blank, Choice, DayField, FormPage, optionsOf, Page, Working } from '@/components';
import { useFarmers, useLatestBill, useRounding } from '@/src/hooks/usePaying';
import { useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';
import { chosenOf, FarmerChoice } from './FarmerChoice';
import { RoundingChoice } from './parts';

/** Records that everybody, or some, were paid what is due. It works offline. */
export function PayForm(): ReactNode {
  const today = useToday();
  const bill = useLatestBill();
  const [roundTo] = useRounding();
  const accountOf = bankFinder(useRows('bankDetails'));
  const owed = useFarmers()
    .map((farmer) => ({ toPay: payableOf(farmer.due, roundTo), ...farmer }))
    .filter(({ toPay }) => toPay > 0);
  const form = useWriteForm('bills', { targetId: bill?.id }, () => ({
    method: 'cash' as PayoutMethod,
    date: today,
    supplierIds: null as string[] | null,
  }));
  const { method, date, supplierIds } = form.values;
  const paid = chosenOf(owed, supplierIds);
  const total = sumOf(paid, 'toPay');

  /** A payment by bank goes to those on the bank sheet, and to nobody who has no account. */
  function chooseMethod(next: PayoutMethod): void {
    const banked = owed.filter(accountOf).map(({ id }) => id);
    if (next === 'bank' && !supplierIds && banked.length > 0 && banked.length < owed.length)
      form.set({ supplierIds: banked });
    if (method === 'bank' && next !== 'bank' && supplierIds?.join() === banked.join()) form.set({ supplierIds: null });
    form.set({ method: next });
  }

  function save(): unknown {
    if (paid.length === 0)
      return form.setErrors({ supplierIds: t('Choose at least one farmer to whom something is due.') });
    const body = {
      id: form.newId,
      date,
      method,
      total: toFixed(total, 2),
      supplierIds: supplierIds ?? undefined,
      roundTo: roundTo > 1 ? toFixed(roundTo, 2) : undefined,
    };
    return form.finish('payBill', body, t('{{amount}} marked as paid', { amount: showMoney(total) }));
  }

  if (!bill)
    return (
      <Page title={t('Mark paid')}>
        <Blank icon="receipt-text-outline" title={t('No bill yet')} />
      </Page>
    );

  return (
    <FormPage
      title={t('Mark paid')}
      subtitle={showRange(bill)}
      form={form}
      working={
        <Working label={t('Paid')} detail={showFarmers(paid.length)} value={showMoney(total)} testID="pay-total" />
      }
      save={{ label: t('Save'), onPress: save }}
    >
      <Choice label={t('Paid by')} options={optionsOf(PAYOUT_METHOD_NAMES)} value={method} onChange={chooseMethod} />
      <RoundingChoice />
      <FarmerChoice farmers={owed} detailOf={({ toPay }) => showMoney(toPay)} {...form.field('supplierIds')} />
      <DayField label={t('Date')} max={today} {...form.field('date')} />
    </FormPage>
  );
}
