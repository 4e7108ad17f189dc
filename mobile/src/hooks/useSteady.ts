import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that stays the same object and calls the newest `handler`, for a memoised child. */
export function useSteady<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const newest = useRef(handler);
  useLayoutEffect(() => {
    newest.current = handler;
  });
  return useCallback((...args) => newest.current(...args), []);
}
