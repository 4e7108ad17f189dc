import { msg, oddCells, showChartCell, t, type ChartReading } from '@dairy/domain';
import type { ReactNode } from 'react';
import { SheetSource } from '@/app/more/imports/SheetSource';
import { Choice, Notice, optionsOf, Toggle } from '@/components';
import type { ChartInput } from '@/src/hooks/useChartInput';

const WAYS = { down: msg('Down the side'), across: msg('Across the top') };
const ODD_CELLS_SHOWN = 6;

/** What the user must confirm before the chart is saved, or nothing. */
export function showDoubts({ chart, doubts }: ChartReading): string {
  const odd = chart ? oddCells(chart) : [];
  const count = odd.length;
  if (!chart || count === 0) return doubts.join('\n');
  return [
    ...doubts,
    t('{{count}} rates are far from their neighbours:', { count, one: '{{count}} rate is far from its neighbours:' }),
    ...odd.slice(0, ODD_CELLS_SHOWN).map(({ row, column }) => showChartCell(chart, row, column)),
    ...(count > ODD_CELLS_SHOWN ? ['…'] : []),
  ].join('\n');
}

/** Takes a chart, asks what it leaves open, and says what was changed or looks wrong. */
export function ChartFields({ input, reading, answers, answer, doubts }: ChartInput & { doubts: string }): ReactNode {
  return (
    <>
      <SheetSource
        input={input}
        label={t('Paste the chart')}
        help={t('Copy it from a spreadsheet, or pick an .xlsx, .xls or CSV file. A table or a list will do.')}
        error={reading?.problem}
      />
      {reading?.questions.includes('way') && (
        <Choice
          label={t('Which way does fat run in your chart?')}
          help={t('Its figures would fit either way.')}
          options={optionsOf(WAYS)}
          value={answers.way}
          onChange={(way) => answer({ way })}
        />
      )}
      {reading?.questions.includes('asClr') && (
        <Toggle
          label={t('These are lactometer readings')}
          help={t('The headings are too high for SNF, which is between 7 and 10.')}
          value={!!answers.asClr}
          onChange={(asClr) => answer({ asClr })}
        />
      )}
      {reading?.chart && reading.rounded > 0 && (
        <Notice
          text={t('{{count}} cells were rounded: rates to the paisa, and readings to 0.1.', {
            count: reading.rounded,
            one: '{{count}} cell was rounded: rates to the paisa, and readings to 0.1.',
          })}
        />
      )}
      {!!doubts && <Notice danger text={doubts} />}
    </>
  );
}
