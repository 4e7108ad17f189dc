import { reasonOf, t } from '@dairy/domain';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Gone, toast } from '@/components';
import { Desk } from '@/src/counter/desk';
import { counterOf } from '@/src/counter/draft';
import { startEdit, startFix } from '@/src/counter/start';
import { hasReadings, isOvertaken, type Typed } from '@/src/counter/typed';
import { CounterContext, useOpenForm } from '@/src/hooks/useCounter';
import { useLeaveGuard } from '@/src/hooks/useForm';
import { useWriteToFix } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { EntryPage } from './EntryPage';

type Params = NonNullable<ScreenProps<'EntryForm'>['route']['params']>;

export function EntryForm({ route: { params = {} } }: ScreenProps<'EntryForm'>): ReactNode {
  return params.entryId || params.fixId ? <OneEntry {...params} /> : <Queue {...params} />;
}

/** Stays open from one farmer to the next. */
function Queue({ supplierId, shift }: Params): ReactNode {
  const { local } = useWork();
  const counter = counterOf(local);
  const { desk, flush } = counter;
  const open = useOpenForm(counter);
  useLeaveGuard(
    () => hasReadings(desk.typed),
    () => desk.clear(),
  );

  useLayoutEffect(() => {
    const supplier = supplierId && local.state.getState().records.get('suppliers', supplierId);
    if (supplier) desk.setAside();
    desk.begin();
    const before = desk.typed;
    if (supplier && shift) desk.chooseShiftSlot({ shift });
    if (supplier) open.form.choose(supplier);
    else open.cursor.moveWhenDrawn('supplier');
    const appState = AppState.addEventListener('change', flush);
    return () => {
      // A latecomer's shift was no choice for the farmers who follow.
      if (supplier && !hasReadings(desk.typed) && !isOvertaken(before, desk.clock))
        desk.chooseShiftSlot({ shift: before.shift });
      appState.remove();
      flush();
    };
  }, [local, desk, flush, open, supplierId, shift]);

  return (
    <CounterContext value={open}>
      <EntryPage />
    </CounterContext>
  );
}

/** Edits an entry or fixes a refused one, then goes back. */
function OneEntry({ entryId = '', basis, fixId }: Params): ReactNode {
  const { local } = useWork();
  const refused = useWriteToFix(fixId);
  const [start] = useState(() => (refused ? startFix(local, refused) : startEdit(local, entryId, basis)));
  if (start) return <OneEntryPage start={start} fixId={fixId} reason={reasonOf(refused?.refusal?.error)} />;
  return <Gone title={t('Edit entry')} />;
}

function OneEntryPage({ start, fixId, reason }: { start: Typed; fixId?: string; reason?: string }): ReactNode {
  const { local } = useWork();
  const [counter] = useState(() => ({ desk: new Desk(local.now, start), flush: () => undefined }));
  const leave = useLeaveGuard(() => counter.desk.typed !== start);
  const [purpose] = useState(() => ({
    fixId,
    onSaved(): void {
      toast(t('Entry saved'));
      leave();
    },
  }));
  return (
    <CounterContext value={useOpenForm(counter, purpose)}>
      <EntryPage refusal={reason} />
    </CounterContext>
  );
}
