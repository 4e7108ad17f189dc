import { showMoney, showQuantity, showSupplier } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Inline, Notice, SyncBadge, Tag, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import type { Review } from '@/src/counter/review';
import type { CounterForm } from '@/src/hooks/useCounter';
import { useLocal, useIsWaiting } from '@/src/hooks/useRecords';
import { useSteady } from '@/src/hooks/useSteady';
import { usePalette } from '@/src/theme';

/** Pinned above the keyboard: the last save, the live sum, and Save. */
export function SaveBar({ form }: { form: CounterForm }): ReactNode {
  const failure = form.errors[''];
  const save = useSteady(() => void form.save());
  const undo = useSteady(form.undo);
  // No spinner: the form is ready for the next farmer before the disk answers.
  const saveButton = useMemo(() => <Button label="Save" onPress={save} />, [save]);
  return (
    <>
      {failure ? <Notice danger text={failure} /> : <LastLine lastSave={form.lastSave} onUndo={undo} />}
      <Inline>
        <LiveSum review={form.review} />
        <View style={{ minWidth: 104 }}>{saveButton}</View>
      </Inline>
    </>
  );
}

function LiveSum({ review: { litres, rate, amount, noRate, target } }: { review: Review }): ReactNode {
  const palette = usePalette();
  const working = rate
    ? `${litres ? showQuantity(litres) : '– L'} × ${showMoney(rate)}`
    : noRate
      ? 'No rate'
      : 'Litres × rate';
  return (
    <View testID="working" aria-live="polite" style={[styles.sum, { backgroundColor: palette.tile }]}>
      <Txt size={14} muted danger={!!noRate}>
        {working}
      </Txt>
      <View style={styles.amounts}>
        {target && <Txt size={14} muted>{`was ${showMoney(target.amount)}`}</Txt>}
        <Txt size={20} semibold muted={!amount}>
          {amount ? showMoney(amount) : '₹ –'}
        </Txt>
      </View>
    </View>
  );
}

const LastLine = memo(function LastLine({
  lastSave,
  onUndo,
}: {
  lastSave: CounterForm['lastSave'];
  onUndo: () => unknown;
}): ReactNode {
  const navigation = useNavigation();
  const last = useStore(lastSave);
  const waiting = useIsWaiting(last?.entry.id);
  const refused = useLocal(({ writes }) =>
    writes.some(({ refusal, targetId, payload }) => refusal && (targetId ?? payload.id) === last?.entry.id),
  );
  // The same element each time, so that only the words are drawn again for the next farmer.
  const undoButton = useMemo(() => <Button variant="link" label="Undo" onPress={onUndo} />, [onUndo]);
  if (!last) return null;
  const { entry, supplier } = last;
  return (
    <View testID="last-save" role="status" style={styles.last}>
      <View style={styles.lastWords}>
        <Txt size={14} muted numberOfLines={1}>
          {showSupplier(supplier)}
        </Txt>
        <Txt size={14} semibold>{`${showQuantity(entry.litres)} · ${showMoney(entry.amount)}`}</Txt>
      </View>
      {refused ? (
        <Tag danger label="needs attention" onPress={() => navigation.navigate('Sync')} />
      ) : (
        <>
          {waiting ? <SyncBadge id={entry.id} /> : <Tag icon="check" label="saved" />}
          {undoButton}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sum: { flex: 1, borderRadius: corner.md, paddingHorizontal: space.md, paddingTop: 3 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm, marginTop: -4 },
  last: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: -space.sm },
  lastWords: { flex: 1, minWidth: 88 },
});
