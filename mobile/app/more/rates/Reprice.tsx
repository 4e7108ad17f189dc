import {
  reasonOf,
  byShiftSlot,
  countDays,
  LIMITS,
  monthOf,
  planRepricing,
  addDays,
  showCount,
  showMoney,
  showPercent,
  showQuantity,
  showRange,
  showShiftSlot,
  toFixed,
  type Collection,
  type DayRange,
  type Paise,
  type Supplier,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { RangeNotes } from '@/app/collection/report/RangeNotes';
import type { ScreenProps } from '@/app/params';
import {
  Blank,
  Button,
  confirm,
  Heading,
  ListRow,
  Notice,
  Page,
  RangeField,
  RowList,
  toast,
  Working,
} from '@/components';
import { useRange } from '@/src/hooks/useRange';
import { useRangeNotes } from '@/src/hooks/useRangeNotes';
import { useRows, useRowsById, useWriteToFix } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';

/** Without a rate, the card now in effect cannot price the entry. */
interface Repriced {
  entry: Collection;
  rate?: Paise;
  amount?: Paise;
}

const showDifference = (paise: Paise): string => `${paise > 0 ? '+' : ''}${showMoney(paise)}`;
const showEntries = (count: number): string => showCount(count, 'entry', 'entries');

/** Entries priced by a card that is no longer in effect for their date, and the one step that re-prices them. */
export function Reprice({ route }: ScreenProps<'Reprice'>): ReactNode {
  const { fixId, range: offered } = route.params ?? {};
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const write = useWrite();
  const today = useToday();
  const refused = useWriteToFix(fixId);
  const [chosen, setChosen] = useState<DayRange>(() => {
    const { from, to } = (refused?.payload as DayRange | undefined) ?? offered ?? monthOf(today);
    return { from, to };
  });
  const isTooLong = countDays(chosen) > LIMITS.repriceDays;
  const range = isTooLong ? { from: addDays(chosen.to, 1 - LIMITS.repriceDays), to: chosen.to } : chosen;

  const { rows, ...olderDays } = useRange('collections', range);
  const notes = useRangeNotes({ range }, olderDays);
  const cards = useRows('rateCards');
  const suppliers = useRowsById('suppliers');
  const { changes, unpriced, difference } = useMemo(() => {
    const numberOf = ({ supplierId }: Collection): number => suppliers.get(supplierId)?.number ?? 0;
    return planRepricing(
      [...rows].sort((a, b) => byShiftSlot(a, b) || numberOf(a) - numberOf(b)),
      cards,
    );
  }, [rows, cards, suppliers]);
  const items = useMemo<(string | Repriced)[]>(
    () => [
      ...(unpriced.length ? ['No new rate: these stay as they are', ...unpriced.map((entry) => ({ entry }))] : []),
      ...(changes.length ? ['To re-price', ...changes] : []),
    ],
    [changes, unpriced],
  );
  const isWhole = !notes.some(({ kind }) => kind === 'loading' || kind === 'short');

  async function reprice(): Promise<void> {
    const entries = showEntries(changes.length);
    const effect = difference
      ? `${showMoney(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'}`
      : 'the same in all';
    const message = `For ${showRange(range)}, suppliers will be owed ${effect}. Each entry keeps its old values in its history.`;
    if (!(await confirm({ title: `Re-price ${entries}?`, message, confirmLabel: 'Re-price' }))) return;
    const body = { ...range, entries: changes.length, difference: toFixed(difference, 2) };
    if (!(await write('repriceCollections', body, { replaces: fixId }))) return;
    toast(`${entries} re-priced`);
    navigation.goBack();
  }

  return (
    <Page
      title="Re-price entries"
      subtitle="Typed rates are left alone"
      scroll={false}
      footer={
        isWhole &&
        changes.length > 0 && (
          <>
            <Working testID="difference" label="Difference" value={showDifference(difference)} />
            <Button label={`Re-price ${showEntries(changes.length)}`} onPress={reprice} />
          </>
        )
      }
    >
      <RowList
        data={isWhole ? items : []}
        keyOf={(item) => (typeof item === 'string' ? item : item.entry.id)}
        typeOf={(item) => typeof item}
        renderRow={(item) =>
          typeof item === 'string' ? (
            <Heading title={item} />
          ) : (
            <RepricedLine {...item} supplier={suppliers.get(item.entry.supplierId)} />
          )
        }
        onRefresh={syncNow}
        header={
          <>
            <RangeField value={chosen} onChange={setChosen} today={today} />
            <Notice danger text={reasonOf(refused?.refusal?.error)} />
            {isTooLong && (
              <Notice text={`One step covers ${LIMITS.repriceDays} days at most, so this is ${showRange(range)}.`} />
            )}
            {/* The write that is being fixed would be reported as left out. */}
            <RangeNotes notes={notes.filter(({ kind }) => kind !== 'attention' || !refused)} />
          </>
        }
        empty={
          isWhole ? (
            <Blank icon="check" title="Nothing to re-price" message="No entry of these days has a replaced rate." />
          ) : (
            <Blank
              loading={olderDays.loading}
              icon="cloud-off-outline"
              title="Re-pricing needs every entry of these days"
            />
          )
        }
      />
    </Page>
  );
}

function RepricedLine({ entry, rate, amount, supplier }: Repriced & { supplier?: Supplier }): ReactNode {
  const working =
    rate === undefined
      ? `Fat ${showPercent(entry.fatPct)} · SNF ${showPercent(entry.snfPct)} · stays ${showMoney(entry.amount)}`
      : `${showQuantity(entry.litres)} at ${showMoney(rate)}, was ${showMoney(entry.rate)}`;
  return (
    <ListRow
      testID="repriced-line"
      avatar={{ text: supplier?.number ?? '?' }}
      title={supplier?.name ?? 'Unknown supplier'}
      value={amount === undefined ? undefined : showDifference(amount - entry.amount)}
      detail={[supplier?.village, showShiftSlot(entry)].filter(Boolean).join(' · ')}
      note={working}
    />
  );
}
