import { SHIFT_NAMES, type Day } from '@dairy/domain';
import { memo, useCallback, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Choice, DateField, optionsOf, TextField, type TextFieldProps } from '@/components';
import type { Desk } from '@/src/counter/desk';
import type { EntryField } from '@/src/counter/typed';
import type { CounterForm } from '@/src/hooks/useCounter';

// Each of these reads its own value from the desk, so that a key press or a save draws only the fields that it changes.

/** What all the text fields of one form share. It stays the same object. */
export type Wiring = Pick<CounterForm, 'inputs' | 'next'> & { desk: Desk };

type EntryInputProps = { name: EntryField; wiring: Wiring } & Omit<TextFieldProps, 'value' | 'onChange'>;

export const EntryInput = memo(function EntryInput({ name, wiring, ...field }: EntryInputProps): ReactNode {
  const { desk, inputs, next } = wiring;
  const register = useCallback((input: TextInput | null) => void inputs.set(name, input), [inputs, name]);
  return (
    <TextField
      ref={register}
      kind="decimal"
      value={useStore(desk.state, ({ typed }) => typed[name])}
      onChange={(text) => desk.set({ [name]: text, ...(name === 'supplier' && { supplierId: null }) })}
      onSubmit={() => next(name)}
      {...field}
    />
  );
});

export function ShiftInput({ desk }: { desk: Desk }): ReactNode {
  return (
    <Choice
      hideLabel
      label="Shift"
      options={optionsOf(SHIFT_NAMES)}
      value={useStore(desk.state, ({ typed }) => typed.shift)}
      onChange={(shift) => desk.chooseShiftSlot({ shift })}
    />
  );
}

interface DayInputProps {
  desk: Desk;
  today: Day;
  error?: string;
}

export const DayInput = memo(function DayInput({ desk, today, error }: DayInputProps): ReactNode {
  const value = useStore(desk.state, ({ typed }) => typed.date);
  return (
    <DateField
      label="Date"
      value={value}
      max={today}
      error={value > today ? 'The date cannot be in the future.' : error}
      onChange={(date) => desk.chooseShiftSlot({ date })}
    />
  );
});
