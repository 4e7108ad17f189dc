import { entryBody, fromApi, toApi, type ApiRow, type Collection, type EntryBody } from '@dairy/domain';
import type { LocalStore, SaveOptions } from '@/src/offline/localStore';
import type { PendingWrite } from '@/src/offline/store/queue';
import { isNewerThanHeld } from '@/src/offline/replay/replay';
import { blankEntry, measuredIn, readingsOf, type Typed } from './typed';

/** Names an entry for a write. One that is older than the cache has to go along with it. */
export function aimAt(local: LocalStore, entry: Collection): SaveOptions {
  const isOlder = entry.date < local.state.getState().floor;
  return { targetId: entry.id, shown: entry, basis: isOlder ? toApi('collections', entry) : undefined };
}

function numberOf(local: LocalStore, supplierId: string): Pick<Typed, 'supplier' | 'supplierId'> {
  const supplier = local.state.getState().records.get('suppliers', supplierId);
  return supplier && !supplier.deleted
    ? { supplier: String(supplier.number), supplierId }
    : { supplier: '', supplierId: null };
}

/** The newest version at hand: the phone's, or one that came from the server. */
function newestOf(local: LocalStore, id: string, fromServer: ApiRow | undefined): Collection | undefined {
  const state = local.state.getState();
  return fromServer && isNewerThanHeld(state, 'collections', fromServer)
    ? fromApi('collections', fromServer)
    : state.records.get('collections', id);
}

/** Undefined if the entry is gone. */
export function startEdit(local: LocalStore, id: string, basis: ApiRow | undefined): Typed | undefined {
  const entry = newestOf(local, id, basis);
  return (
    entry && { ...blankEntry(entry, null), ...numberOf(local, entry.supplierId), ...readingsOf(entry), editing: entry }
  );
}

/** A refused add or edit. An edit of an entry that is gone starts a new one with its values. */
export function startFix(local: LocalStore, { payload, targetId, refusal, basis }: PendingWrite): Typed {
  const isGone = refusal?.error.code === 'not_found' && !refusal.error.field;
  const current = refusal?.current?.id === targetId ? (refusal?.current as ApiRow | undefined) : basis;
  const entry = targetId && !isGone ? newestOf(local, targetId, current) : undefined;
  const body = { ...(entry && entryBody(entry)), ...payload } as EntryBody & { id?: string };
  const { supplierId, date, shift, milkType, rateCardId = null } = body;
  const blank = blankEntry(body, null);
  return {
    ...blank,
    ...numberOf(local, supplierId),
    id: body.id ?? blank.id,
    litres: body.litres,
    fatPct: body.fatPct,
    snfPct: body.snfPct ?? '',
    clr: body.clr ?? '',
    measured: measuredIn(body),
    milkType,
    rateOverride: body.rateOverride ?? '',
    editing: entry ?? null,
    told:
      milkType && refusal?.error.code !== 'wrong_card' ? { supplierId, date, shift, milkType, rateCardId } : undefined,
  };
}
