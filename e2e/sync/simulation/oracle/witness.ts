// Watches the business rules themselves, beneath all the sync code. However a write gets to the server, it can take
// effect only by a run of its rule.
import { writeRoutes, type Context, type Mutation, type Rule, type Table } from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import { claimOf } from './claims';

export type Values = Record<string, any>;

export interface Edit {
  table: Table;
  /** Absent for a new row. */
  before?: Values;
  after: Values;
}

/** A rule that went through: on a phone at the moment of saving, or on the server. */
export interface Run extends Pick<Context, 'stage' | 'memberId' | 'targetId' | 'madeAt' | 'now' | 'resent'> {
  mutation: Mutation;
  claim: string;
  edits: Edit[];
}

export const nameOf = ({ table, after }: Edit) => `${table} ${after.id}`;

export function fieldsOf({ before, after }: Edit) {
  return Object.keys(after).filter((field) => !before || !isEqual(before[field], after[field]));
}

function watched(mutation: Mutation, run: Rule['run'], hear: (run: Run) => void): Rule['run'] {
  return async (context, input) => {
    const { stage, memberId, targetId, madeAt, now, resent } = context;
    // One rule may run another as a part of itself.
    if (stage === 'replay' || 'isWatched' in context) return run(context, input);
    const edits = new Map<string, Edit>();
    const note = (edit: Edit) => edits.set(nameOf(edit), { ...(edits.get(nameOf(edit)) ?? edit), after: edit.after });
    const watching: Pick<Context, 'insert' | 'update'> = {
      insert(table, values) {
        const after = context.insert(table, values);
        note({ table, after });
        return after;
      },
      update(table, before, changes) {
        const after = context.update(table, before, changes);
        note({ table, before, after });
        return after;
      },
    };
    const result = await run(Object.assign({ isWatched: true }, context, watching), input);
    const claim = claimOf(memberId, { mutation, targetId, payload: input as Values });
    hear({ mutation, claim, stage, memberId, targetId, madeAt, now, resent, edits: [...edits.values()] });
    return result;
  };
}

/** Gives the function that stops it. */
export function witness(hear: (run: Run) => void) {
  const rules = Object.entries(writeRoutes).map(([mutation, { rule }]) => {
    const { run } = rule as Rule;
    Object.assign(rule, { run: watched(mutation as Mutation, run, hear) });
    return { rule, run };
  });
  return () => rules.forEach(({ rule, run }) => Object.assign(rule, { run }));
}
