import { reasonOf } from '@dairy/domain';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { ScreenProps } from '@/app/params';
import { Gone, toast } from '@/components';
import { Desk } from '@/src/counter/desk';
import { counterOf } from '@/src/counter/draft';
import { startEdit, startFix } from '@/src/counter/start';
import { hasReadings, type Typed } from '@/src/counter/typed';
import { useCounter } from '@/src/hooks/useCounter';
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
  const form = useCounter(counter, {});
  const [choose] = useState(() => form.choose);
  useLeaveGuard(
    () => hasReadings(desk.typed),
    () => desk.clear(),
  );

  useLayoutEffect(() => {
    const supplier = supplierId && local.state.getState().records.get('suppliers', supplierId);
    if (supplier) desk.setAside();
    desk.begin();
    if (supplier) {
      if (shift) desk.chooseShiftSlot({ shift });
      choose(supplier);
    }
    const appState = AppState.addEventListener('change', flush);
    return () => {
      appState.remove();
      flush();
    };
  }, [local, desk, flush, choose, supplierId, shift]);

  const title = form.typed.editing ? 'Edit entry' : form.typed.setIn ? 'Add milk' : 'Past date';
  return <EntryPage title={title} desk={desk} form={form} inQueue />;
}

/** Edits an entry or fixes a refused one, then goes back. */
function OneEntry({ entryId = '', basis, fixId }: Params): ReactNode {
  const { local } = useWork();
  const refused = useWriteToFix(fixId);
  const [start] = useState(() => (refused ? startFix(local, refused) : startEdit(local, entryId, basis)));
  if (start) return <OneEntryPage start={start} fixId={fixId} reason={reasonOf(refused?.refusal?.error)} />;
  return <Gone title="Edit entry" />;
}

function OneEntryPage({ start, fixId, reason }: { start: Typed; fixId?: string; reason?: string }): ReactNode {
  const { local } = useWork();
  const [desk] = useState(() => new Desk(local.now, start));
  const leave = useLeaveGuard(useStore(desk.state, ({ typed }) => typed !== start));
  function onSaved(): void {
    toast('Entry saved');
    leave();
  }
  const form = useCounter({ desk, flush: () => undefined }, { fixId, onSaved });
  return <EntryPage title={fixId ? 'Fix entry' : 'Edit entry'} desk={desk} form={form} refusal={reason} />;
}
