import { dayOf, shiftAt, showMoney, showReading, showShiftSlot, showSupplier, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Column, Notice, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import { needsShiftSlot } from '@/src/counter/typed';
import { useCounter, useFormView } from '@/src/hooks/useCounter';
import { useClock, useWork } from '@/src/hooks/useSession';
import { usePalette } from '@/src/theme';

interface PromptProps {
  testID: string;
  title: string;
  message: string;
  children: ReactNode;
}

/** A question in the form itself. Save waits for its answer. */
export function Prompt({ testID, title, message, children }: PromptProps): ReactNode {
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

/** Noon or midnight passed while the entry was half typed. */
export function ShiftQuestion(): ReactNode {
  const { desk } = useCounter().form;
  const { role } = useWork();
  const now = { date: useClock(dayOf), shift: useClock(shiftAt) };
  const begun = useFormView(
    ({ typed }) => needsShiftSlot(typed, desk.clock) && { date: typed.date, shift: typed.shift },
  );
  if (!begun) return null;
  const sameDay = begun.date === now.date;
  const mayKeep = sameDay || role === 'owner';
  const [was, is] = [{ shift: showShiftSlot(begun) }, { shift: showShiftSlot(now) }];
  return (
    <Prompt
      testID="shift-question"
      title={sameDay ? t('The shift has changed') : t('The day has changed')}
      message={
        mayKeep
          ? t('Which shift is this entry for?')
          : t('This was begun for {{shift}}. Only the owner can record for that day now.', was)
      }
    >
      {mayKeep && <Button label={t('Keep in {{shift}}', was)} onPress={() => desk.set({ keptIn: now })} />}
      <Button variant="outline" label={t('Move to {{shift}}', is)} onPress={() => desk.chooseShiftSlot(now)} />
    </Prompt>
  );
}

/** What Save would replace, or add to. */
export function EditNote(): ReactNode {
  const { form } = useCounter();
  const { target, addsCan, sum } = useFormView(({ target, typed: { addsCan }, can }) => ({
    target,
    addsCan,
    sum: addsCan && can && showReading(can),
  }));
  if (!target) return null;
  const entry = `${showReading(target)} · ${showMoney(target.amount)}`;
  return (
    <>
      {!!sum && (
        <Txt size={14} semibold>
          {t('Together: {{sum}}', { sum })}
        </Txt>
      )}
      <Notice
        icon={addsCan ? 'plus' : 'pencil-outline'}
        text={addsCan ? t('This can is added to {{entry}}', { entry }) : t('This replaces {{entry}}', { entry })}
        action={form.purpose.onSaved ? undefined : { label: t('Cancel'), onPress: () => form.clear() }}
      />
    </>
  );
}

/** Entries that were typed and are not saved: the one in the form, and any set aside. */
export function Unsaved(): ReactNode {
  const { form } = useCounter();
  const shown = useFormView(({ aside, typed }) => ({ aside, note: typed.note }));
  return (
    <>
      {shown.aside.map(({ id, supplier, supplierId, litres, note = '' }) => {
        const known = form.view.suppliers.find((other) => other.id === supplierId);
        const entry = [known ? showSupplier(known) : supplier, litres && `${litres} ${t('L')}`].filter(Boolean);
        return (
          <Notice
            key={id}
            danger
            text={`${t('Still to save: {{entry}}.', { entry: entry.join(', ') })} ${note}`}
            action={{ label: t('Bring back'), onPress: () => form.desk.bringBack(id) }}
          />
        );
      })}
      <Notice text={shown.note} action={{ label: t('Clear'), onPress: () => form.clear() }} />
    </>
  );
}
