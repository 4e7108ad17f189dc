import {
  bankFinder,
  bankSheet,
  billStatementsHtml,
  billStatementText,
  CSV_TYPE,
  paymentSheetHtml,
  showFarmers,
  showMoney,
  statementsOf,
  sumOf,
  t,
  tableCsv,
  tableXlsx,
  titleOf,
  XLSX_TYPE,
  type DayRange,
  type DocumentHeading,
  type Payout,
  type Statement,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import { ExportButtons, orExplain } from '@/app/collection/report/ExportButtons';
import { Button, Choice, Column, Figure, Notice, Split, Toggle } from '@/components';
import { useBillDetails } from '@/src/hooks/usePaying';
import { useRows } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { forFarmers } from '@/src/language';
import type { HtmlDocument } from '@/src/platform/documents';
import { shareFile } from '@/src/platform/share';
import { offerText } from '@/src/sharing';
import { Awaited } from './parts';
import type { BillProps } from './Payouts';

function useHeading(range: DayRange): DocumentHeading {
  return { business: useWork().business, range, notes: [] };
}

interface SheetProps {
  range: DayRange;
  payouts: readonly Payout[];
}

function PayoutSum({ label, of, testID }: { label: string; of: readonly Payout[]; testID: string }): ReactNode {
  const note = showFarmers(of.filter(({ toPay }) => toPay > 0).length);
  return <Figure label={label} note={note} value={showMoney(sumOf(of, 'toPay'))} testID={testID} />;
}

export function PaymentSheet({ range, payouts }: SheetProps): ReactNode {
  const heading = useHeading(range);
  const accountOf = bankFinder(useRows('bankDetails'));
  const [order, setOrder] = useState<'number' | 'village'>('number');
  const [isCashOnly, setCashOnly] = useState(false);
  const listed = isCashOnly ? payouts.filter((payout) => !accountOf(payout)) : payouts;
  const orders = [
    { value: 'number', label: t('By number') },
    { value: 'village', label: t('By village') },
  ] as const;
  const pdf = (): HtmlDocument =>
    forFarmers(() => {
      const fileName = titleOf(t('Payment sheet'), heading.business.name, range);
      return { fileName, html: paymentSheetHtml(listed, order, heading, fileName) };
    });
  return (
    <>
      <Choice label={t('Order of the lines')} options={orders} value={order} onChange={setOrder} />
      {payouts.some(accountOf) && (
        <Toggle label={t('Only farmers with no bank account')} value={isCashOnly} onChange={setCashOnly} />
      )}
      <PayoutSum label={t('To pay')} of={listed} testID="to-pay" />
      <ExportButtons pdf={pdf} />
    </>
  );
}

/** For every farmer of a bill, or for one, who can also be sent theirs as a message. */
export function Statements({ billId, range, lines }: BillProps): ReactNode {
  const heading = useHeading(range);
  const details = useBillDetails(billId);
  if (!details.data) return <Awaited of={details} />;
  const statements = (): Statement[] => statementsOf(lines, range.from, details.data!);
  const only = lines.length === 1 && lines[0]!;
  const pdf = (): HtmlDocument =>
    forFarmers(() => {
      const fileName = titleOf(
        t('Bill statement'),
        only ? `${only.number} ${only.name}` : heading.business.name,
        range,
      );
      return { fileName, html: billStatementsHtml(statements(), heading, fileName) };
    });
  const sendText = (): Promise<void> => offerText(forFarmers(() => billStatementText(statements()[0]!, heading)));
  return (
    <>
      {!only && <Figure label={t('A page for each farmer')} value={showFarmers(lines.length)} />}
      <ExportButtons pdf={pdf} />
      {only && <Button variant="outline" label={t('Send as text')} onPress={sendText} />}
    </>
  );
}

export function BankSheet({ range, payouts, onLeave }: SheetProps & { onLeave: () => void }): ReactNode {
  const navigation = useNavigation();
  const { business } = useWork();
  const details = useRows('bankDetails');
  const [byBank, inCash] = partition(payouts, bankFinder(details));
  const own = details.find(({ supplierId }) => supplierId === null)?.accountNumber;
  const title = titleOf(t('Bank sheet'), business.name, range);
  const isEmpty = sumOf(byBank, 'toPay') === 0;

  async function share(kind: 'xlsx' | 'csv'): Promise<void> {
    const { transfers, cash } = bankSheet(payouts, details, range);
    const fileName = `${title}.${kind}`;
    if (kind === 'csv') return shareFile({ fileName, mimeType: CSV_TYPE, text: tableCsv(transfers) });
    const bytes = await tableXlsx(transfers, t('Bank'), cash.length > 1 ? { [t('Cash')]: cash } : {});
    return shareFile({ fileName, mimeType: XLSX_TYPE, bytes });
  }

  function editOwn(): void {
    onLeave();
    navigation.navigate('BankForm', { supplierId: null });
  }

  return (
    <>
      <Column gap={0}>
        <PayoutSum label={t('By bank')} of={byBank} testID="by-bank" />
        <PayoutSum label={t('In cash, with no account')} of={inCash} testID="in-cash" />
        <Figure label={t('The dairy’s account')} value={own ?? t('Add it')} onPress={editOwn} />
      </Column>
      <Notice
        text={
          isEmpty
            ? t('Nothing is due to a farmer with a bank account. Add bank details on a farmer’s account.')
            : t('Give the CSV to the bank unopened, since a spreadsheet drops the zeros that start an account number.')
        }
      />
      <Split>
        <Button variant="outline" label={t('CSV')} disabled={isEmpty} onPress={() => orExplain(share('csv'))} />
        <Button label={t('Excel')} disabled={isEmpty} onPress={() => orExplain(share('xlsx'))} />
      </Split>
    </>
  );
}
