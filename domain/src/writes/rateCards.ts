import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, dayField, decimalField, LIMITS, ownId } from '../fields';
import { msg } from '../language/translate';
import { HIGHEST_RATE, type RateTerms } from '../rates';
import { brokenRule } from '../refusal';
import { nextRank } from '../schedule';
import { MILK_TYPES, type RateCard } from '../tables';
import { defineRule } from '../write';

export const cardPercent = (label: string): z.ZodType<number, string> => decimalField(label, 1, 0, 1000);
export const cardRate = (label: string): z.ZodType<number, string> => decimalField(label, 2, 0, HIGHEST_RATE);

export const CHART_TOO_BIG = `A chart can have at most ${LIMITS.chartRows} fat rows and ${LIMITS.chartColumns} SNF columns.`;

function chartSteps(label: string, most: number): z.ZodType<number[], string[]> {
  return z
    .array(cardPercent(label))
    .min(1, `The chart needs at least one ${label} value.`)
    .max(most, CHART_TOO_BIG)
    .refine(
      (steps) => steps.every((step, index) => index === 0 || step > steps[index - 1]!),
      `${label} values must rise, with none repeated.`,
    );
}

const chartInput = z
  .object({
    fat: chartSteps('Fat', LIMITS.chartRows),
    snf: chartSteps('SNF', LIMITS.chartColumns),
    rates: z
      .array(z.array(cardRate(msg('Rate')).nullable()).max(LIMITS.chartColumns, CHART_TOO_BIG))
      .max(LIMITS.chartRows, CHART_TOO_BIG),
  })
  .refine(({ fat, snf, rates }) => rates.length === fat.length && rates.every((row) => row.length === snf.length), {
    path: ['rates'],
    error: msg('The chart needs one row of rates for each fat, and one cell for each SNF.'),
  });

export const rateTermsInput = z.object({
  baseRate: cardRate(msg('Base rate')).nullable().default(null),
  baseFat: cardPercent(msg('Base fat')).nullable().default(null),
  perFatPoint: cardRate(msg('Rate per fat point')).nullable().default(null),
  baseSnf: cardPercent(msg('Base SNF')).nullable().default(null),
  perSnfPoint: cardRate(msg('Rate per SNF point')).nullable().default(null),
  chart: chartInput.nullable().default(null),
});

const FORMULA_LABELS = {
  baseRate: 'Base rate',
  baseFat: 'Base fat',
  perFatPoint: 'Rate per fat point',
  baseSnf: 'Base SNF',
  perSnfPoint: 'Rate per SNF point',
};

function checkTerms(terms: RateTerms): void {
  const fields = Object.keys(FORMULA_LABELS) as (keyof typeof FORMULA_LABELS)[];
  if (terms.chart) {
    if (fields.some((field) => terms[field] !== null))
      throw brokenRule('bad_value', msg('Give a formula or a chart, not both.'), 'chart');
    return;
  }
  const hasSnf = terms.baseSnf !== null || terms.perSnfPoint !== null;
  const missing = fields.find((field) => terms[field] === null && (hasSnf || !field.includes('Snf')));
  if (missing) throw brokenRule('bad_value', `${FORMULA_LABELS[missing]} is needed.`, missing);
}

export const addRateCard = defineRule({
  roles: OWNER,
  table: 'rateCards',
  creates: true,
  input: rateTermsInput.extend({
    id: ownId,
    milkType: choiceField(msg('Milk type'), MILK_TYPES),
    effectiveFrom: dayField,
  }),
  async run(context, input): Promise<RateCard> {
    checkTerms(input);
    const rank = nextRank(
      await context.read.find('rateCards', { milkType: input.milkType, effectiveFrom: input.effectiveFrom }),
    );
    return context.insert('rateCards', { ...input, rank });
  },
});
