import { habitRange, type Collection, type Day } from '@dairy/domain';
import { useEffect, useState } from 'react';
import { useCachedRange } from './useRecords';
import { useWork } from './useSession';

const FIRST_PAINT_MS = 400;

/** The past week's entries. It starts with the day's own, and unpacks the rest a day at a time once the screen is up. */
export function useHabit(day: Day): Collection[] {
  const { local } = useWork();
  const [readyFor, setReadyFor] = useState<Day>();
  useEffect(() => {
    const parts = local.state.getState().records.partsBetween('collections', habitRange(day));
    const unpackNext = (): void => {
      if (parts.pop()?.rows) timer = setTimeout(unpackNext);
      else setReadyFor(day);
    };
    let timer = setTimeout(unpackNext, FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [local, day]);
  return useCachedRange('collections', readyFor === day ? habitRange(day) : { from: day, to: day });
}
