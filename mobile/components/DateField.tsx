import type { Day } from '@dairy/domain';
import type { ReactNode } from 'react';
import { DateInput } from './DateInput';
import { Labelled, type LabelledProps } from './Labelled';

export interface DateFieldProps extends LabelledProps {
  value: Day;
  onChange: (day: Day) => void;
  /** The calendar offers no day outside these. A browser lets one be typed, so forms still check. */
  min?: Day;
  max?: Day;
}

export function DateField(props: DateFieldProps): ReactNode {
  return (
    <Labelled {...props}>
      <DateInput {...props} />
    </Labelled>
  );
}
