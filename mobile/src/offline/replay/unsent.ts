import type { Collection, Day, DayRange } from '@dairy/domain';
import type { LocalState } from '../localStore';
import type { RecordSet } from '../store/recordSet';
import { sendable, type PendingWrite } from '../store/queue';

/** New entries, and edits, deletes and re-pricings. */
export interface UnsentCount {
  entries: number;
  changes: number;
}

/** What the queue means for the figures of a range. */
export interface UnsentInRange {
  /** Counted, though the server does not have them yet. */
  included: UnsentCount;
  /** They touch days whose figures come from the server, which cannot be trusted to have them until they are pulled. */
  beyondCache: UnsentCount;
  /** Refused, or held up by a write that was. */
  leftOut: UnsentCount;
}

export interface UnsentScope {
  range: DayRange;
  supplierIds?: readonly string[];
  /** Days older than the cache come as the server's sums. Otherwise they come as rows, with the queue's laid over them. */
  summed?: boolean;
}

type Queue = Pick<LocalState, 'writes' | 'accepted' | 'overlays' | 'floor'>;
type Place = Partial<Pick<Collection, 'date' | 'supplierId'>>;

/** Where an entry was and where the write puts it. A new entry that is on show is only where it now stands. */
function placesOf(
  { mutation, targetId, payload, basis }: PendingWrite,
  stored: RecordSet,
  shown?: Collection,
): Place[] {
  if (mutation === 'addCollection') return shown?.deleted ? [] : [shown ?? payload];
  const before: Place = (basis as Place | undefined) ?? stored.get('collections', targetId!) ?? shown ?? {};
  return [before, { ...before, ...payload }];
}

/** `stored` is the cache without the queue on top. */
export function unsentInRange(
  { writes, accepted, overlays, floor }: Queue,
  stored: RecordSet,
  { range, supplierIds, summed }: UnsentScope,
): UnsentInRange {
  const none = (): UnsentCount => ({ entries: 0, changes: 0 });
  const unsent = { included: none(), beyondCache: none(), leftOut: none() };
  const going = new Set(sendable(writes));
  const count = (write: PendingWrite, isApplied: boolean, isBeyondCache: boolean): void => {
    const kind = write.mutation === 'addCollection' ? 'entries' : 'changes';
    if (going.has(write) && isBeyondCache) unsent.beyondCache[kind]++;
    else if (!accepted.has(write.id)) unsent[isApplied ? 'included' : 'leftOut'][kind]++;
  };

  for (const write of writes) {
    if (write.mutation === 'repriceCollections') {
      const { from, to } = write.payload as { from: Day; to: Day };
      if (from <= range.to && to >= range.from) count(write, going.has(write), from < floor && range.from < floor);
    } else if (/^(add|edit|delete)Collection$/.test(write.mutation)) {
      const overlay = overlays.get(write.targetId ?? String(write.payload.id));
      const isApplied = going.has(write) && !!overlay;
      // An edit of an entry that is itself unsent is counted with that entry.
      if (isApplied && overlay.makerId && overlay.makerId !== write.id && !accepted.has(overlay.makerId)) continue;
      const days = placesOf(write, stored, overlay?.row as Collection | undefined)
        .filter((place) => !supplierIds || supplierIds.includes(place.supplierId ?? ''))
        .flatMap(({ date }) => (date && date >= range.from && date <= range.to ? [date] : []));
      if (days.length > 0) count(write, isApplied, !!summed && days.some((day) => day < floor));
    }
  }
  return unsent;
}
