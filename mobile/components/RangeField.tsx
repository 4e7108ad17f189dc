import { rangePresets, t, type Day, type DayRange } from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import { useMemo, type ReactNode } from 'react';
import { space } from '@/constants/tokens';
import { Choice } from './Choice';
import { DayField } from './DayField';
import { Column, Split } from './Layout';

interface RangeFieldProps {
  value: DayRange;
  onChange: (range: DayRange) => void;
  today: Day;
}

/** Moving one end past the other takes that end along, so the range is never backwards. */
export function RangeField({ value, onChange, today }: RangeFieldProps): ReactNode {
  const presets = useMemo(() => rangePresets(today), [today]);
  const { from, to } = value;
  return (
    <Column gap={space.xs}>
      <Choice
        variant="chips"
        label={t('Period')}
        options={presets.map(({ label }) => ({ value: label, label }))}
        value={presets.find(({ range }) => isEqual(range, { from, to }))?.label}
        onChange={(chosen) => onChange(presets.find(({ label }) => label === chosen)!.range)}
      />
      <Split minWidth={140}>
        <DayField
          hideLabel
          label={t('From')}
          value={from}
          onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
        />
        <DayField
          hideLabel
          label={t('To')}
          value={to}
          onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
        />
      </Split>
    </Column>
  );
}
