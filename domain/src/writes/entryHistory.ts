import type { Collection, Row } from '../tables';
import { derivedId, revise, type Context } from '../write';

/** Changes an entry, and keeps who did it, when, and the old values. */
export function changeEntry(
  context: Context,
  entry: Collection,
  kind: Row<'collectionChanges'>['kind'],
  changes: Partial<Collection>,
): Collection {
  const { supplierId, date, shift, milkType, litres, fatPct, snfPct, clr, rate, amount } = entry;
  context.insert('collectionChanges', {
    id: derivedId(entry.id, entry.rev),
    collectionId: entry.id,
    supplierId,
    kind,
    memberId: context.memberId,
    at: context.madeAt,
    before: { supplierId, date, shift, milkType, litres, fatPct, snfPct, clr, rate, amount },
  });
  return revise(context, 'collections', entry, { ...changes, changedBy: context.memberId });
}
