import { dayOf, shiftAt, showDay, showMoney, showReading, showShiftSlot, t, type Day } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, type ReactNode } from 'react';
import { Column, Notice, Page, Txt } from '@/components';
import { space } from '@/constants/tokens';
import { useCounter, useFormView } from '@/src/hooks/useCounter';
import { useNewSupplier } from '@/src/hooks/useNewSupplier';
import { useRange } from '@/src/hooks/useRange';
import { useLocal } from '@/src/hooks/useRecords';
import { useClock, useWork } from '@/src/hooks/useSession';
import { Guard } from './Guard';
import { MilkTypeInput, Readings, ShiftInput, SmallInputs } from './Inputs';
import { EditNote, ShiftQuestion, Unsaved } from './Prompts';
import { SaveBar } from './SaveBar';
import { SupplierField } from './SupplierField';

/**
 * All that an ordinary entry needs stays in sight above the keyboard of a small phone. Neither a key press nor a save
 * draws the page again: each part reads its own values. `refusal` is why the server turned this entry down.
 */
export const EntryPage = memo(function EntryPage({ refusal }: { refusal?: string }): ReactNode {
  const { form } = useCounter();
  const { fixId, onSaved } = form.purpose;
  const { date, isEdit, isPast } = useFormView(({ typed }) => ({
    date: typed.date,
    isEdit: !!typed.editing || !!onSaved,
    isPast: !typed.setIn,
  }));
  const isOlder = useLocal(({ floor }) => date < floor);
  const addSupplier = useNewSupplier(form);
  const clock = useClock((now) => dayOf(now) + shiftAt(now));
  useEffect(() => form.desk.followClock(), [form, clock]);

  const title = fixId ? t('Fix entry') : isEdit ? t('Edit entry') : isPast ? t('Past date') : t('Add milk');
  return (
    <Page title={title} subtitle={showDay(date)} actions={<ShiftInput />} footer={<SaveBar />}>
      <Column gap={space.sm} style={{ marginTop: -6 }}>
        <Notice danger text={refusal} />
        <Unsaved />
        <ShiftQuestion />
        <SupplierField onAdd={addSupplier} />
        <Guard onAdd={addSupplier} />
        <Readings />
        <EditNote />
        <PreviousEntry />
        <NoRate />
        <MilkTypeInput />
        <SmallInputs />
        {isOlder && <OlderDay date={date} />}
      </Column>
    </Page>
  );
});

function PreviousEntry(): ReactNode {
  const { previous } = useFormView(({ previous }) => ({ previous }));
  if (!previous) return null;
  const last = t('Last: {{reading}}', { reading: showReading(previous) });
  return (
    <Txt size={14} muted testID="previous-entry">
      {`${last}\n${showShiftSlot(previous)} · ${showMoney(previous.amount)}`}
    </Txt>
  );
}

function NoRate(): ReactNode {
  const navigation = useNavigation();
  const isOwner = useWork().role === 'owner';
  const [text, isRefused] = useFormView(({ noRate, errors }) => [noRate, !!errors.rateOverride] as const);
  const toRates = { label: t('Milk rates'), onPress: () => navigation.navigate('MilkRates') };
  return <Notice text={text} danger={isRefused} action={isOwner ? toRates : undefined} />;
}

/** The duplicate guard needs the day's entries, which only the server has. */
function OlderDay({ date }: { date: Day }): ReactNode {
  const { lookout } = useCounter().form;
  const { rows, incomplete } = useRange('collections', { from: date, to: date });
  useEffect(() => lookout.setOlderEntries(rows), [lookout, rows]);
  return <Notice text={incomplete && `${incomplete} ${t('A second entry is caught when it syncs.')}`} />;
}
