// Two people have a different word on one entry. The same steps settle that at the counter and by the owner's ruling.
import type { DayRange } from './dates';
import { addCans } from './measuring';
import type { Collection, Row } from './tables';
import { entryBody, type EntryBody } from './writes/entryInput';

export type Dispute = Row<'disputes'>;

/** An entry as one person left it. */
export interface Claim {
  entry: Collection;
  deletes: boolean;
}

/** What is recorded now, against a claim. */
export interface Standing {
  /** The claim's own entry. */
  own?: Collection;
  /** Another entry, in the slot that the claim needs. */
  rival?: Collection;
}

export type EntryStep =
  | { mutation: 'addCollection'; body: EntryBody; target?: undefined }
  | { mutation: 'editCollection'; body: EntryBody & { ifRev: number }; target: Collection }
  | { mutation: 'deleteCollection'; body: { ifRev: number }; target: Collection };

function isSameSlot(one: Collection, other: Collection): boolean {
  return one.supplierId === other.supplierId && one.date === other.date && one.shift === other.shift;
}

/** `entries` must have the claim's own entry and its slot's, if they are live. */
export function standingOf({ entry, deletes }: Claim, entries: readonly (Collection | undefined)[]): Standing {
  const live = entries.filter((other): other is Collection => !!other && !other.deleted);
  return {
    own: live.find(({ id }) => id === entry.id),
    rival: deletes ? undefined : live.find((other) => other.id !== entry.id && isSameSlot(other, entry)),
  };
}

export function mayAddAsCan({ entry }: Claim, { rival }: Standing): boolean {
  return rival?.milkType === entry.milkType;
}

/** The ordinary writes that make a claim stand. They touch its own entry and its slot, and nothing else. */
export function stepsFor({ entry, deletes }: Claim, { own, rival }: Standing, asSecondCan = false): EntryStep[] {
  const removeOwn: EntryStep[] = own ? [{ mutation: 'deleteCollection', body: { ifRev: own.rev }, target: own }] : [];
  if (deletes) return removeOwn;
  const target = rival ?? own;
  if (!target) return [{ mutation: 'addCollection', body: entryBody(entry) }];
  const body = { ...entryBody(asSecondCan ? { ...target, ...addCans(target, entry) } : entry), ifRev: target.rev };
  // An entry that was moved into a taken slot would count twice if it also stayed in its old one.
  return [{ mutation: 'editCollection', body, target }, ...(rival ? removeOwn : [])];
}

/** The entries that open disputes claim, in a range of days. The claimed milk may not be recorded at all. */
export function disputedMilk(disputes: readonly Dispute[], { from, to }: DayRange): Collection[] {
  return disputes.flatMap(({ entry, date, ruling }) =>
    entry && ruling === 'open' && date >= from && date <= to ? [entry] : [],
  );
}

/** Whether an open dispute is about this entry or its slot. */
export function isDisputed(disputes: readonly Dispute[], recorded: Collection): boolean {
  return disputes.some(
    ({ entry, deletes, ruling }) =>
      entry && ruling === 'open' && (entry.id === recorded.id || (!deletes && isSameSlot(entry, recorded))),
  );
}
