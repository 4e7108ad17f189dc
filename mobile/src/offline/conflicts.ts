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
import type { Books, BooksState } from './books';
import { describeRow } from './describe';
import type { Ledger } from './ledger';
import type { PendingWrite } from './queue';

/** A refused write beside the server's version of the record. */
export interface Conflict {
  write: PendingWrite;
  /** The user's later changes to the same record, held behind `write`. They are part of "mine". */
  later: PendingWrite[];
  table: Table;
  theirs: ApiRow;
  myValues: string;
  theirValues: string;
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

function authorOf(row: Row, ledger: Ledger): string | undefined {
  return 'enteredBy' in row ? ledger.get('members', row.changedBy ?? row.enteredBy)?.name : undefined;
}

/** An edit holds only what it changed. To stand in for another entry it needs the rest of its own. */
function wholeEntry({ targetId, basis }: PendingWrite, ledger: Ledger): PendingWrite['payload'] {
  const own = (targetId && ledger.get('collections', targetId)) || (basis && fromApi('collections', basis));
  return own ? entryBody(own) : { rateOverride: null };
}

export function findConflict(
  write: PendingWrite,
  { writes, ledger }: Pick<BooksState, 'writes' | 'ledger'>,
): Conflict | undefined {
  const { table, creates }: Rule = writeRoutes[write.mutation].rule;
  const current = write.refusal?.current;
  if (!table || !current || current.deleted || typeof current.rev !== 'number') return undefined;
  // The record may have changed again since the refusal.
  const held = ledger.get(table, current.id);
  const row = held && !held.deleted && 'rev' in held && held.rev > current.rev ? held : fromApi(table, current);
  const theirs = toApi(table, row);

  const later = write.mutation === 'recordSale' ? [] : laterChanges(write, writes);
  const last = later.at(-1) ?? write;
  const deletes = isDelete(last);
  const isOtherRecord = theirs.id !== recordOf(write);
  const base = table === 'collections' && (creates || isOtherRecord) ? wholeEntry(write, ledger) : {};
  const { id: _, ...values } = Object.assign(base, ...[write, ...later].map(({ payload }) => payload));
  const mutation = last.mutation.replace(/^add/, 'edit') as Mutation;
  const hasMine = mutation in writeRoutes && !(deletes && isOtherRecord);
  return {
    write,
    later,
    table,
    theirs,
    myValues: last.summary,
    theirValues: describeRow(table, row, ledger),
    author: authorOf(row, ledger),
    deletes,
    mine: hasMine ? { mutation, body: { ...(deletes ? {} : values), ifRev: theirs.rev } } : undefined,
    caution: hasMine && isOtherRecord && !creates ? '“Use mine” also deletes the entry that you moved.' : undefined,
  };
}

/** Discards the write, and the later changes that were shown as part of it. */
export async function keepTheirs(books: Books, { write, later }: Conflict): Promise<void> {
  for (const { id } of [write, ...later]) await books.discard(id);
}

/** True if the phone is up to date, and the entry that held the slot has since been deleted or moved. */
function slotIsFree(books: Books, { write, theirs }: Conflict): boolean {
  const { syncing, problem } = books.status.state.getState();
  const { ledger, floor } = books.state.getState();
  if (write.refusal?.error.code !== 'slot_taken' || syncing || problem) return false;
  const { supplierId, date, shift } = fromApi('collections', write.refusal.current);
  return date >= floor && ledger.find('collections', { supplierId, date, shift })[0]?.id !== theirs.id;
}

/** Puts the user's version in place of the server's by an ordinary write. It gives the reason if that is refused. */
export async function preferMine(books: Books, conflict: Conflict): Promise<Refused['error'] | undefined> {
  const { write, later, theirs, mine } = conflict;
  if (slotIsFree(books, conflict)) return void (await books.sendAgain([write.id]));
  // Replacing the write would set its later changes free, to be made a second time.
  const replaces = later.length === 0 ? write.id : undefined;
  const saved = await books.save(mine!.mutation, mine!.body, {
    targetId: theirs.id,
    basis: theirs,
    replaces,
    settling: true,
  });
  if (!saved.ok) return saved.error;
  if (!replaces) await keepTheirs(books, conflict);
  if (!write.targetId || write.targetId === theirs.id) return undefined;
  // The entry was moved into a taken slot. Left in its old one, its milk would count twice.
  const { targetId, basis, payload } = write;
  const removed = await books.save('deleteCollection', { ifRev: payload.ifRev as number }, { targetId, basis });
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
