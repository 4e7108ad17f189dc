import minBy from 'lodash/minBy';
import { addDays, countDays, rangePresets, type Day, type DayRange } from '../dates';

const USUAL_DAYS = 10;

/** The days to offer for the next bill: a pay cycle that has ended, as near as can be to the last bill in length. */
export function nextBillRange(last: DayRange | undefined, today: Day): DayRange {
  const from = last && addDays(last.to, 1);
  const yesterday = addDays(today, -1);
  const ended = rangePresets(yesterday)
    .map(({ range }) => range)
    .filter((range) => range.from < range.to && range.to < today && range.from === (from ?? range.from));
  const length = last ? countDays(last) : USUAL_DAYS;
  // Ten days and eleven are one kind of cycle. Of one kind, the latest is taken.
  const cycle = minBy(
    ended,
    (range) => Math.floor(Math.abs(countDays(range) - length) / 3) * 100 + countDays({ from: range.to, to: today }),
  );
  return cycle ?? { from: from!, to: from! > yesterday ? today : yesterday };
}
