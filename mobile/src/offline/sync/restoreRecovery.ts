import {
  byPrecedence,
  dayOf,
  entryBody,
  startOfDay,
  toApi,
  toFixed,
  type Collection,
  type Instant,
  type Mutation,
  type Refused,
  type Role,
  type Row,
  type Table,
} from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import { v4 as uuid } from 'uuid';
import { outlineOf } from '../store/outline';
import type { RecordSet } from '../store/recordSet';
import type { NewWrite, PendingWrite } from '../store/queue';

/** A cached record, and the refused write that would put it back on the server. */
export interface Rescue {
  table: Table;
  row: Row;
  write: NewWrite;
}

const refusal: Refused = {
  status: 409,
  error: { code: 'lost_in_restore', message: 'The server was restored from a backup that lacks this. Send it again.' },
};

const READING = ['supplierId', 'date', 'shift', 'litres', 'fatPct', 'snfPct', 'rate'] as const;

/** What the cache holds and a restored server lacks, as refused writes in the order in which they can be sent again. */
export function findLost(cached: RecordSet, server: RecordSet, role: Role, now: Instant): Rescue[] {
  const rescue = <T extends Table>(
    table: T,
    row: Row<T>,
    mutation: Mutation,
    payload: NewWrite['payload'],
    more: Partial<NewWrite> = {},
  ): Rescue => {
    const outline = outlineOf(mutation, payload, row, cached);
    const write = { id: uuid(), mutation, payload, outline, createdAt: now, after: [], refusal, rescued: true };
    return { table, row: row as unknown as Row, write: { format: 1, ...write, ...more } };
  };
  const lacks = (table: Table, id: string): boolean => !server.get(table, id);
  const suppliers = cached.all('suppliers').filter(({ id }) => lacks('suppliers', id));
  const cards = role === 'owner' ? cached.all('rateCards').filter(({ id }) => lacks('rateCards', id)) : [];

  const onServer = new Map(server.all('collections').map((entry) => [entry.id, entry]));
  // An entry that was deleted and made again would otherwise count twice.
  const deletions = cached.deletedEntries().flatMap((entry) => {
    const theirs = onServer.get(entry.id);
    return theirs && entry.rev >= theirs.rev
      ? rescue('collections', entry, 'deleteCollection', { ifRev: theirs.rev }, { targetId: entry.id })
      : [];
  });
  // Oldest first, since those days are the first to be evicted if the rescued writes need the room.
  const entries = sortBy(cached.all('collections'), 'date').flatMap((entry) => {
    const theirs = onServer.get(entry.id);
    // The server ignores `rate`. It is there to compare with another phone's copy.
    const body = { ...entryBody(entry), rate: toFixed(entry.rate, 2) };
    // An operator cannot send a lost card again, so the rate that the farmer was told goes as a typed one.
    if (role !== 'owner' && entry.rateCardId && lacks('rateCards', entry.rateCardId)) body.rateOverride = body.rate;
    if (!theirs)
      return rescue(
        'collections',
        entry,
        'addCollection',
        { ...body, id: entry.id },
        { createdAt: madeOnItsDay(entry) },
      );
    const lostEdit =
      entry.rev > 1 && entry.rev >= theirs.rev && READING.some((field) => entry[field] !== theirs[field]);
    return lostEdit
      ? rescue('collections', entry, 'editCollection', { ...body, ifRev: theirs.rev }, { targetId: entry.id })
      : [];
  });

  return [
    ...suppliers.map((supplier) => rescue('suppliers', supplier, 'addSupplier', toApi('suppliers', supplier))),
    ...cards
      .sort((a, b) => byPrecedence(b, a))
      .map((card) => rescue('rateCards', card, 'addRateCard', toApi('rateCards', card))),
    ...deletions,
    ...entries,
  ];
}

function madeOnItsDay({ createdAt, date }: Collection): Instant {
  return dayOf(createdAt) === date ? createdAt : startOfDay(date);
}

/** Several phones can rescue the same record. Once one has sent it, the others have nothing left to do. */
export function wasRescuedAlready(
  { rescued, mutation, targetId, payload }: PendingWrite,
  { status, current }: Refused,
): boolean {
  if (rescued && mutation === 'deleteCollection') return status === 404;
  if (!rescued || status !== 409 || !current || current.id !== (targetId ?? payload.id)) return false;
  if (mutation === 'addSupplier' || mutation === 'addRateCard') return true;
  return READING.every((field) => current[field] === payload[field]);
}

/** The same for two rescues of one version of a record. */
export function rescueName({ targetId, payload }: NewWrite): string {
  return JSON.stringify([targetId ?? payload.id, ...READING.map((field) => payload[field])]);
}
