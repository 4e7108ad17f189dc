import { addDays, dayField, firstProblem, SHIFT_NAMES, t, type Shift } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { Button, Choice, DayField, optionsOf, Sheet, Txt } from '@/components';
import { useDateQuestion, type DateQuestion as Question } from '@/src/hooks/useDateCheck';

/** Beyond this, a clock is more likely wrong than the app unused. */
const LIKELY_DAYS_AWAY = 30;

export function DateQuestion(): ReactNode {
  const question = useDateQuestion();
  return question && <Asked {...question} />;
}

function Asked({ lastDay, phoneSays, answer, dismiss }: Question): ReactNode {
  const isLikely = phoneSays.date > lastDay && phoneSays.date <= addDays(lastDay, LIKELY_DAYS_AWAY);
  const [date, setDate] = useState(isLikely ? phoneSays.date : lastDay);
  // Nothing is chosen at first, so that keys or taps meant for the form cannot answer.
  const [shift, setShift] = useState<Shift>();
  const { error } = dayField.safeParse(date);
  return (
    <Sheet
      open
      title={t('What is today’s date?')}
      onClose={dismiss}
      footer={
        <Button
          label={t('Use this date')}
          disabled={!shift || !!error}
          onPress={() => answer({ date, shift: shift! })}
        />
      }
    >
      <Txt muted>
        {t('The app last ran on {{last, day}}, and the phone’s clock now says {{now, day}}. It may be wrong.', {
          last: lastDay,
          now: phoneSays.date,
        })}
      </Txt>
      <DayField label={t('Today’s date')} value={date} onChange={setDate} error={error && firstProblem(error)} />
      <Choice label={t('Time of day')} options={optionsOf(SHIFT_NAMES)} value={shift} onChange={setShift} />
    </Sheet>
  );
}
