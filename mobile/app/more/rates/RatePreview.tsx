import {
  firstProblem,
  entryInput,
  quoteRate,
  readTyped,
  showChartSpan,
  showMoney,
  showPercent,
  type MilkType,
  type Percent,
  type RateChart,
  type RateTerms,
} from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { Column, Figure, Heading, Split, TextField, Txt, Working } from '@/components';
import { ChartGrid } from './ChartGrid';

/** Common readings. Two are 0.1% apart, so that a rate meant for 0.1% but typed for 1% stands out. */
const SAMPLE_FATS: Record<MilkType, Percent[]> = {
  cow: [30, 35, 36, 40, 45],
  buffalo: [55, 60, 61, 65, 70],
  mixed: [40, 45, 46, 50, 55],
};
const SAMPLE_SNFS: Percent[] = [80, 85, 90];

function sampleChart(terms: RateTerms, fat: Percent[]): RateChart {
  const rates = fat.map((row) =>
    SAMPLE_SNFS.map((column) => quoteRate(terms, { fatPct: row, snfPct: column }).rate ?? null),
  );
  return { fat, snf: SAMPLE_SNFS, rates };
}

/** What a card pays, to hold against the centre's own chart. */
export function RatePreview({ terms, milkType }: { terms: RateTerms; milkType: MilkType }): ReactNode {
  const fats = SAMPLE_FATS[milkType];
  const usesSnf = !!terms.chart || terms.baseSnf !== null;
  return (
    <>
      <Heading title="Rate a litre" trailing={terms.chart ? showChartSpan(terms.chart) : undefined} />
      {usesSnf ? (
        <ChartGrid chart={terms.chart ?? sampleChart(terms, fats)} />
      ) : (
        <Column gap={0}>
          {fats.map((fat) => {
            const { rate } = quoteRate(terms, { fatPct: fat });
            const value = rate === undefined ? 'No rate' : showMoney(rate);
            return <Figure key={fat} testID="sample-rate" label={`Fat ${showPercent(fat)}`} value={value} />;
          })}
        </Column>
      )}
      {terms.chart && (
        <Txt size={14} muted>
          Fat runs down and SNF across. A reading takes the row and column at or just below it.
        </Txt>
      )}
      <TrialReading terms={terms} usesSnf={usesSnf} />
    </>
  );
}

function TrialReading({ terms, usesSnf }: { terms: RateTerms; usesSnf: boolean }): ReactNode {
  const [fatText, setFatText] = useState('');
  const [snfText, setSnfText] = useState('');
  const fat = entryInput.shape.fatPct.safeParse(readTyped(fatText));
  const snf = entryInput.shape.snfPct.safeParse(readTyped(snfText));
  const quote =
    fat.success && (snf.success || !usesSnf) ? quoteRate(terms, { fatPct: fat.data, snfPct: snf.data }) : undefined;
  const problem =
    (fatText && fat.error && firstProblem(fat.error)) || (usesSnf && snfText && snf.error && firstProblem(snf.error));
  return (
    <>
      <Heading title="Try a reading" />
      <Split>
        <TextField kind="decimal" label="Trial fat %" value={fatText} onChange={setFatText} />
        {usesSnf && <TextField kind="decimal" label="Trial SNF %" value={snfText} onChange={setSnfText} />}
      </Split>
      <Working
        testID="trial-rate"
        label="Rate a litre"
        value={quote ? (quote.rate === undefined ? 'No rate' : showMoney(quote.rate)) : '—'}
        detail={problem || undefined}
      />
    </>
  );
}
