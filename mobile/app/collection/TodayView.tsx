import {
  habitRange,
  SHIFT_NAMES,
  shiftAt,
  shiftSummary,
  showEntries,
  showMoney,
  showQuantity,
  showSuppliers,
  t,
  usualButAbsent,
  type Collection,
  type Shift,
  type Supplier,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { SupplierRow } from '@/app/more/suppliers/SupplierRow';
import { Blank, Button, Heading, RowList, SearchField, Tiles, Txt } from '@/components';
import { space } from '@/constants/tokens';
import { useFarmerSearch } from '@/src/hooks/useFarmerSearch';
import { useCachedRange, useHasSynced, useRowsById } from '@/src/hooks/useRecords';
import { useClock, useToday, useWork } from '@/src/hooks/useSession';
import { EntryRow } from './EntryRow';
import { ShiftCard } from './ShiftCard';

type Line = { key: string; shift: Shift } & (
  | { kind: 'shift' }
  | { kind: 'absence'; count: number }
  | { kind: 'absent'; supplier: Supplier }
  | { kind: 'recorded' }
  | { kind: 'entry'; entry: Collection }
);

/** A longer list of who is still to come stays folded, so that it cannot bury the entries. */
const MOST_UNFOLDED = 3;

function linesOf(shift: Shift, entries: Collection[], absent: Supplier[], unfolded: boolean): Line[] {
  if (entries.length + absent.length === 0) return [];
  const lines: Line[] = [{ key: shift, shift, kind: 'shift' }];
  if (absent.length > 0) lines.push({ key: `${shift} absence`, shift, kind: 'absence', count: absent.length });
  if (absent.length > 0 && (unfolded || absent.length <= MOST_UNFOLDED)) {
    for (const supplier of absent) lines.push({ key: shift + supplier.id, shift, kind: 'absent', supplier });
    if (entries.length > 0) lines.push({ key: `${shift} recorded`, shift, kind: 'recorded' });
  }
  for (const entry of entries.sort((a, b) => b.createdAt - a.createdAt))
    lines.push({ key: entry.id, shift, kind: 'entry', entry });
  return lines;
}

export function TodayView(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const today = useToday();
  const shiftNow = useClock(shiftAt);
  const hasSynced = useHasSynced();
  const suppliers = useRowsById('suppliers');
  const entries = useCachedRange('collections', { from: today, to: today });
  const habit = useCachedRange('collections', habitRange(today));
  const { field, finds, isSearching } = useFarmerSearch(suppliers);
  const [unfolded, setUnfolded] = useState<Shift>();

  const totals = useMemo(() => shiftSummary(entries), [entries]);
  const shifts = useMemo(() => {
    // The shift in progress comes first.
    const order: Shift[] = shiftNow === 'morning' ? ['morning', 'evening'] : ['evening', 'morning'];
    return order.map((shift) => {
      const own = entries.filter((entry) => entry.shift === shift);
      const hasBegun = shift === 'morning' || shift === shiftNow || own.length > 0;
      const absent = hasBegun ? usualButAbsent([...suppliers.values()], habit, today, shift) : [];
      return { shift, own, absent, summary: shiftSummary(own) };
    });
  }, [entries, habit, suppliers, today, shiftNow]);
  const lines = shifts.flatMap(({ shift, own, absent }) => {
    const [came, missed] = [own.filter(({ supplierId }) => finds(supplierId)), absent.filter(({ id }) => finds(id))];
    return linesOf(shift, came, missed, unfolded === shift);
  });

  function renderLine(line: Line): ReactElement {
    const { shift } = line;
    switch (line.kind) {
      case 'shift':
        return <Heading title={t(SHIFT_NAMES[shift])} />;
      case 'absence': {
        const label = t('{{count}} usual suppliers have not come yet', {
          count: line.count,
          one: '{{count}} usual supplier has not come yet',
        });
        if (line.count <= MOST_UNFOLDED) return <Caption text={label} />;
        const open = unfolded === shift;
        const icon = open ? 'chevron-up' : 'chevron-down';
        return (
          <Button variant="link" icon={icon} label={label} onPress={() => setUnfolded(open ? undefined : shift)} />
        );
      }
      case 'absent':
        return (
          <SupplierRow
            testID="absent"
            supplier={line.supplier}
            onPress={() => navigation.navigate('EntryForm', { supplierId: line.supplier.id, shift })}
          />
        );
      case 'recorded':
        return <Caption text={t('Recorded')} />;
      case 'entry':
        return <EntryRow entry={line.entry} supplier={suppliers.get(line.entry.supplierId)} />;
    }
  }

  return (
    <RowList
      data={lines}
      keyOf={({ key }) => key}
      typeOf={({ kind }) => kind}
      renderRow={renderLine}
      onRefresh={syncNow}
      header={
        <>
          <Tiles
            items={[
              {
                label: t('Milk today'),
                value: showQuantity(totals.litres),
                note: showEntries(totals.entries),
                testID: 'today-litres',
              },
              {
                label: t('Amount'),
                value: showMoney(totals.amount),
                note: showSuppliers(totals.suppliers),
                testID: 'today-amount',
              },
            ]}
          />
          {shifts.map(
            ({ shift, summary }) =>
              summary.entries > 0 && <ShiftCard key={shift} slot={{ date: today, shift }} summary={summary} />,
          )}
          {(entries.length > 0 || isSearching) && <SearchField label={t('Find a supplier')} {...field} />}
        </>
      }
      empty={
        !hasSynced ? (
          <Blank loading title={t('Fetching today’s entries')} />
        ) : isSearching ? (
          <Blank icon="magnify" title={t('No entry matches')} />
        ) : suppliers.size === 0 ? (
          <Blank
            icon="cow"
            title={t('No suppliers yet')}
            message={t('Add the farmers who bring milk, then record it here.')}
            action={{ label: t('Add supplier'), onPress: () => navigation.navigate('SupplierForm') }}
          />
        ) : (
          <Blank
            icon="water-outline"
            title={t('No milk yet today')}
            message={t('Press + when the first farmer comes.')}
          />
        )
      }
    />
  );
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Txt size={14} muted style={{ paddingTop: space.md }}>
      {text}
    </Txt>
  );
}
