import {
  entryFigures,
  firstProblem,
  msg,
  quoteRate,
  readTyped,
  secondReading,
  showChartSpan,
  showMoney,
  showPercent,
  t,
  type MilkType,
  type Percent,
  type Quote,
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

const showQuote = ({ rate }: Quote): string => (rate === undefined ? t('No rate') : showMoney(rate));

function sampleChart(terms: RateTerms, fat: Percent[]): RateChart {
  const rates = fat.map((row) =>
    SAMPLE_SNFS.map((column) => quoteRate(terms, { fatPct: row, snfPct: column }).rate ?? null),
  );
  return { fat, snf: SAMPLE_SNFS, rates };
}

/** What a card pays, to hold against the centre's own chart. */
export function RatePreview({ terms, milkType }: { terms: RateTerms; milkType: MilkType }): ReactNode {
  const fats = SAMPLE_FATS[milkType];
  const { chart } = terms;
  return (
    <>
      <Heading title={t('Rate a litre')} trailing={chart ? showChartSpan(chart) : undefined} />
      {chart || terms.perSnfPoint ? (
        <ChartGrid chart={chart ?? sampleChart(terms, fats)} />
      ) : (
        <Column gap={0}>
          {fats.map((fatPct) => (
            <Figure
              key={fatPct}
              testID="sample-rate"
              label={t('Fat {{fat}}', { fat: showPercent(fatPct) })}
              value={showQuote(quoteRate(terms, { fatPct }))}
            />
          ))}
        </Column>
      )}
      {chart && (
        <Txt size={14} muted>
          {t('A reading takes the row and column at or just below it.')}
        </Txt>
      )}
      <TrialReading terms={terms} />
    </>
  );
}

const TRIALS = {
  snf: { label: msg('Trial SNF %'), field: 'snfPct' },
  clr: { label: msg('Trial CLR'), field: 'clr' },
  none: undefined,
} as const;

function TrialReading({ terms }: { terms: RateTerms }): ReactNode {
  const [fatText, setFatText] = useState('');
  const [secondText, setSecondText] = useState('');
  const trial = TRIALS[secondReading(terms)];
  const fat = entryFigures.fatPct.safeParse(readTyped(fatText));
  const second = trial && entryFigures[trial.field].safeParse(readTyped(secondText));
  const quote =
    fat.success &&
    !second?.error &&
    quoteRate(terms, { fatPct: fat.data, ...(trial && { [trial.field]: second?.data }) });
  const error = (fatText && fat.error) || (secondText && second?.error);
  return (
    <>
      <Heading title={t('Try a reading')} />
      <Split>
        <TextField kind="decimal" label={t('Trial fat %')} value={fatText} onChange={setFatText} />
        {trial && <TextField kind="decimal" label={t(trial.label)} value={secondText} onChange={setSecondText} />}
      </Split>
      <Working
        testID="trial-rate"
        label={t('Rate a litre')}
        value={quote ? showQuote(quote) : '—'}
        detail={error ? firstProblem(error) : undefined}
      />
    </>
  );
}
