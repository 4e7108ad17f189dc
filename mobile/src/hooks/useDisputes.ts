import { standingOf, type Collection, type Dispute, type Standing } from '@dairy/domain';
import { useRange } from './useRange';
import { useRow, useUnsettled } from './useRecords';

/** The disputes that wait for the owner, of any age. Staff have only those of their own line of work. */
export function useOpenDisputes(): Dispute[] {
  return useUnsettled('disputes');
}

/** What is recorded against a disputed entry. `incomplete` says why that is not known. */
export function useStanding(entry: Collection, deletes: boolean): Standing & { incomplete: string | null } {
  const { rows, incomplete } = useRange('collections', { from: entry.date, to: entry.date });
  const moved = useRow('collections', entry.id);
  return { ...standingOf({ entry, deletes }, [moved, ...rows]), incomplete };
}
