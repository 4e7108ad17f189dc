import { SHIFT_NAMES, SHIFTS, showDay, showMoney, showReading, showTurn } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { Choice, Column, DateField, Notice, Page, Split, TextField, Txt, type TextFieldProps } from '@/components';
import { space } from '@/constants/tokens';
import type { Desk } from '@/src/counter/desk';
import type { EntryField } from '@/src/counter/typed';
import type { CounterForm } from '@/src/hooks/useCounter';
import { useNewSupplier } from '@/src/hooks/useNewSupplier';
import { useToday, useWork } from '@/src/hooks/useSession';
import { EditNote, Guard, TurnQuestion, Unsaved } from './Prompts';
import { SaveBar } from './SaveBar';
import { SupplierField } from './SupplierField';

interface EntryPageProps {
  title: string;
  desk: Desk;
  form: CounterForm;
  inQueue?: boolean;
  /** Why the server turned this entry down. */
  refusal?: string;
}

const SHIFT_OPTIONS = SHIFTS.map((value) => ({ value, label: SHIFT_NAMES[value] }));

/** All that an ordinary entry needs stays in sight above the keyboard of a small phone. */
export function EntryPage({ title, desk, form, inQueue, refusal }: EntryPageProps): ReactNode {
  const { role } = useWork();
  const navigation = useNavigation();
  const today = useToday();
  const { typed, errors, review, previous, focus } = form;
  const addSupplier = useNewSupplier(form);
  const [inputs] = useState(() => new Map<EntryField, TextInput | null>());

  useEffect(() => {
    if (focus.field) inputs.get(focus.field)?.focus();
    else Keyboard.dismiss();
  }, [focus, inputs]);

  const field = (name: EntryField): Omit<TextFieldProps, 'label'> => ({
    ref: (input) => void inputs.set(name, input),
    kind: 'decimal',
    value: typed[name],
    error: errors[name],
    onChange: (text) => desk.set({ [name]: text, ...(name === 'supplier' && { supplierId: null }) }),
    onSubmit: () => form.next(name),
  });

  return (
    <Page
      title={title}
      subtitle={showDay(typed.date)}
      actions={
        <Choice
          hideLabel
          label="Shift"
          options={SHIFT_OPTIONS}
          value={typed.shift}
          onChange={(shift) => desk.chooseTurn({ shift })}
        />
      }
      footer={<SaveBar form={form} />}
    >
      <Column gap={space.sm} style={{ marginTop: -6 }}>
        <Notice danger text={refusal} />
        <Unsaved desk={desk} form={form} />
        <TurnQuestion desk={desk} form={form} />
        <SupplierField input={field('supplier')} form={form} onAdd={addSupplier} />
        <Guard form={form} onAdd={addSupplier} />
        <Split minWidth={90}>
          <TextField label="Litres" {...field('litres')} />
          <TextField label="Fat %" {...field('fatPct')} />
          <TextField label="SNF %" returnKeyType="done" {...field('snfPct')} />
        </Split>
        <EditNote form={form} onCancel={inQueue ? form.clear : undefined} />
        {previous && (
          <Txt size={14} muted testID="previous-entry">
            {`Last: ${showReading(previous)}\n${showTurn(previous)} · ${showMoney(previous.amount)}`}
          </Txt>
        )}
        {!errors.rateOverride && (
          <Notice
            text={review.noRate}
            action={
              role === 'owner' ? { label: 'Milk rates', onPress: () => navigation.navigate('MilkRates') } : undefined
            }
          />
        )}
        <Split minWidth={140}>
          <TextField
            label="Rate override"
            placeholder={review.noRate ? '₹ a litre' : 'Optional'}
            returnKeyType="done"
            {...field('rateOverride')}
            error={review.problems.rateOverride && errors.rateOverride}
          />
          {role === 'owner' && (
            <DateField
              label="Date"
              value={typed.date}
              max={today}
              error={typed.date > today ? 'The date cannot be in the future.' : review.problems.date}
              onChange={(date) => desk.chooseTurn({ date })}
            />
          )}
        </Split>
        <Notice text={form.incomplete && `${form.incomplete} A second entry is caught when it syncs.`} />
      </Column>
    </Page>
  );
}
