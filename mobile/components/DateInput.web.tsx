import { showDay } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColourMode } from '@/src/theme';
import type { DayFieldProps } from './DayField';
import { FieldFace } from './FieldFace';

/** The browser's own date input lies unseen over our face, which writes the day the same way in every locale. */
export function DateInput({ label, value, onChange, min, max, error }: DayFieldProps): ReactNode {
  const mode = useColourMode();
  const [focused, setFocused] = useState(false);
  // Typing passes through values such as year 0002, which must stay in the input without reaching the form.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function change(typed: string): void {
    const whole = /^[12]\d{3}-\d\d-\d\d$/.test(typed);
    setUnfinished(whole ? null : typed);
    if (whole) onChange(typed);
  }

  return (
    <View>
      <View aria-hidden>
        <FieldFace text={showDay(value)} icon="calendar-blank-outline" error={error} focused={focused} />
      </View>
      <input
        type="date"
        aria-label={label}
        aria-invalid={!!error}
        required
        value={unfinished ?? value}
        min={min}
        max={max}
        onChange={(event) => change(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setUnfinished(null);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          cursor: 'pointer',
          fontSize: 16,
          colorScheme: mode,
        }}
      />
    </View>
  );
}
