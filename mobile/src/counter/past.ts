// The counter's look-ups in earlier days. They go back a day at a time, so that an old day is unpacked only if needed.
import { addDays, byShiftSlot, habitRange, type Collection, type Day, type Past } from '@dairy/domain';
import type { RecordSet } from '@/src/offline/store/recordSet';

/** The longest that a phone keeps entries. */
const DAYS_BACK = 35;
const ENOUGH = { own: 6, others: 100 };

/** Newest first, from `date` back until there are `enough`. */
function lookBack(
  entriesOn: (day: Day) => Collection[],
  date: Day,
  enough: number,
  earliest = addDays(date, -DAYS_BACK),
): Collection[] {
  const found: Collection[] = [];
  for (let day = date; day >= earliest && found.length < enough; day = addDays(day, -1)) found.push(...entriesOn(day));
  return found.sort((a, b) => byShiftSlot(b, a));
}

type Subject = Pick<Collection, 'supplierId' | 'date'> & { without: (string | undefined)[] };

function ownOn(records: RecordSet, { supplierId, without }: Subject): (day: Day) => Collection[] {
  return (date) => records.find('collections', { date, supplierId }).filter(({ id }) => !without.includes(id));
}

/** The farmer's last entry, within a week. */
export function previousEntry(records: RecordSet, subject: Subject): Collection | undefined {
  return lookBack(ownOn(records, subject), subject.date, 1, habitRange(subject.date).from)[0];
}

/** What is usual for a farmer: their past week, or else their older entries, or else the centre's. */
export function pastOf(records: RecordSet, subject: Subject): Past {
  const { supplierId, date } = subject;
  const lately = lookBack(ownOn(records, subject), date, Infinity, habitRange(date).from);
  const othersOn = (day: Day): Collection[] =>
    records.find('collections', { date: day }).filter((entry) => entry.supplierId !== supplierId);
  return {
    own: lately.length > 0 ? lately : lookBack(ownOn(records, subject), date, ENOUGH.own),
    others: () => lookBack(othersOn, date, ENOUGH.others),
  };
}
