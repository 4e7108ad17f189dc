import { mayTakeBack, showMoney, t, toApi, type IncomeEntry } from '@dairy/domain';
import type { ReactNode } from 'react';
import { confirm, SyncBadge, Tag, toast } from '@/components';
import { useWrite } from '@/src/hooks/useWrite';

/** The tags of an income entry. That of a payment on account takes it back. */
export function TakeBack({ payment }: { payment: IncomeEntry }): ReactNode {
  const write = useWrite();
  async function takeBack(): Promise<void> {
    const question = {
      title: t('Take this payment back?'),
      message: t('A refund of {{amount}} will be entered for today, and the customer owes it again.', {
        amount: showMoney(payment.amount),
      }),
      confirmLabel: t('Yes, take it back'),
      cancelLabel: t('Keep it'),
      danger: true,
    };
    const target = { targetId: payment.id, basis: toApi('income', payment) };
    if ((await confirm(question)) && (await write('takeBackPayment', {}, target))) toast(t('Payment taken back'));
  }
  return (
    <>
      {mayTakeBack(payment) && <Tag icon="undo" label={t('Take back')} onPress={takeBack} />}
      {payment.takenBack && <Tag label={t('Taken back')} />}
      <SyncBadge id={payment.id} />
    </>
  );
}
