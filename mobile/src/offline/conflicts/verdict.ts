import {
  writeRoutes,
  type ApiRow,
  type Day,
  type Instant,
  type Mutation,
  type Role,
  type Row,
  type Table,
} from '@dairy/domain';
import type { LocalState } from '../localStore';
import type { PendingWrite } from '../store/queue';

/** A refused write, then the user's later changes to the same record, which were held behind it. */
export type Chain = [PendingWrite, ...PendingWrite[]];

/** A write to save in a chain's place. */
export interface Step {
  mutation: Mutation;
  body: object;
  targetId?: string;
  basis?: ApiRow;
  madeAt?: Instant;
}

/** What can be done about a chain. An empty list of steps drops it. */
export interface Verdict {
  /** Needs no choice by the user: it was no conflict after all, or it is the owner's to settle. */
  automatic?: Step[];
  sides?: {
    table: Table;
    /** Absent if it has been deleted. */
    theirs?: Row;
    /** Where "Use mine" would not simply give what the last write came to. */
    mine?: Row;
    /** The user's last word was to delete their record. */
    deletes: boolean;
  };
  useMine?: Step[];
  secondCan?: Step[];
}

export interface Scene extends Pick<LocalState, 'writes' | 'records' | 'overlays' | 'floor'> {
  role: Role;
  today: Day;
  /** The cache is known to be newer than every refusal. */
  justPulled: boolean;
  /** What the server lacks may only have yet to come back. */
  isAfterRestore: boolean;
}

export const recordOf = ({ targetId, payload }: PendingWrite): string => targetId ?? String(payload.id);
export const lastOf = (chain: Chain): PendingWrite => chain.at(-1)!;
export const isDelete = ({ mutation }: PendingWrite): boolean => writeRoutes[mutation].method === 'DELETE';

const restates = ({ mutation }: PendingWrite): boolean =>
  writeRoutes[mutation].method !== 'POST' || mutation === 'correctStop' || mutation === 'closeStop';

export function chainOf(write: PendingWrite, writes: readonly PendingWrite[]): Chain {
  // A sale or a cancellation is no version of its order, so an edit after it says something else.
  if (write.targetId && !restates(write)) return [write];
  const next = writes.find(
    (later) =>
      later.targetId === recordOf(write) && !later.refusal && later.after.includes(write.id) && restates(later),
  );
  return next ? [write, ...chainOf(next, writes)] : [write];
}
