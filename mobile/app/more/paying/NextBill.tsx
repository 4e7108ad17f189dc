import { addDays, nextBillRange, showFarmers, showMoney, showRange, t, toFixed } from '@dairy/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Blank, Button, confirm, DayField, Notice, Page, RangeField } from '@/components';
import { useForm } from '@/src/hooks/useForm';
import { useBillPreview, useLatestBill } from '@/src/hooks/usePaying';
import { useToday } from '@/src/hooks/useSession';
import { nextId } from '@/src/services/ids';
import { BillChecks } from './BillChecks';
import { BillLines, useNamedLines } from './BillLines';

/** The bill as it would be if closed now. The server works it out, from every phone's entries. */
export function NextBill({ route: { params } }: ScreenProps<'NextBill'>): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const latest = useLatestBill();
  const [chosen, setChosen] = useState(() => params?.range ?? nextBillRange(latest, today));
  const from = latest ? addDays(latest.to, 1) : chosen.from;
  const to = [from, chosen.to, today].sort()[1]!;
  const range = { from, to };
  const preview = useBillPreview(range);
  const lines = useNamedLines(preview.data);
  const form = useForm({});

  async function close(): Promise<void> {
    const { from, to, totals, digest } = preview.data!;
    const isSure = await confirm({
      title: t('Close this bill?'),
      message: [
        showRange({ from, to }),
        [showFarmers(lines.length), showMoney(totals.payable)].join(' · '),
        !latest && t('Milk before {{from, day}} counts as paid.', { from }),
        t('Entries that arrive or change later go on the next bill.'),
      ]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: t('Close the bill'),
    });
    if (!isSure) return;
    const id = nextId();
    const isClosed = await form.save('closeBill', { id, from, to, net: toFixed(totals.net, 2), digest });
    if (isClosed) navigation.dispatch(StackActions.replace('ClosedBill', { billId: id }));
    else void preview.retry();
  }

  if (latest && from > today) {
    const open = {
      label: t('Open the last bill'),
      onPress: () => navigation.navigate('ClosedBill', { billId: latest.id }),
    };
    return (
      <Page title={t('Next bill')}>
        <Blank icon="check" title={t('Every day up to today is billed')} action={open} />
      </Page>
    );
  }

  return (
    <Page
      title={t('Next bill')}
      subtitle={showRange(range)}
      scroll={false}
      footer={
        <>
          <Notice danger text={form.error} />
          <Button label={t('Close the bill')} disabled={lines.length === 0} onPress={close} />
        </>
      }
    >
      <BillLines
        bill={preview}
        lines={lines}
        above={
          <>
            {latest ? (
              <DayField
                label={t('Last day')}
                value={to}
                min={from}
                max={today}
                onChange={(to) => setChosen({ from, to })}
              />
            ) : (
              <RangeField value={range} onChange={setChosen} today={today} />
            )}
            <BillChecks range={range} />
          </>
        }
      />
    </Page>
  );
}
