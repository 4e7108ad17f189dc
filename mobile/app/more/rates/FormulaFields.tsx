import { rateTermsInput, readTyped, showTenthStep } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Split, TextField, Toggle } from '@/components';
import type { Form } from '@/src/hooks/useForm';
import type { CardValues } from './cardValues';

/** Many dairies say "point" for 0.1%, so the unit is named and the small step is worked out beside it. */
function stepHelp(typed: string, of: string): string {
  const perPoint = rateTermsInput.shape.perFatPoint.safeParse(readTyped(typed)).data;
  const unit = `A point is 1% ${of}`;
  return typeof perPoint === 'number' ? `${unit}: ${showTenthStep(perPoint)} for each 0.1%.` : `${unit}, not 0.1%.`;
}

export function FormulaFields({ form }: { form: Form<CardValues> }): ReactNode {
  const { withSnf, perFatPoint, perSnfPoint } = form.values;
  return (
    <>
      <Split>
        <TextField kind="decimal" label="Base rate" help="₹ a litre" {...form.field('baseRate')} />
        <TextField kind="decimal" label="Base fat %" help="Earns the base rate" {...form.field('baseFat')} />
      </Split>
      <TextField
        kind="decimal"
        label="Rate per fat point"
        help={stepHelp(perFatPoint, 'fat')}
        {...form.field('perFatPoint')}
      />
      <Toggle label="Pay for SNF too" {...form.field('withSnf')} />
      {withSnf && (
        <>
          <TextField kind="decimal" label="Base SNF %" {...form.field('baseSnf')} />
          <TextField
            kind="decimal"
            label="Rate per SNF point"
            help={stepHelp(perSnfPoint, 'SNF')}
            {...form.field('perSnfPoint')}
          />
        </>
      )}
    </>
  );
}
