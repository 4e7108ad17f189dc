import { currentLanguage, showDay, t, type Day } from '@dairy/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useColourMode, usePalette } from '@/src/theme';
import type { DayFieldProps } from './DayField';
import { FieldFace } from './FieldFace';
import { Sheet } from './Sheet';
import { Touch } from './Touch';

// The system's calendar works in the phone's zone, so a day goes in and comes out by its local year, month and date.
function toLocalDate(day: Day, time = '12:00'): Date {
  return new Date(`${day}T${time}:00`);
}

function fromLocalDate(date: Date): Day {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

export function DateInput({ label, value, onChange, min, max, error }: DayFieldProps): ReactNode {
  const palette = usePalette();
  const mode = useColourMode();
  const [open, setOpen] = useState(false);
  const calendar = {
    value: toLocalDate(value),
    minimumDate: min ? toLocalDate(min, '00:00') : undefined,
    maximumDate: max ? toLocalDate(max, '23:59') : undefined,
    onValueChange: (_event: unknown, date: Date): void => onChange(fromLocalDate(date)),
  };

  function show(): void {
    Keyboard.dismiss();
    // Android's calendar is in the phone's language, and takes no other. Only its buttons can follow the app's.
    const buttons = { positiveButton: { label: t('OK') }, negativeButton: { label: t('Cancel') } };
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...calendar, ...buttons, mode: 'date' });
    else setOpen(true);
  }

  return (
    <>
      <Touch aria-label={label} aria-valuetext={showDay(value)} onPress={show}>
        <FieldFace text={showDay(value)} icon="calendar-blank-outline" error={error} />
      </Touch>
      {/* Turning the month or year wheel also reports a day, so the sheet stays until it is closed. */}
      <Sheet open={open} title={label} closeLabel={t('Done')} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...calendar}
          mode="date"
          display="inline"
          locale={`${currentLanguage()}-IN`}
          themeVariant={mode}
          accentColor={mode === 'dark' ? undefined : palette.action}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
