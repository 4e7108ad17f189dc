import { entryBody, fromApi, toApi, type ApiRow, type Collection } from '@dairy/domain';
import type { Books, SaveOptions } from '@/src/offline/books';
import type { PendingWrite } from '@/src/offline/queue';
import { isNewerThanHeld } from '@/src/offline/view';
import { blankEntry, readingsOf, type Typed } from './typed';

/** Names an entry for a write. One that is older than the cache has to go along with it. */
export function aimAt(books: Books, entry: Collection): SaveOptions {
  const isOlder = entry.date < books.state.getState().floor;
  return { targetId: entry.id, basis: isOlder ? toApi('collections', entry) : undefined };
}

function numberOf(books: Books, supplierId: string): Pick<Typed, 'supplier' | 'supplierId'> {
  const supplier = books.state.getState().ledger.get('suppliers', supplierId);
  return supplier && !supplier.deleted
    ? { supplier: String(supplier.number), supplierId }
    : { supplier: '', supplierId: null };
}

/** The newest version at hand: the phone's, or one that came from the server. */
function newestOf(books: Books, id: string, fromServer: ApiRow | undefined): Collection | undefined {
  const state = books.state.getState();
  return fromServer && isNewerThanHeld(state, 'collections', fromServer)
    ? fromApi('collections', fromServer)
    : state.ledger.get('collections', id);
}

/** Undefined if the entry is gone. */
export function startEdit(books: Books, id: string, basis: ApiRow | undefined): Typed | undefined {
  const entry = newestOf(books, id, basis);
  return (
    entry && { ...blankEntry(entry, null), ...numberOf(books, entry.supplierId), ...readingsOf(entry), editing: entry }
  );
}

/** A refused add or edit. An edit of an entry that is gone starts a new one with its values. */
export function startFix(books: Books, { payload, targetId, refusal, basis }: PendingWrite): Typed {
  const isGone = refusal?.error.code === 'not_found' && !refusal.error.field;
  const current = refusal?.current?.id === targetId ? (refusal?.current as ApiRow | undefined) : basis;
  const entry = targetId && !isGone ? newestOf(books, targetId, current) : undefined;
  const body = { ...(entry && entryBody(entry)), ...payload } as ReturnType<typeof entryBody> & { id?: string };
  const { supplierId, date, milkType, rateCardId = null } = body;
  const blank = blankEntry(body, null);
  return {
    ...blank,
    ...numberOf(books, supplierId),
    id: body.id ?? blank.id,
    litres: body.litres,
    fatPct: body.fatPct,
    snfPct: body.snfPct,
    rateOverride: body.rateOverride ?? '',
    editing: entry ?? null,
    told: milkType && refusal?.error.code !== 'wrong_card' ? { supplierId, date, milkType, rateCardId } : undefined,
  };
}
