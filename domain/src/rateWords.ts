import type { ChartBody } from './chart/read';
import { showMoney, showPercent, toFixed, type Paise, type Percent } from './numbers';
import type { RateTerms } from './rates';
import type { RateChart } from './tables';

/** What 0.1% is worth at this rate a point. It is not rounded: ₹8.55 a point is `₹0.855`. */
export function showTenthStep(perPoint: Paise): string {
  return `${showMoney(Math.floor(perPoint / 10))}${perPoint % 10 || ''}`;
}

const showSpan = (steps: readonly Percent[]): string =>
  [...new Set([steps[0]!, steps.at(-1)!])].map((step) => toFixed(step, 1)).join('–');

/** `Fat 3.0–7.0, SNF 8.0–9.5` */
export function showChartSpan({ fat, snf = [0] }: RateChart): string {
  return `Fat ${showSpan(fat)}, SNF ${showSpan(snf)}`;
}

/** A card in two short lines. */
export function showTerms(terms: RateTerms): { title: string; detail: string } {
  if (terms.chart) return { title: 'Rate chart', detail: showChartSpan(terms.chart) };
  const { baseRate, baseFat, perFatPoint, baseSnf, perSnfPoint } = terms;
  const snf =
    baseSnf === null
      ? { base: '', step: '' }
      : { base: `, SNF ${showPercent(baseSnf)}`, step: `, ${showMoney(perSnfPoint ?? 0)} per 1% SNF` };
  return {
    title: `${showMoney(baseRate ?? 0)} at fat ${showPercent(baseFat ?? 0)}${snf.base}`,
    detail: `${showMoney(perFatPoint ?? 0)} per 1% fat${snf.step}`,
  };
}

/** A chart as text that can be edited, and that `readChart` reads back. */
export function chartText({ fat, snf, rates }: ChartBody): string {
  const rows = fat.map((step, row) => [step, ...rates[row]!.map((rate) => rate ?? '-')]);
  return [['Fat/SNF', ...snf], ...rows].map((cells) => cells.join('\t')).join('\n');
}

export * from './sheets';
