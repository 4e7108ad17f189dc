import {
  SHIFT_NAMES,
  shiftAt,
  shiftSummary,
  showCount,
  showMoney,
  showQuantity,
  usualButAbsent,
  type Collection,
  type Shift,
  type ShiftSummary,
  type Supplier,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { SupplierRow } from '@/app/more/suppliers/SupplierRow';
import { Blank, Button, Column, Heading, RowList, Tiles, Txt } from '@/components';
import { space } from '@/constants/tokens';
import { useHabit } from '@/src/hooks/useHabit';
import { useCachedRange, useHasSynced, useRowsById } from '@/src/hooks/useRecords';
import { useClock, useToday, useWork } from '@/src/hooks/useSession';
import { EntryRow } from './EntryRow';
import { ShiftFigures } from './ShiftFigures';

type Line = { key: string; shift: Shift } & (
  | { kind: 'shift'; summary: ShiftSummary }
  | { kind: 'absence'; count: number }
  | { kind: 'absent'; supplier: Supplier }
  | { kind: 'recorded' }
  | { kind: 'entry'; entry: Collection }
);

/** A longer list of who is still to come stays folded, so that it cannot bury the entries. */
const MOST_UNFOLDED = 3;

function linesOf(shift: Shift, entries: Collection[], absent: Supplier[], unfolded: boolean): Line[] {
  if (entries.length + absent.length === 0) return [];
  const lines: Line[] = [{ key: shift, shift, kind: 'shift', summary: shiftSummary(entries) }];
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
  const habit = useHabit(today);
  const [unfolded, setUnfolded] = useState<Shift>();

  const totals = useMemo(() => shiftSummary(entries), [entries]);
  const lines = useMemo(() => {
    // The shift in progress comes first.
    const shifts: Shift[] = shiftNow === 'morning' ? ['morning', 'evening'] : ['evening', 'morning'];
    return shifts.flatMap((shift) => {
      const own = entries.filter((entry) => entry.shift === shift);
      const hasBegun = shift === 'morning' || shift === shiftNow || own.length > 0;
      const absent = hasBegun ? usualButAbsent([...suppliers.values()], habit, today, shift) : [];
      return linesOf(shift, own, absent, unfolded === shift);
    });
  }, [entries, habit, suppliers, today, shiftNow, unfolded]);

  function renderLine(line: Line): ReactElement {
    const { shift } = line;
    switch (line.kind) {
      case 'shift':
        return (
          <Column gap={0} style={{ paddingTop: space.sm }}>
            <Heading title={SHIFT_NAMES[shift]} />
            {line.summary.entries > 0 && <ShiftFigures testID={`${shift}-summary`} summary={line.summary} />}
          </Column>
        );
      case 'absence': {
        const label = `${line.count} usual ${line.count === 1 ? 'supplier has' : 'suppliers have'} not come yet`;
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
        return <Caption text="Recorded" />;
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
        <Tiles
          items={[
            {
              label: 'Milk today',
              value: showQuantity(totals.litres),
              note: showCount(totals.entries, 'entry', 'entries'),
              testID: 'today-litres',
            },
            {
              label: 'Amount',
              value: showMoney(totals.amount),
              note: showCount(totals.suppliers, 'supplier'),
              testID: 'today-amount',
            },
          ]}
        />
      }
      empty={
        !hasSynced ? (
          <Blank loading title="Fetching today’s entries" />
        ) : suppliers.size === 0 ? (
          <Blank
            icon="cow"
            title="No suppliers yet"
            message="Add the farmers who bring milk, then record it here."
            action={{ label: 'Add supplier', onPress: () => navigation.navigate('SupplierForm') }}
          />
        ) : (
          <Blank icon="water-outline" title="No milk yet today" message="Press + when the first farmer comes." />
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
