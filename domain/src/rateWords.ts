import { t } from './language/translate';
import { showMoney, showPercent, toFixed, type Paise, type Percent } from './numbers';
import type { RateTerms } from './rates';
import type { RateCard, RateChart } from './tables';

/** What 0.1% is worth at this rate a point. It is not rounded: ₹8.55 a point is `₹0.855`. */
export function showTenthStep(perPoint: Paise): string {
  return `${showMoney(Math.floor(perPoint / 10))}${perPoint % 10 || ''}`;
}

function showPlace({ snf, clr }: RateChart, fat: string, second: (steps: Percent[]) => string): string {
  if (snf) return t('Fat {{fat}}, SNF {{snf}}', { fat, snf: second(snf) });
  return clr ? t('Fat {{fat}}, CLR {{clr}}', { fat, clr: second(clr) }) : t('Fat {{fat}}', { fat });
}

const showSpan = (steps: readonly Percent[]): string =>
  [...new Set([steps[0]!, steps.at(-1)!])].map((step) => toFixed(step, 1)).join('–');

/** `Fat 3.0–7.0, SNF 8.0–9.5` */
export function showChartSpan(chart: RateChart): string {
  return showPlace(chart, showSpan(chart.fat), showSpan);
}

/** `Fat 6.5, SNF 8.0: ₹31.10` */
export function showChartCell(chart: RateChart, row: number, column: number): string {
  const rate = chart.rates[row]![column];
  const place = showPlace(chart, toFixed(chart.fat[row]!, 1), (steps) => toFixed(steps[column]!, 1));
  return `${place}: ${rate ? showMoney(rate) : t('no rate')}`;
}

/** A card in two short lines. */
export function showTerms(terms: RateTerms): { title: string; detail: string } {
  if (terms.chart) return { title: t('Rate chart'), detail: showChartSpan(terms.chart) };
  const base = {
    rate: showMoney(terms.baseRate ?? 0),
    fat: showPercent(terms.baseFat),
    snf: showPercent(terms.baseSnf),
  };
  const steps = { fat: showMoney(terms.perFatPoint ?? 0), snf: showMoney(terms.perSnfPoint ?? 0) };
  return terms.baseSnf === null
    ? { title: t('{{rate}} at fat {{fat}}', base), detail: t('{{fat}} per 1% fat', steps) }
    : {
        title: t('{{rate}} at fat {{fat}}, SNF {{snf}}', base),
        detail: t('{{fat}} per 1% fat, {{snf}} per 1% SNF', steps),
      };
}

/** `From 6 Jan 2027`, or from its evening. */
export function showStart({
  effectiveFrom: date,
  effectiveShift,
}: Pick<RateCard, 'effectiveFrom' | 'effectiveShift'>): string {
  return effectiveShift === 'evening'
    ? t('From the evening of {{date, day}}', { date })
    : t('From {{date, day}}', { date });
}

// Not translated: these are the labels that `readChart` looks for.
const CORNERS = { snf: 'Fat↓ SNF→', clr: 'Fat↓ CLR→', none: ['Fat', 'Rate'] };

/** A chart as text that can be edited, and that `readChart` reads back. */
export function chartText({ fat, snf, clr, rates }: RateChart): string {
  const second = (snf ?? clr)?.map((step) => toFixed(step, 1));
  const header = second ? [snf ? CORNERS.snf : CORNERS.clr, ...second] : CORNERS.none;
  const rows = fat.map((step, row) => [
    toFixed(step, 1),
    ...rates[row]!.map((rate) => (rate ? toFixed(rate, 2) : '-')),
  ]);
  return [header, ...rows].map((cells) => cells.join('\t')).join('\n');
}
