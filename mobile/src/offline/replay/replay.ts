// The phone never edits its cache. It runs each queued write's rule over a draft of it, as the server will, and shows the
// draft. A save adds one write to the draft. A new page or a refusal builds the draft again from the cache.
import {
  FIRST_DAY,
  fromApi,
  isDated,
  rowSchemas,
  runRule,
  toApi,
  writeRoutes,
  type ApiRow,
  type Change,
  type Day,
  type Occasion,
  type Outcome,
  type Reader,
  type Row,
  type Rule,
  type Table,
} from '@dairy/domain';
import { Draft, type RecordSet } from '../store/recordSet';
import { sendable, type PendingWrite } from '../store/queue';
import { Overlays } from './overlays';

export type Actor = Pick<Occasion, 'memberId' | 'role'>;
type Runnable = Pick<PendingWrite, 'id' | 'mutation' | 'targetId' | 'payload' | 'createdAt' | 'basis'>;

/** Whether a record that came from the server is ahead of all that the phone knows of it. */
export function isNewerThanHeld(
  { records, overlays }: { records: RecordSet; overlays: Overlays },
  table: Table,
  { id, rev }: ApiRow,
): boolean {
  const held = records.get(table, id);
  return held ? 'rev' in held && held.rev < Number(rev) : !overlays.has(id);
}

/** A step over more records than this, such as a re-price, goes by its total and not by each of them. */
const FEW = 4;

/** The records under a write's changes that leave the phone with their day. */
function evictable(changes: readonly Change[]): PendingWrite['found'] {
  const edits = changes.filter(({ table, before }) => before && isDated(table));
  if (edits.length === 0 || edits.length > FEW) return undefined;
  return edits.map(({ table, before }) => [table, toApi(table, before!)]);
}

/** What the screens show: the server's rows with the queued writes replayed on top. */
export class Replay {
  readonly records: Draft;
  readonly overlays: Overlays;

  constructor(base: RecordSet, overlays = new Overlays()) {
    this.records = new Draft(base);
    this.overlays = overlays.copy();
  }

  /** Puts back the records that a write found, if their day has been evicted since. */
  bringBack({ found = [] }: PendingWrite, floor: Day): void {
    for (const [table, stored] of found) {
      if (String(stored.date) >= floor || !isNewerThanHeld(this, table, stored)) continue;
      const row = rowSchemas[table].safeParse(stored).data;
      if (row) this.records.put(table, row as Row);
    }
  }

  /** Runs a write's rule and applies its changes. `after` names the queued writes that it turned out to build on. */
  async apply(
    write: Runnable,
    occasion: Omit<Occasion, 'madeAt'>,
  ): Promise<{ outcome: Outcome } & Pick<PendingWrite, 'after' | 'found'>> {
    const { records, overlays } = this;
    const rule: Rule = writeRoutes[write.mutation].rule;
    // A basis may bring rows of other tables that its rule needs, such as a stop's order.
    const bases = write.basis && rule.table ? { [rule.table]: write.basis, ...(write.basis.with as object) } : {};
    for (const [table, row] of Object.entries(bases) as [Table, ApiRow][])
      if (isNewerThanHeld(this, table, row)) records.put(table, fromApi(table, row));
    const after = new Set([overlays.get(write.targetId ?? '')?.writeId]);
    const reader: Reader = {
      async get(table, id) {
        after.add(overlays.get(id)?.makerId);
        return records.get(table, id);
      },
      find: async (table, where, limit) => records.find(table, where, limit),
      between: async (table, range) => records.between(table, range),
      highest: async (table, field) => records.all(table).reduce((most, row) => Math.max(most, Number(row[field])), 0),
    };
    const outcome = await runRule(
      rule,
      reader,
      { ...occasion, madeAt: write.createdAt },
      write.targetId ?? '',
      write.payload,
    );
    const changes = outcome.ok ? outcome.changes : [];
    // It names the versions that it saw of these too, and a refused write's `rev` could match somebody else's.
    const revised = changes.filter(
      ({ row, before }) => before && 'rev' in row && row.rev !== (before as typeof row).rev,
    );
    if (revised.length <= FEW) for (const { row } of revised) after.add(overlays.get(row.id)?.writeId);
    // A driver's phone evicts nothing.
    const found = occasion.stage === 'first' && occasion.role !== 'delivery' ? evictable(changes) : undefined;
    for (const change of changes) {
      records.put(change.table, change.row, change.isNew);
      overlays.set(change.row.id, {
        ...change,
        writeId: write.id,
        makerId: change.isNew ? write.id : overlays.get(change.row.id)?.makerId,
      });
    }
    return { outcome, found, after: [...after].filter((id) => id !== undefined) };
  }
}

/** A write that no longer fits the cache is left out of the view but still sent: only the server can refuse it now. */
export async function replay(
  base: RecordSet,
  writes: readonly PendingWrite[],
  actor: Actor,
  floor: Day = FIRST_DAY,
): Promise<Replay> {
  const view = new Replay(base);
  const leftOut = new Set<string>();
  async function fits(write: PendingWrite): Promise<boolean> {
    // Checked first, since the records that it found may then be versions which never came to be.
    if (write.after.some((id) => leftOut.has(id))) return false;
    view.bringBack(write, floor);
    return (await view.apply(write, { ...actor, now: write.createdAt, stage: 'replay' })).outcome.ok;
  }
  for (const write of sendable(writes)) {
    if ((writeRoutes[write.mutation].rule as Rule).needsNetwork) continue;
    // One write that cannot be replayed must not keep the user from all the others.
    if (!(await fits(write).catch(() => false))) leftOut.add(write.id);
  }
  return view;
}
