import {
  fromApi,
  runRule,
  writeRoutes,
  type ApiRow,
  type Change,
  type Occasion,
  type Outcome,
  type Reader,
  type Rule,
  type Table,
} from '@dairy/domain';
import { Draft, type Ledger } from './ledger';
import { sendable, type PendingWrite } from './queue';

export type Actor = Pick<Occasion, 'memberId' | 'role'>;
type Runnable = Pick<PendingWrite, 'id' | 'mutation' | 'targetId' | 'payload' | 'createdAt' | 'basis'>;

/** A row as queued writes leave it, with the last write that changed it and the one that made it. */
export type Overlay = Change & { writeId: string; makerId?: string };

/** Whether a record that came from the server is ahead of all that the phone knows of it. */
export function isNewerThanHeld(
  { ledger, overlays }: { ledger: Ledger; overlays: ReadonlyMap<string, Overlay> },
  table: Table,
  { id, rev }: ApiRow,
): boolean {
  const held = ledger.get(table, id);
  return held ? 'rev' in held && held.rev < Number(rev) : !overlays.has(id);
}

/** What the screens show: the server's rows with the queued writes replayed on top. */
export class View {
  readonly ledger: Draft;
  /** By row id. Deleted rows are here too. */
  readonly overlays: Map<string, Overlay>;

  constructor(base: Ledger, overlays?: ReadonlyMap<string, Overlay>) {
    this.ledger = new Draft(base);
    this.overlays = new Map(overlays);
  }

  /** Runs a write's rule and applies its changes. `after` names the queued writes that it turned out to build on. */
  async apply(write: Runnable, occasion: Omit<Occasion, 'madeAt'>): Promise<{ outcome: Outcome; after: string[] }> {
    const { ledger, overlays } = this;
    const rule: Rule = writeRoutes[write.mutation].rule;
    if (write.basis && rule.table && isNewerThanHeld(this, rule.table, write.basis))
      ledger.put(rule.table, fromApi(rule.table, write.basis));
    const after = new Set([overlays.get(write.targetId ?? '')?.writeId]);
    const reader: Reader = {
      async get(table, id) {
        after.add(overlays.get(id)?.makerId);
        return ledger.get(table, id);
      },
      find: async (table, where, limit) => ledger.find(table, where, limit),
      between: async (table, range) => ledger.between(table, range),
      highest: async (table, field) => ledger.all(table).reduce((most, row) => Math.max(most, Number(row[field])), 0),
    };
    const outcome = await runRule(
      rule,
      reader,
      { ...occasion, madeAt: write.createdAt },
      write.targetId ?? '',
      write.payload,
    );
    for (const change of outcome.ok ? outcome.changes : []) {
      ledger.put(change.table, change.row, change.isNew);
      overlays.set(change.row.id, {
        ...change,
        writeId: write.id,
        makerId: change.isNew ? write.id : overlays.get(change.row.id)?.makerId,
      });
    }
    return { outcome, after: [...after].filter((id) => id !== undefined) };
  }
}

/** A write that no longer fits the cache is left out of the view but still sent: only the server can refuse it now. */
export async function replay(base: Ledger, writes: readonly PendingWrite[], actor: Actor): Promise<View> {
  const view = new View(base);
  const leftOut = new Set<string>();
  for (const write of sendable(writes)) {
    const fits =
      !write.after.some((id) => leftOut.has(id)) &&
      (await view.apply(write, { ...actor, now: write.createdAt, stage: 'replay' }).then(
        ({ outcome }) => outcome.ok,
        // One write that cannot be replayed must not keep the user from all the others.
        () => false,
      ));
    if (!fits) leftOut.add(write.id);
  }
  return view;
}
