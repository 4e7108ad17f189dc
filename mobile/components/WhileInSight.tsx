import type { ReactNode } from 'react';

/** On a phone, a covered screen keeps its layout and the navigator freezes it, so nothing more is needed. */
export function WhileInSight({ children }: { children: ReactNode }): ReactNode {
  return children;
}
