import { payableOf, showRange, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Button, confirm, IconButton, MenuGroup, Page, Sheet, toast } from '@/components';
import { useBill, useFarmers, useLatestBill, useRounding } from '@/src/hooks/usePaying';
import { useWrite } from '@/src/hooks/useWrite';
import { BankSheet, PaymentSheet, Statements } from './BillDocuments';
import { BillLines, useNamedLines } from './BillLines';
import { Payouts } from './Payouts';

export function ClosedBill({ route: { params } }: ScreenProps<'ClosedBill'>): ReactNode {
  const { billId } = params;
  const navigation = useNavigation();
  const write = useWrite();
  const bill = useBill(billId);
  const lines = useNamedLines(bill.data);
  const isLatest = useLatestBill()?.id === billId;
  const [roundTo] = useRounding();
  const isOwed = useFarmers().some(({ due }) => payableOf(due, roundTo) > 0);
  const [opened, setOpened] = useState<number>();
  const range = bill.data && { from: bill.data.from, to: bill.data.to };

  const documents = range
    ? (
        [
          {
            title: t('Payment sheet'),
            icon: 'signature-freehand',
            body: (
              <Payouts billId={billId} range={range} lines={lines}>
                {(payouts) => <PaymentSheet range={range} payouts={payouts} />}
              </Payouts>
            ),
          },
          {
            title: t('Statements'),
            icon: 'file-multiple-outline',
            body: <Statements billId={billId} range={range} lines={lines} />,
          },
          {
            title: t('Bank sheet'),
            icon: 'bank-outline',
            body: (
              <Payouts billId={billId} range={range} lines={lines} isForBank>
                {(payouts) => <BankSheet range={range} payouts={payouts} onLeave={() => setOpened(undefined)} />}
              </Payouts>
            ),
          },
        ] as const
      ).slice(0, isLatest ? 3 : 2)
    : [];
  const document = opened === undefined ? undefined : documents[opened];

  async function reopen(): Promise<void> {
    const message = t('Its days and items go back to the next bill. Sheets that you have printed will no longer hold.');
    if (!(await confirm({ title: t('Reopen this bill?'), message, confirmLabel: t('Reopen'), danger: true }))) return;
    if (!(await write('reopenBill', {}, { targetId: billId }))) return;
    toast(t('The bill is reopened'));
    navigation.goBack();
  }

  return (
    <Page
      title={t('Closed bill')}
      subtitle={range && showRange(range)}
      actions={
        isLatest && <IconButton icon="lock-open-variant-outline" label={t('Reopen the bill')} onPress={reopen} />
      }
      scroll={false}
      footer={isLatest && isOwed && <Button label={t('Mark paid')} onPress={() => navigation.navigate('PayForm')} />}
    >
      <BillLines
        bill={bill}
        lines={lines}
        actions={
          <MenuGroup
            items={documents.map(({ title, icon }, index) => ({ title, icon, onPress: () => setOpened(index) }))}
          />
        }
        lineActions={(line) => <Statements billId={billId} range={range!} lines={[line]} />}
      />
      {document && (
        <Sheet open title={document.title} onClose={() => setOpened(undefined)}>
          {document.body}
        </Sheet>
      )}
    </Page>
  );
}
