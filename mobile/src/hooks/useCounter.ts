import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Counter } from '@/src/counter/draft';
import { CounterForm, type Purpose } from '@/src/counter/form';
import type { FormView } from '@/src/counter/lookout';
import type { EntryField } from '@/src/counter/typed';
import { toast } from '@/src/dialogs';
import { Cursor } from '@/src/platform/cursor';
import { alarm, tick } from '@/src/platform/haptics';
import { useAskForDate, useDateCorrection } from './useDateCheck';
import { useWork } from './useSession';

export interface OpenForm {
  form: CounterForm;
  cursor: Cursor<EntryField>;
}

export const CounterContext = createContext<OpenForm | null>(null);

/** `counter` and `purpose` must stay the same objects from one render to the next. */
export function useOpenForm(counter: Counter, purpose?: Purpose): OpenForm {
  const { local } = useWork();
  // The session opens a new store, under the same screens, whenever the member's details change.
  const open = useMemo((): OpenForm => {
    const cursor = new Cursor<EntryField>();
    const controls = {
      focus: (field: EntryField) => cursor.move(field),
      focusWhenDrawn: (field: EntryField) => cursor.moveWhenDrawn(field),
      alarm(): void {
        cursor.remove();
        alarm();
      },
      tick,
      say: toast,
    };
    return { cursor, form: new CounterForm(counter, local, controls, purpose) };
  }, [counter, local, purpose]);
  useLayoutEffect(() => open.form.open(), [open]);
  useLayoutEffect(() => open.cursor.watch(), [open]);
  useAskForDate(() => open.form.stopForDate());
  useDateCorrection(() => open.form.resumeWithDate());
  return open;
}

export function useCounter(): OpenForm {
  return useContext(CounterContext)!;
}

/** Part of what the form shows. The component is drawn again only when that value, or one of its fields, changes. */
export function useFormView<Value>(select: (view: FormView) => Value): Value {
  return useStore(useCounter().form.lookout.state, useShallow(select));
}
