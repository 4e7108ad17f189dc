import { rowSchemas, toApi, writeRoutes, type Row, type Rule, type Table } from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { isNewerThanHeld } from '../replay/replay';
import { readOutline } from '../store/outline';
import { isDelete, lastOf, type Chain, type Scene, type Step, type Verdict } from './verdict';

type Values = Record<string, unknown>;

/** Each of their fields stands alone, so a new phone number does not bear on a new village. */
const MERGED: readonly Table[] = ['suppliers', 'customers', 'products'];

/** The fields that a chain of edits changed, as they were before it and after it. */
function changesOf(chain: Chain): { was: Values; now: Values } | undefined {
  const last = lastOf(chain);
  if (chain.some(isDelete) || !chain.every(({ outline }) => outline?.was)) return undefined;
  const was: Values = Object.assign({}, ...chain.map(({ outline }) => outline!.was).reverse());
  return { was, now: pick(readOutline(last, last.outline!).result, Object.keys(was)) };
}

export function judgeRecord(chain: Chain, scene: Scene): Verdict {
  const [first, last] = [chain[0], lastOf(chain)];
  const { table, creates }: Rule = writeRoutes[first.mutation].rule;
  const { targetId, refusal } = first;
  const { current, error } = refusal!;
  if (!table || creates || !targetId || (current?.id !== targetId && table !== 'orders')) return {};
  const named = current && isNewerThanHeld(scene, table, current) && rowSchemas[table].safeParse(current).data;
  const theirs = (named || scene.records.get(table, targetId)) as (Row & Values) | undefined;
  if (!theirs || theirs.deleted) return {};
  const sides = { table, theirs, deletes: isDelete(last) };
  // A sale or a cancellation must be made again, with the order as it is now in sight.
  if (error.code !== 'changed' || writeRoutes[last.mutation].method === 'POST') return { sides };

  const writing = (values: Values): Step[] => [
    { mutation: last.mutation, body: { ...values, ifRev: theirs.rev }, targetId, basis: toApi(table, theirs) },
  ];
  const asked: Values = sides.deletes ? {} : Object.assign({}, ...chain.map(({ payload }) => payload));
  const changes = MERGED.includes(table) && changesOf(chain);
  if (!changes) return { sides, useMine: writing(asked) };

  const { was, now } = changes;
  const fields = Object.keys(was).filter(
    (field) => !isEqual(now[field], was[field]) && !isEqual(now[field], theirs[field]),
  );
  const useMine = fields.length > 0 ? writing(pick(asked, fields)) : [];
  const isUntouched = fields.every((field) => isEqual(was[field], theirs[field]));
  return {
    sides: { ...sides, mine: { ...theirs, ...pick(now, fields) } },
    useMine,
    automatic: isUntouched && scene.justPulled ? useMine : undefined,
  };
}
