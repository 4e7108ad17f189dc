import { useRef, useState } from 'react';

/** Ignores presses while the promise of an earlier one is open, so that a double tap cannot save twice. */
export function useSinglePress(onPress: () => unknown): [press: () => void, running: boolean] {
  // State alone would let through a second tap that lands before the next render.
  const locked = useRef(false);
  const [running, setRunning] = useState(false);

  function lock(value: boolean): void {
    locked.current = value;
    setRunning(value);
  }

  function press(): void {
    if (locked.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    lock(true);
    void result.finally(() => lock(false));
  }

  return [press, running];
}
