import { dayOf, shiftAt, type Day, type ShiftSlot } from '@dairy/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useClock, useSession } from './useSession';
import { useSteady } from './useSteady';

const REMEMBER_MS = 10_000;

export interface DateQuestion {
  /** The day on which the app last ran. */
  lastDay: Day;
  /** What the phone's clock says. */
  phoneSays: ShiftSlot;
  answer(now: ShiftSlot): Promise<void>;
  dismiss(): void;
}

/** The question about today's date, while it is being asked. Meanwhile it keeps the note of when the app last ran. */
export function useDateQuestion(): DateQuestion | undefined {
  const { clock } = useSession();
  const asking = useStore(clock.state, (state) => state.asking);
  useEffect(() => {
    void clock.remember();
    const timer = setInterval(() => void clock.remember(), REMEMBER_MS);
    return () => clearInterval(timer);
  }, [clock]);
  if (!asking) return undefined;
  return {
    lastDay: dayOf(clock.now()),
    phoneSays: { date: dayOf(clock.reading()), shift: shiftAt(clock.reading()) },
    answer: (now) => clock.setByUser(now),
    dismiss: () => clock.state.setState({ asking: false }),
  };
}

/** For a form that is typed blind: it asks as soon as the clock has jumped, and does not wait for Save. */
export function useAskForDate(onAsked: () => void): void {
  const { clock } = useSession();
  const asked = useSteady(onAsked);
  const hasJumped = useClock(() => Number(clock.hasJumped));
  useEffect(() => {
    if (hasJumped && clock.askIfJumped()) asked();
  }, [clock, hasJumped, asked]);
}

/** Calls back when the day that a form took for today turns out to be another. */
export function useDateCorrection(onCorrection: (from: Day, to: Day) => void): void {
  const { clock } = useSession();
  const correct = useSteady(onCorrection);
  useEffect(
    () =>
      clock.state.subscribe(({ correction }, before) => {
        if (correction && correction !== before.correction) correct(correction.from, correction.to);
      }),
    [clock, correct],
  );
}
