// A lost write comes back as it first was, except where newer work has changed the same records. That work stands.
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import assert from 'node:assert/strict';
import { fieldsOf, nameOf, type Edit, type Run, type Values } from './witness';

/** Sums that many writes add to, in any order. */
const RUNNING = ['onHand', 'balance', 'due', 'advances'];
const sumIn = (value: number | { amount: number }[] = 0) => (Array.isArray(value) ? sumBy(value, 'amount') : value);

/** What follows from the order of writes, and so may differ when new work has come first. */
const FOLLOWS: Record<string, string[]> = {
  products: ['alertArmed', 'unitFixed'],
  orders: ['paid'],
  accounts: ['id', 'deleted', 'supplierId', 'opened'],
  bills: ['unsettledDays'],
  // The phones that knew the old number say so.
  suppliers: ['number', 'rev'],
};

const mattersIn = (edit: Edit) =>
  edit.table === 'alerts' ? [] : fieldsOf(edit).filter((field) => !FOLLOWS[edit.table]?.includes(field));

const setIn = (edit: Edit) => mattersIn(edit).filter((field) => !RUNNING.includes(field));

/** What a run did, by row and field. */
function effectOf({ edits }: Run) {
  const effect: Values = {};
  for (const edit of edits) {
    for (const field of mattersIn(edit)) {
      const [name, value] = [`${nameOf(edit)} ${field}`, edit.after[field]];
      // An advance whose reply was lost comes back from its queue, and is noted at a later time.
      if (field === 'recoveries' || field === 'repaid')
        effect[name] = value.map((part: Values) => omit(part, 'notedAt'));
      // A billed day's entries are in no order.
      else if (field === 'entries' && edit.table === 'billedDays') effect[name] = sortBy(value, 'supplierId', 'shift');
      else if (!RUNNING.includes(field)) effect[name] = value;
      else if (sumIn(value) !== sumIn(edit.before?.[field])) effect[name] = sumIn(value) - sumIn(edit.before?.[field]);
    }
  }
  return effect;
}

/** The records that a run set. A standing order is for a customer who is not away, and has no order that day. */
const recordsOf = ({ mutation, edits }: Run) =>
  edits.flatMap((edit) => {
    if (setIn(edit).length === 0) return [];
    if (edit.table !== 'orders') return nameOf(edit);
    const { customerId, date } = edit.after;
    return [
      nameOf(edit),
      `${customerId} ${date}`,
      mutation === 'addStandingOrders' ? `customers ${customerId}` : [],
    ].flat();
  });

/** The fields that a user's choice set. Making a row chooses that it is there. */
const choicesOf = ({ edits }: Run) =>
  edits.flatMap((edit) => {
    const fields = edit.before ? setIn(edit).filter((field) => field !== 'rev') : ['deleted'];
    return fields.map((field) => `${nameOf(edit)} ${field}`);
  });

export const isSameWrite = (one: Run, other: Run) =>
  one.claim === other.claim && one.madeAt === other.madeAt && one.now === other.now;

/** `standing` are the runs that the server had by then. */
export function checkPutBack(run: Run, standing: Run[], everyRun: Run[], stoodBefore: Map<Run, Run[]>) {
  const firsts = everyRun.filter((first) => !first.resent && isSameWrite(first, run));
  const [first] = firsts;
  assert(first, `Put back with another author or time: ${run.claim}`);
  const older = everyRun.slice(0, everyRun.indexOf(first));
  const newer = standing.filter(({ now }) => now > run.now);

  // A write whose reply was lost comes back from its queue, at a later time. Like any late write, it may replace a newer choice.
  const isRepeat = (other: Run) => older.some((old) => old.claim === other.claim && !standing.includes(old));
  const chosen = newer.reduce(
    (names: string[], other) =>
      isRepeat(other) ? difference(names, choicesOf(other)) : [...names, ...choicesOf(other)],
    [],
  );
  // A row whose id follows from another's can be made again, and is then the same row.
  const remade = older.flatMap(({ edits }) => edits.flatMap((edit) => (edit.before ? [] : `${nameOf(edit)} deleted`)));
  // A removal holds whatever was done since, and stops follow their driver's role.
  const mustHold = (name: string) =>
    run.mutation === 'removeMember' || (run.mutation === 'changeRole' && !name.startsWith('members'));
  // Milk brings back a supplier who was deleted meanwhile.
  for (const name of choicesOf({ ...run, edits: run.edits.filter(({ before }) => !before?.deleted) }))
    assert(
      !chosen.includes(name) || remade.includes(name) || mustHold(name),
      `${run.claim} was put back over newer work: ${name}`,
    );

  // What these do also depends on who has joined again, and that does not come back.
  if (run.mutation === 'removeMember' || run.mutation === 'changeRole') return;
  const deletesOrArchives = /^delete(Supplier|Customer|Product)$/.test(run.mutation);
  // A record that newer work names is archived, and not deleted.
  if (deletesOrArchives && run.edits[0]!.after.archived) return;
  const effect = effectOf(run);
  // Milk need not bring back a supplier whose lost deletion came back as archiving.
  const archived = standing.filter(
    (it) => it.resent && it.mutation === 'deleteSupplier' && !it.edits[0]!.after.deleted,
  );
  const isNeeded = ({ before }: Edit) => !(before?.deleted && archived.some(({ targetId }) => targetId === before.id));
  const expected = firsts.flatMap((each) => [each, { ...each, edits: each.edits.filter(isNeeded) }]);
  if (expected.some((each) => isEqual(effectOf(each), effect))) return;
  const notBack = older.filter((old) => !standing.some((other) => isSameWrite(old, other)));
  // A write that ran between two restores may have done so without an older one, which is back now.
  const backSince = standing.filter(
    (other) => other.now < run.now && !stoodBefore.get(first)!.some((old) => isSameWrite(old, other)),
  );
  const disturbing = [...newer, ...notBack, ...backSince];
  // One that was archived is deleted after all, if the records that named it have moved or are not back.
  const namesTarget = (edit: Edit) => edit.after.id !== run.targetId && JSON.stringify(edit).includes(run.targetId);
  if (deletesOrArchives && disturbing.some(({ edits }) => edits.some(namesTarget))) return;
  const disturbed = new Set(disturbing.flatMap(recordsOf));
  if (run.mutation !== 'closeBill' && [first, run].flatMap(recordsOf).some((record) => disturbed.has(record))) return;
  const was = effectOf(first);
  const differing = Object.keys({ ...was, ...effect }).filter((name) => !isEqual(was[name], effect[name]));
  // A payment counts towards the latest bill, which has carried forward the due that it settles.
  const paid = run.edits.filter(({ after }) => after.kind === 'payment').map((edit) => `${nameOf(edit)} billId`);
  const isOtherBill = disturbing.some(({ edits }) => edits.some(({ table }) => table === 'latestBill'));
  if (isOtherBill && differing.every((name) => paid.includes(name))) return;
  const [then, now] = [was, effect].map((each) => JSON.stringify(pick(each, differing.slice(0, 3))));
  assert.fail(`${run.claim} came back changed: ${then} became ${now}`);
}
