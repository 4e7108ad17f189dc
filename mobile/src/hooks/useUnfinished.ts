// What the user is in the middle of. The Back button closes it, and an update waits for it.
import { useEffect, useEffectEvent } from 'react';

/** The topmost is last. */
const overlays = new Set<() => void>();
const forms = new Set<() => boolean>();

function useListed<Result>(list: Set<() => Result>, callback: () => Result): void {
  const latest = useEffectEvent(callback);
  useEffect(() => {
    const item = (): Result => latest();
    list.add(item);
    return () => void list.delete(item);
  }, [list]);
}

export function useOpenOverlay(dismiss: () => void): void {
  useListed(overlays, dismiss);
}

export function useUnsavedForm(isDirty: () => boolean): void {
  useListed(forms, isDirty);
}

/** False if no sheet or dialog is open. */
export function dismissOverlay(): boolean {
  const dismiss = [...overlays].at(-1);
  dismiss?.();
  return !!dismiss;
}

export function hasUnfinishedWork(): boolean {
  return overlays.size > 0 || [...forms].some((isDirty) => isDirty());
}
