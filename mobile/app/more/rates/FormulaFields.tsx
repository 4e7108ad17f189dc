import { msg, rateTermsInput, readTyped, showTenthStep, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Split, TextField, Toggle } from '@/components';
import type { Form } from '@/src/hooks/useForm';
import type { CardValues } from './cardValues';

/** Many dairies say "point" for 0.1%, so the unit is named and the small step is worked out beside it. */
function stepHelp(typed: string, of: string): string {
  const perPoint = rateTermsInput.shape.perFatPoint.safeParse(readTyped(typed)).data;
  return typeof perPoint === 'number'
    ? t('A point is 1% {{of, word}}: {{step}} for each 0.1%.', { of, step: showTenthStep(perPoint) })
    : t('A point is 1% {{of, word}}, not 0.1%.', { of });
}

export function FormulaFields({ form }: { form: Form<CardValues> }): ReactNode {
  const { withSnf, perFatPoint, perSnfPoint } = form.values;
  return (
    <>
      <Split>
        <TextField kind="decimal" label={t('Base rate')} help={t('₹ a litre')} {...form.field('baseRate')} />
        <TextField kind="decimal" label={t('Base fat %')} help={t('Earns the base rate')} {...form.field('baseFat')} />
      </Split>
      <TextField
        kind="decimal"
        label={t('Rate per fat point')}
        help={stepHelp(perFatPoint, msg('fat'))}
        {...form.field('perFatPoint')}
      />
      <Toggle label={t('Pay for SNF too')} {...form.field('withSnf')} />
      {withSnf && (
        <>
          <TextField kind="decimal" label={t('Base SNF %')} {...form.field('baseSnf')} />
          <TextField
            kind="decimal"
            label={t('Rate per SNF point')}
            help={stepHelp(perSnfPoint, msg('SNF'))}
            {...form.field('perSnfPoint')}
          />
        </>
      )}
    </>
  );
}
