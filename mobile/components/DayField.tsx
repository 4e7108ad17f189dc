import type { Day } from '@dairy/domain';
import type { ReactNode } from 'react';
import { DateInput } from './DateInput';
import { Labelled, type LabelledProps } from './Labelled';

export interface DayFieldProps extends LabelledProps {
  value: Day;
  onChange: (day: Day) => void;
  /** The calendar offers no day outside these. A browser lets one be typed, so forms still check. */
  min?: Day;
  max?: Day;
}

export function DayField(props: DayFieldProps): ReactNode {
  return (
    <Labelled {...props}>
      <DateInput {...props} />
    </Labelled>
  );
}
