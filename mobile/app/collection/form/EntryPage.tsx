import { showDay, showMoney, showReading, showShiftSlot } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Column, Notice, Page, Split, Txt } from '@/components';
import { space } from '@/constants/tokens';
import type { Desk } from '@/src/counter/desk';
import type { CounterForm } from '@/src/hooks/useCounter';
import { useNewSupplier } from '@/src/hooks/useNewSupplier';
import { useToday, useWork } from '@/src/hooks/useSession';
import { useSteady } from '@/src/hooks/useSteady';
import { DayInput, EntryInput, ShiftInput, type Wiring } from './Inputs';
import { EditNote, Guard, ShiftQuestion, Unsaved } from './Prompts';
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

/** All that an ordinary entry needs stays in sight above the keyboard of a small phone. */
export function EntryPage({ title, desk, form, inQueue, refusal }: EntryPageProps): ReactNode {
  const { role } = useWork();
  const navigation = useNavigation();
  const today = useToday();
  const { typed, errors, review, previous, inputs, focus } = form;
  const addSupplier = useNewSupplier(form);
  const next = useSteady(form.next);
  const wiring = useMemo((): Wiring => ({ desk, next, inputs }), [desk, next, inputs]);
  const shiftInput = useMemo(() => <ShiftInput desk={desk} />, [desk]);

  useEffect(() => {
    if (focus.field) wiring.inputs.get(focus.field)?.focus();
    else Keyboard.dismiss();
  }, [focus, wiring]);

  return (
    <Page title={title} subtitle={showDay(typed.date)} actions={shiftInput} footer={<SaveBar form={form} />}>
      <Column gap={space.sm} style={{ marginTop: -6 }}>
        <Notice danger text={refusal} />
        <Unsaved desk={desk} form={form} />
        <ShiftQuestion desk={desk} form={form} />
        <SupplierField wiring={wiring} form={form} onAdd={addSupplier} />
        <Guard form={form} onAdd={addSupplier} />
        <Split minWidth={90}>
          <EntryInput label="Litres" name="litres" wiring={wiring} error={errors.litres} />
          <EntryInput label="Fat %" name="fatPct" wiring={wiring} error={errors.fatPct} />
          <EntryInput label="SNF %" returnKeyType="done" name="snfPct" wiring={wiring} error={errors.snfPct} />
        </Split>
        <EditNote form={form} onCancel={inQueue ? form.clear : undefined} />
        {previous && (
          <Txt size={14} muted testID="previous-entry">
            {`Last: ${showReading(previous)}\n${showShiftSlot(previous)} · ${showMoney(previous.amount)}`}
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
          <EntryInput
            label="Rate override"
            placeholder={review.noRate ? '₹ a litre' : 'Optional'}
            returnKeyType="done"
            name="rateOverride"
            wiring={wiring}
            error={review.problems.rateOverride && errors.rateOverride}
          />
          {role === 'owner' && <DayInput desk={desk} today={today} error={review.problems.date} />}
        </Split>
        <Notice text={form.incomplete && `${form.incomplete} A second entry is caught when it syncs.`} />
      </Column>
    </Page>
  );
}
