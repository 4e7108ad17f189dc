import { readChart, type ChartAnswers, type ChartReading, type MilkType, type Sheet } from '@dairy/domain';
import { useMemo, useState } from 'react';
import { useSheetInput, type SheetInput } from './useSheetInput';

type Answers = Omit<ChartAnswers, 'milkType'>;

export interface ChartInput {
  input: SheetInput;
  /** Undefined until there are cells to read. */
  reading: ChartReading | undefined;
  answers: Answers;
  answer(answers: Answers): void;
}

/** A rate chart that the user brings, and their answers to what it leaves open. An answer holds for one sheet. */
export function useChartInput(firstText: string, milkType: MilkType): ChartInput {
  const input = useSheetInput(firstText);
  const { sheet } = input;
  const [given, setGiven] = useState<Answers & { sheet?: Sheet }>({});
  const { way, asClr } = given.sheet === sheet ? given : ({} as Answers);
  const reading = useMemo(() => sheet && readChart(sheet, { milkType, way, asClr }), [sheet, milkType, way, asClr]);
  return { input, reading, answers: { way, asClr }, answer: (next) => setGiven({ way, asClr, ...next, sheet }) };
}
