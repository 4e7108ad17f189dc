import { dayOf, type Business, type Day, type Role } from '@dairy/domain';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Session, SessionState } from '@/src/auth/session';
import type { LocalStore } from '@/src/offline/localStore';

export const SessionContext = createContext<Session | null>(null);

/** What the screens of a signed-in member work with. It stays the same for as long as they are mounted. */
export interface Work {
  local: LocalStore;
  business: Business;
  role: Role;
  /** Sends and fetches at once. True if it went through. */
  syncNow(): Promise<boolean>;
}

export const WorkContext = createContext<Work | null>(null);

export function useSession(): Session {
  return useContext(SessionContext)!;
}

export function useSessionState<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useSession().state, select);
}

export function useWork(): Work {
  return useContext(WorkContext)!;
}

const CLOCK_CHECK_MS = 10_000;

/** A value that follows the corrected clock, such as the day or the shift. It renders again only when that value changes. */
export function useClock<Value extends string | number>(select: (now: number) => Value): Value {
  const { clock } = useSession();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CLOCK_CHECK_MS);
      const stop = clock.state.subscribe(onChange);
      return (): void => {
        clearInterval(timer);
        stop();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

export function useToday(): Day {
  return useClock(dayOf);
}
