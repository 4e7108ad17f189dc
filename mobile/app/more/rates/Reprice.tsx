import {
  byShiftSlot,
  monthOf,
  reasonOf,
  showMoney,
  showQuality,
  showQuantity,
  showRange,
  showShiftSlot,
  t,
  toApi,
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
import { useRangeNotes } from '@/src/hooks/useRangeNotes';
import { useRowsById, useWriteToFix } from '@/src/hooks/useRecords';
import { useRepricing, useSaveRepricing } from '@/src/hooks/useRepricing';
import { useToday, useWork } from '@/src/hooks/useSession';
import { showUnpriced } from './RepriceOffer';

/** Without a rate, the card now in effect cannot price the entry. */
interface Repriced {
  entry: Collection;
  rate?: Paise;
  amount?: Paise;
}

const showDifference = (paise: Paise): string => `${paise > 0 ? '+' : ''}${showMoney(paise)}`;

function showEffect(range: DayRange, difference: Paise): string {
  const params = { range: showRange(range), amount: showMoney(Math.abs(difference)) };
  if (difference > 0) return t('For {{range}}, suppliers will be owed {{amount}} more.', params);
  if (difference < 0) return t('For {{range}}, suppliers will be owed {{amount}} less.', params);
  return t('For {{range}}, suppliers will be owed the same in all.', params);
}

/** Entries priced by a card that is no longer in effect for their shift, and the one step that re-prices them. */
export function Reprice({ route }: ScreenProps<'Reprice'>): ReactNode {
  const { fixId, range: offered } = route.params ?? {};
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const today = useToday();
  const refused = useWriteToFix(fixId);
  const [range, setRange] = useState<DayRange>(() => {
    const { from, to } = (refused?.payload as DayRange | undefined) ?? offered ?? monthOf(today);
    return { from, to };
  });
  const repricing = useRepricing(range);
  const save = useSaveRepricing();
  const { days, entries: count, unpriced, difference, listed } = repricing;
  const notes = useRangeNotes({ range, summed: true }, repricing);
  const suppliers = useRowsById('suppliers');
  const lines = useMemo(() => {
    const numberOf = ({ entry }: Repriced): number => suppliers.get(entry.supplierId)?.number ?? 0;
    const under = (title: string, own: Repriced[]): (string | Repriced)[] =>
      own.length > 0
        ? [title, ...[...own].sort((a, b) => byShiftSlot(a.entry, b.entry) || numberOf(a) - numberOf(b))]
        : [];
    return [
      ...under(
        t('No new rate: these stay as they are'),
        listed.unpriced.map((entry) => ({ entry })),
      ),
      ...under(t('To re-price'), listed.changes),
    ];
  }, [listed, suppliers]);
  const unlisted = count + unpriced - listed.changes.length - listed.unpriced.length;
  const isWhole = !notes.some(({ kind }) => kind === 'loading' || kind === 'short');

  async function reprice(): Promise<void> {
    const isSure = await confirm({
      title: t('Re-price {{count}} entries?', { count, one: 'Re-price {{count}} entry?' }),
      message: [
        showEffect(range, difference),
        unpriced > 0 && showUnpriced(unpriced),
        t('Each entry keeps its old values in its history.'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('Re-price'),
    });
    if (!isSure || !(await save(range, days))) return;
    toast(t('{{count}} entries re-priced', { count, one: '{{count}} entry re-priced' }));
    navigation.goBack();
  }

  return (
    <Page
      title={t('Re-price entries')}
      subtitle={t('Typed rates are left alone')}
      scroll={false}
      footer={
        isWhole &&
        count > 0 && (
          <>
            <Working testID="difference" label={t('Difference')} value={showDifference(difference)} />
            <Button
              label={t('Re-price {{count}} entries', { count, one: 'Re-price {{count}} entry' })}
              onPress={reprice}
            />
          </>
        )
      }
    >
      <RowList
        data={isWhole ? lines : []}
        keyOf={(line) => (typeof line === 'string' ? line : line.entry.id)}
        typeOf={(line) => typeof line}
        renderRow={(line) =>
          typeof line === 'string' ? (
            <Heading title={line} />
          ) : (
            <RepricedLine {...line} supplier={suppliers.get(line.entry.supplierId)} />
          )
        }
        onRefresh={syncNow}
        header={
          <>
            <RangeField value={range} onChange={setRange} today={today} />
            <Notice danger text={reasonOf(refused?.refusal?.error)} />
            {/* The write that is being fixed would be reported as left out. */}
            <RangeNotes notes={notes.filter(({ kind }) => kind !== 'attention' || !refused)} />
            {isWhole && unlisted > 0 && (
              <Notice
                text={t('{{count}} older entries are counted but not listed. Choose fewer days to see them.', {
                  count: unlisted,
                  one: '{{count}} older entry is counted but not listed. Choose fewer days to see it.',
                })}
              />
            )}
          </>
        }
        empty={
          isWhole ? (
            <Blank
              icon="check"
              title={t('Nothing to re-price')}
              message={t('No entry of these days has a replaced rate.')}
            />
          ) : (
            <Blank
              loading={repricing.loading}
              icon="cloud-off-outline"
              title={t('Re-pricing needs every entry of these days')}
            />
          )
        }
      />
    </Page>
  );
}

function RepricedLine({ entry, rate, amount, supplier }: Repriced & { supplier?: Supplier }): ReactNode {
  const navigation = useNavigation();
  const working =
    rate === undefined
      ? `${showQuality(entry)} · ${t('stays {{amount}}', { amount: showMoney(entry.amount) })}`
      : t('{{litres}} at {{rate}}, was {{old}}', {
          litres: showQuantity(entry.litres),
          rate: showMoney(rate),
          old: showMoney(entry.rate),
        });
  return (
    <ListRow
      testID="repriced-line"
      avatar={{ text: supplier?.number ?? '?' }}
      title={supplier?.name ?? t('Unknown supplier')}
      value={amount === undefined ? undefined : showDifference(amount - entry.amount)}
      detail={[supplier?.village, showShiftSlot(entry)].filter(Boolean).join(' · ')}
      note={working}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id, basis: toApi('collections', entry) })}
    />
  );
}
