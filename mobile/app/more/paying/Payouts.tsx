import {
  bankFinder,
  forBankSheet,
  payableOf,
  payoutsOf,
  sumOf,
  t,
  type DayRange,
  type NamedLine,
  type Payout,
} from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { Choice, Notice } from '@/components';
import { useBillPayments, useFarmers, useLatestBill, useRounding } from '@/src/hooks/usePaying';
import { useRows } from '@/src/hooks/useRecords';
import { Awaited, RoundingChoice } from './parts';

export interface BillProps {
  billId: string;
  range: DayRange;
  lines: readonly NamedLine[];
}

/** Picks the sums of a sheet: what is still due, or what was marked paid. It starts on whichever is more. */
export function Payouts({
  billId,
  range,
  lines,
  isForBank,
  children,
}: BillProps & { isForBank?: boolean; children: (payouts: Payout[]) => ReactNode }): ReactNode {
  const isLatest = useLatestBill()?.id === billId;
  const farmers = useFarmers();
  const accountOf = bankFinder(useRows('bankDetails'));
  const [roundTo] = useRounding();
  const payments = useBillPayments(billId, range);
  const [chosen, choose] = useState<'due' | 'paid'>();
  if (!payments.data) return <Awaited of={payments} />;

  const banked = new Set(farmers.filter(accountOf).flatMap(({ id, linked }) => [id, ...linked]));
  const paid = isForBank ? forBankSheet(payments.data, (id) => banked.has(id)) : payments.data;
  // What an older bill left due has gone on to the next, so one with no payment shows its own figures.
  const due = (isLatest ? farmers : lines).map((each) => ({
    supplierId: each.supplierId,
    amount: payableOf('due' in each ? each.due : each.payable, roundTo),
  }));
  const isMostlyPaid = sumOf(paid, 'amount') > (isLatest ? sumOf(due, 'amount') : 0);
  const shown = (paid.length > 0 && chosen) || (isMostlyPaid ? 'paid' : 'due');
  const options = [
    { value: 'due', label: t('Still due') },
    { value: 'paid', label: t('Marked paid') },
  ] as const;
  return (
    <>
      {isLatest && paid.length > 0 && <Choice label={t('Sums')} options={options} value={shown} onChange={choose} />}
      {shown === 'due' && <RoundingChoice />}
      {shown === 'paid' && isForBank && (
        <Notice danger text={t('These sums are already marked paid. Do not give them to the bank twice.')} />
      )}
      {children(payoutsOf(lines, farmers, shown === 'paid' ? paid : due))}
    </>
  );
}
