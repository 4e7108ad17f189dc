import {
  entryBody,
  fromApi,
  toApi,
  writeRoutes,
  type ApiRow,
  type Mutation,
  type Refused,
  type Row,
  type Rule,
  type Table,
} from '@dairy/domain';
import type { LocalStore, LocalState } from './localStore';
import type { RecordSet } from './store/recordSet';
import type { PendingWrite } from './store/queue';

/** A refused write beside the server's version of the record. */
export interface Conflict {
  write: PendingWrite;
  /** The user's later changes to the same record, held behind `write`. They are part of "mine". */
  later: PendingWrite[];
  table: Table;
  theirs: ApiRow;
  last: PendingWrite;
  row: Row;
  /** Who made or last changed theirs, where the record says. */
  author?: string;
  /** The user's last word was to delete their record. */
  deletes: boolean;
  /** What "Use mine" writes to the server's record. Absent when the user has nothing left to put there. */
  mine?: { mutation: Mutation; body: PendingWrite['payload'] };
  caution?: string;
}

const recordOf = ({ targetId, payload }: PendingWrite): string => targetId ?? String(payload.id);
const isDelete = ({ mutation }: PendingWrite): boolean => writeRoutes[mutation].method === 'DELETE';

function laterChanges(write: PendingWrite, writes: readonly PendingWrite[]): PendingWrite[] {
  const next = writes.find(
    ({ mutation, targetId, after, refusal }) =>
      targetId === recordOf(write) && !refusal && after.includes(write.id) && writeRoutes[mutation].method !== 'POST',
  );
  return next ? [next, ...laterChanges(next, writes)] : [];
}

function authorOf(row: Row, records: RecordSet): string | undefined {
  return 'enteredBy' in row ? records.get('members', row.changedBy ?? row.enteredBy)?.name : undefined;
}

/** An edit holds only what it changed. To stand in for another entry it needs the rest of its own. */
function wholeEntry({ targetId, basis }: PendingWrite, records: RecordSet): PendingWrite['payload'] {
  const own = (targetId && records.get('collections', targetId)) || (basis && fromApi('collections', basis));
  return own ? entryBody(own) : { rateOverride: null };
}

export function findConflict(
  write: PendingWrite,
  { writes, records }: Pick<LocalState, 'writes' | 'records'>,
): Conflict | undefined {
  const { table, creates }: Rule = writeRoutes[write.mutation].rule;
  const current = write.refusal?.current;
  if (!table || !current || current.deleted || typeof current.rev !== 'number') return undefined;
  // The record may have changed again since the refusal.
  const held = records.get(table, current.id);
  const row = held && !held.deleted && 'rev' in held && held.rev > current.rev ? held : fromApi(table, current);
  const theirs = toApi(table, row);

  const later = write.mutation === 'recordSale' ? [] : laterChanges(write, writes);
  const last = later.at(-1) ?? write;
  const deletes = isDelete(last);
  const isOtherRecord = theirs.id !== recordOf(write);
  const base = table === 'collections' && (creates || isOtherRecord) ? wholeEntry(write, records) : {};
  const { id: _, ...values } = Object.assign(base, ...[write, ...later].map(({ payload }) => payload));
  const mutation = last.mutation.replace(/^add/, 'edit') as Mutation;
  const hasMine = mutation in writeRoutes && !(deletes && isOtherRecord);
  return {
    write,
    later,
    table,
    theirs,
    last,
    row,
    author: authorOf(row, records),
    deletes,
    mine: hasMine ? { mutation, body: { ...(deletes ? {} : values), ifRev: theirs.rev } } : undefined,
    caution: hasMine && isOtherRecord && !creates ? '“Use mine” also deletes the entry that you moved.' : undefined,
  };
}

/** Discards the write, and the later changes that were shown as part of it. */
export async function keepTheirs(local: LocalStore, { write, later }: Conflict): Promise<void> {
  for (const { id } of [write, ...later]) await local.discard(id);
}

/** True if the phone is up to date, and the entry that held the slot has since been deleted or moved. */
function slotIsFree(local: LocalStore, { write, theirs }: Conflict): boolean {
  const { syncing, problem } = local.status.state.getState();
  const { records, floor } = local.state.getState();
  if (write.refusal?.error.code !== 'slot_taken' || syncing || problem) return false;
  const { supplierId, date, shift } = fromApi('collections', write.refusal.current);
  return date >= floor && records.find('collections', { supplierId, date, shift })[0]?.id !== theirs.id;
}

/** Puts the user's version in place of the server's by an ordinary write. It gives the reason if that is refused. */
export async function preferMine(local: LocalStore, conflict: Conflict): Promise<Refused['error'] | undefined> {
  const { write, later, theirs, mine } = conflict;
  if (slotIsFree(local, conflict)) return void (await local.sendAgain([write.id]));
  // Replacing the write would set its later changes free, to be made a second time.
  const replaces = later.length === 0 ? write.id : undefined;
  const saved = await local.save(mine!.mutation, mine!.body, {
    targetId: theirs.id,
    basis: theirs,
    replaces,
    settling: true,
  });
  if (!saved.ok) return saved.error;
  if (!replaces) await keepTheirs(local, conflict);
  if (!write.targetId || write.targetId === theirs.id) return undefined;
  // The entry was moved into a taken slot. Left in its old one, its milk would count twice.
  const { targetId, basis, payload } = write;
  const removed = await local.save('deleteCollection', { ifRev: payload.ifRev as number }, { targetId, basis });
  return removed.ok
    ? undefined
    : { ...removed.error, message: `The entry that you moved is still in its old place. ${removed.error.message}` };
}

export function isLostInRestore({ refusal }: PendingWrite): boolean {
  return refusal?.error.code === 'lost_in_restore';
}

/** Refusals whose cause lies in other records, which somebody may have put right since. */
const PASSING = ['lost_in_restore', 'not_enough_stock', 'no_price', 'no_rate', 'inactive_product', 'number_taken'];

export function maySendAgain({ refusal, payload }: PendingWrite): boolean {
  const { code = '', field } = refusal?.error ?? {};
  // An `ifRev` that counted on a discarded edit could match somebody else's, and overwrite it unseen.
  if (code === 'lost_basis') return payload.ifRev === undefined;
  return code === 'not_found' ? !!field : PASSING.includes(code);
}
