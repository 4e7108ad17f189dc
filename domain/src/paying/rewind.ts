// After a restore, a bill is closed again when the owner's phone returns. By then other phones may have sent entries
// that the bill never had. Those are hidden from it, and so reach the next bill as corrections, as they would have.
import countBy from 'lodash/countBy';
import type { Day, Instant } from '../dates';
import type { Collection } from '../tables';
import { derivedId, type Reader } from '../write';
import type { Account, AccountItem } from './accounts';

/** A reader of the entries, items and advances as they were at `at`, and the days on which entries have differed since. */
export async function rewind(read: Reader, at: Instant): Promise<{ read: Reader; days: Day[] }> {
  const made = await read.arrivedAfter!('collections', at);
  const hidden = new Set(made.map(({ id }) => id));
  const days = new Set(made.map(({ date }) => date));
  const were: Collection[] = [];
  const changes = await read.arrivedAfter!('collectionChanges', at);
  for (const [id, count] of Object.entries(countBy(changes, 'collectionId'))) {
    if (hidden.has(id)) continue;
    const entry = (await read.get('collections', id))!;
    const { before } = (await read.get('collectionChanges', derivedId(id, entry.rev - count)))!;
    were.push({ ...entry, ...before, deleted: false });
    hidden.add(id);
    days.add(entry.date).add(before.date);
  }

  const between: Reader['between'] = async (table, range) => {
    const rows = (await read.between(table, range)).filter(({ id }) => !hidden.has(id));
    const inRange = were.filter(({ date }) => table === 'collections' && date >= range.from && date <= range.to);
    return [...rows, ...(inRange as unknown as typeof rows)];
  };
  const wasNoted = ({ notedAt }: { notedAt: Instant }): boolean => notedAt <= at;
  const find: Reader['find'] = async (table, where, limit) => {
    const rows: unknown = await read.find(table, where, limit);
    if (table === 'accountItems') return (rows as AccountItem[]).filter(wasNoted) as never;
    if (table !== 'accounts') return rows as never;
    return (rows as Account[]).map((account) => ({ ...account, advances: account.advances.filter(wasNoted) })) as never;
  };
  return { read: { ...read, between, find }, days: [...days].sort() };
}
