import { createContext, useContext, useLayoutEffect, useState } from 'react';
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

/** The same object for as long as the form is open. */
export interface OpenForm {
  form: CounterForm;
  cursor: Cursor<EntryField>;
}

export const CounterContext = createContext<OpenForm | null>(null);

export function useOpenForm(counter: Counter, purpose?: Purpose): OpenForm {
  const { local } = useWork();
  const [open] = useState((): OpenForm => {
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
  });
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
