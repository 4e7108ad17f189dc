import pick from 'lodash/pick';
import { z } from 'zod';
import { OWNER } from '../access';
import { showFields, type Columns } from '../columns';
import { choiceField, dayField, decimalField, fieldError, LIMITS, ownId } from '../fields';
import { msg, phrase } from '../language/translate';
import { formulaRate, HIGHEST_RATE, type RateTerms } from '../rates';
import { brokenRule, type Refusal } from '../refusal';
import { nextRank } from '../schedule';
import { MILK_TYPES, SHIFTS, tables, type RateCard, type RateChart } from '../tables';
import { defineRule } from '../write';

const cardPercent = (label: string): z.ZodType<number, string> => decimalField(label, 1, 0, 1000);
const cardRate = (label: string): z.ZodType<number, string> => decimalField(label, 2, 0, HIGHEST_RATE);

export const CHART_TOO_BIG = msg('A chart can have at most 200 fat rows and 100 columns.');

/** What an entry's readings can be, in tenths. */
export const READING_RANGES = { fat: [20, 100], snf: [70, 100], clr: [150, 400] } as const;

function chartSteps(label: string, most: number): z.ZodType<number[], string[]> {
  return z
    .array(cardPercent(label))
    .min(1, fieldError('The chart needs at least one {{label, word}} value.', { label }))
    .max(most, CHART_TOO_BIG)
    .refine(
      (steps) => steps.every((step, index) => index === 0 || step > steps[index - 1]!),
      fieldError('{{label, word}} values must rise, with none repeated.', { label }),
    );
}

/** Whether some entry could fall within these rising steps. */
export function reaches(steps: readonly number[], reading: keyof typeof READING_RANGES): boolean {
  const [lowest, highest] = READING_RANGES[reading];
  return steps[0]! <= highest && steps.at(-1)! >= lowest;
}

const chartInput = z
  .object({
    fat: chartSteps(msg('Fat'), LIMITS.chartRows),
    snf: chartSteps(msg('SNF'), LIMITS.chartColumns).optional(),
    clr: chartSteps(msg('CLR'), LIMITS.chartColumns).optional(),
    rates: z
      .array(z.array(cardRate(msg('Rate')).nullable()).max(LIMITS.chartColumns, CHART_TOO_BIG))
      .max(LIMITS.chartRows, CHART_TOO_BIG),
  })
  .refine(({ snf, clr }) => !(snf && clr), { path: ['clr'], error: msg('Give SNF or lactometer readings, not both.') })
  .refine(
    ({ fat, snf, clr, rates }) =>
      rates.length === fat.length && rates.every((row) => row.length === ((snf ?? clr)?.length ?? 1)),
    { path: ['rates'], error: msg('The chart needs one row of rates for each fat, and one cell for each column.') },
  );

export const rateTermsInput = z.object({
  baseRate: cardRate(msg('Base rate')).nullable().default(null),
  baseFat: cardPercent(msg('Base fat')).nullable().default(null),
  perFatPoint: cardRate(msg('Rate per fat point')).nullable().default(null),
  baseSnf: cardPercent(msg('Base SNF')).nullable().default(null),
  perSnfPoint: cardRate(msg('Rate per SNF point')).nullable().default(null),
  chart: chartInput.nullable().default(null),
});

/** Terms as a request holds them. */
export function termsBody(terms: Partial<RateTerms>): z.input<typeof rateTermsInput> {
  const given = Object.keys(rateTermsInput.shape).filter((field) => terms[field as keyof RateTerms] != null);
  return showFields(pick(tables.rateCards, given) as Columns, terms);
}

const FORMULA_LABELS = {
  baseRate: msg('Base rate'),
  baseFat: msg('Base fat'),
  perFatPoint: msg('Rate per fat point'),
  baseSnf: msg('Base SNF'),
  perSnfPoint: msg('Rate per SNF point'),
};
const FORMULA_FIELDS = Object.keys(FORMULA_LABELS) as (keyof typeof FORMULA_LABELS)[];

export function checkChart({ fat, snf, clr, rates }: RateChart): void {
  const refuse = (field: string, said: string): Refusal => brokenRule('bad_value', said, `chart.${field}`);
  if (!reaches(fat, 'fat')) throw refuse('fat', msg('No entry would have a rate: its fat is between 2 and 10.'));
  if (snf && !reaches(snf, 'snf'))
    throw refuse(
      'snf',
      msg('These headings are not SNF, which is between 7 and 10. Are they lactometer readings (clr)?'),
    );
  if (clr && !reaches(clr, 'clr'))
    throw refuse('clr', msg('These headings are not lactometer readings, which are between 15 and 40. Are they SNF?'));
  if (!rates.some((row) => row.some(Boolean))) throw refuse('rates', msg('The chart has no rates.'));
}

function checkFormula(terms: RateTerms): void {
  const hasSnf = terms.baseSnf !== null || terms.perSnfPoint !== null;
  const missing = FORMULA_FIELDS.find((field) => terms[field] === null && (hasSnf || !/Snf/.test(field)));
  if (missing)
    throw brokenRule('bad_value', phrase('{{label, word}} is needed.', { label: FORMULA_LABELS[missing] }), missing);
  const { fat, snf } = READING_RANGES;
  if (formulaRate(terms, fat[1], snf[1]) <= 0 || formulaRate(terms, fat[0], snf[0]) > HIGHEST_RATE)
    throw brokenRule('bad_value', msg('This formula gives no rate for any reading. Check its figures.'), 'baseRate');
}

function checkTerms(terms: RateTerms): void {
  if (!terms.chart) return checkFormula(terms);
  if (FORMULA_FIELDS.some((field) => terms[field] !== null))
    throw brokenRule('bad_value', msg('Give a formula or a chart, not both.'), 'chart');
  checkChart(terms.chart);
}

export const addRateCard = defineRule({
  roles: OWNER,
  table: 'rateCards',
  creates: true,
  input: rateTermsInput.extend({
    id: ownId,
    milkType: choiceField(msg('Milk type'), MILK_TYPES),
    effectiveFrom: dayField,
    effectiveShift: choiceField(msg('Shift'), SHIFTS).default('morning'),
  }),
  async run(context, input): Promise<RateCard> {
    checkTerms(input);
    const rank = nextRank(
      await context.read.find('rateCards', { milkType: input.milkType, effectiveFrom: input.effectiveFrom }),
      context,
    );
    return context.insert('rateCards', { ...input, rank });
  },
});
