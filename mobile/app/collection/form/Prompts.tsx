import { MILK_TYPE_NAMES, secondRecord, showMoney, showReading, showSupplier, showShiftSlot } from '@dairy/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Column, Notice, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import type { Desk } from '@/src/counter/desk';
import { activeOf } from '@/src/counter/review';
import type { CounterForm } from '@/src/hooks/useCounter';
import type { AddSupplier } from '@/src/hooks/useNewSupplier';
import { useWork } from '@/src/hooks/useSession';
import { usePalette } from '@/src/theme';

interface PromptProps {
  testID: string;
  title: string;
  message: string;
  children: ReactNode;
}

/** A question in the form itself. Save waits for its answer. */
function Prompt({ testID, title, message, children }: PromptProps): ReactNode {
  const palette = usePalette();
  return (
    <View testID={testID} style={{ backgroundColor: palette.dangerTile, borderRadius: corner.md, padding: space.md }}>
      <View role="alert" aria-live="polite">
        <Txt semibold danger>
          {title}
        </Txt>
        <Txt size={14}>{message}</Txt>
      </View>
      {children ? (
        <Column gap={space.xs} style={{ marginTop: space.sm }}>
          {children}
        </Column>
      ) : null}
    </View>
  );
}

/** One entry for each supplier, date and shift. */
export function Guard({ form, onAdd }: { form: CounterForm; onAdd: AddSupplier }): ReactNode {
  const { holder, supplier, target } = form.review;
  if (!holder || !supplier) return null;
  const second = secondRecord(activeOf(form.suppliers), supplier);
  const { id, number } = second;
  const milk = `${MILK_TYPE_NAMES[second.milkType]} milk`;
  return (
    <Prompt
      testID="duplicate-guard"
      title={`Already has ${holder.shift === 'morning' ? 'a morning' : 'an evening'} entry`}
      message={`${showReading(holder)} · ${showMoney(holder.amount)}`}
    >
      {!target && (
        <>
          <Button label="Edit existing entry" onPress={form.editHolder} />
          {id && number ? (
            <Button
              variant="link"
              label={`${milk}? Use number ${number}`}
              onPress={() => form.choose({ id, number })}
            />
          ) : (
            <Button variant="link" label={`${milk} too? Add a second record`} onPress={() => onAdd(second)} />
          )}
        </>
      )}
    </Prompt>
  );
}

/** Noon or midnight passed while the entry was half typed. */
export function ShiftQuestion({ desk, form: { typed, newShiftSlot } }: { desk: Desk; form: CounterForm }): ReactNode {
  const { role } = useWork();
  if (!newShiftSlot) return null;
  const sameDay = typed.date === newShiftSlot.date;
  const mayKeep = sameDay || role === 'owner';
  return (
    <Prompt
      testID="turn-question"
      title={sameDay ? 'The shift has changed' : 'The day has changed'}
      message={
        mayKeep
          ? 'Which shift is this entry for?'
          : `This was begun for ${showShiftSlot(typed)}. Only the owner can record for that day now.`
      }
    >
      {mayKeep && (
        <Button label={`Keep in ${showShiftSlot(typed)}`} onPress={() => desk.set({ keptIn: newShiftSlot })} />
      )}
      <Button
        variant="outline"
        label={`Move to ${showShiftSlot(newShiftSlot)}`}
        onPress={() => desk.chooseShiftSlot(newShiftSlot)}
      />
    </Prompt>
  );
}

/** What Save would replace. */
export function EditNote({ form, onCancel }: { form: CounterForm; onCancel?: () => void }): ReactNode {
  const { target } = form.review;
  return (
    target && (
      <Notice
        icon="pencil-outline"
        text={`This replaces ${showReading(target)} · ${showMoney(target.amount)}`}
        action={onCancel && { label: 'Cancel', onPress: onCancel }}
      />
    )
  );
}

/** Entries that were typed and are not saved: the one in the form, and any set aside. */
export function Unsaved({ desk, form }: { desk: Desk; form: CounterForm }): ReactNode {
  return (
    <>
      {form.aside.map(({ id, supplier, supplierId, litres, note = '' }) => {
        const known = form.suppliers.find((other) => other.id === supplierId);
        return (
          <Notice
            key={id}
            danger
            text={`Still to save: ${known ? showSupplier(known) : supplier}${litres && `, ${litres} L`}. ${note}`}
            action={{ label: 'Bring back', onPress: () => desk.bringBack(id) }}
          />
        );
      })}
      <Notice text={form.typed.note} action={{ label: 'Clear', onPress: form.clear }} />
    </>
  );
}
