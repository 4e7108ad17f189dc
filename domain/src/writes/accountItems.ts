import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, dayField, decimalField, LIMITS, MOST, optionalText, ownId, quantityField } from '../fields';
import { sumOf } from '../figures';
import { msg, phrase } from '../language/translate';
import { showMoney, toFixed } from '../numbers';
import {
  advancesOf,
  drawForPayment,
  latestBillId,
  Postings,
  takeFromAdvances,
  type AccountItem,
  type AdvancePart,
} from '../paying/accounts';
import { brokenRule, changedFirst } from '../refusal';
import { PAYOUT_METHODS } from '../tables';
import { defineRule, derivedId, type Context } from '../write';
import { accountsOf, insertItem, supplierField, type NewItem } from './accountSteps';
import { refuseFuture } from './entryAccess';
import { supplierForEntry } from './suppliers';

const wholeAdvance = ({ id, supplierId, date, notedAt, instalment, amount }: AccountItem): AdvancePart => ({
  advanceId: id,
  supplierId,
  date,
  notedAt,
  instalment,
  amount,
});

/** Puts an item's effect on the balances, or with a `sign` of -1 takes it off. A bonus or deduction waits for a bill. */
function post(postings: Postings, item: AccountItem, sign: 1 | -1 = 1): void {
  const { kind, supplierId, amount } = item;
  // Having an account is what keeps a supplier from being deleted.
  postings.account(supplierId);
  postings.draw(item, sign);
  if (kind === 'opening') postings.addDue(supplierId, sign * amount);
  if (kind === 'payment') postings.addDue(supplierId, -sign * amount);
  if (kind === 'advance') postings.addAdvances([wholeAdvance(item)], sign);
  if (kind === 'repayment') postings.addAdvances(item.repaid, sign === 1 ? -1 : 1);
}

/** Stores new items, and their effect on the accounts. */
export function noteItems(context: Context, postings: Postings, items: NewItem[]): AccountItem[] {
  const noted = items.map((item) => insertItem(context, item));
  for (const item of noted) post(postings, item);
  postings.save(context);
  return noted;
}

const instalment = quantityField(msg('Instalment')).nullable().default(null);

export const addAccountItem = defineRule({
  roles: OWNER,
  table: 'accountItems',
  creates: true,
  input: z.object({
    id: ownId,
    supplierId: supplierField,
    date: dayField,
    kind: choiceField(msg('Kind'), ['advance', 'repayment', 'deduction', 'bonus', 'payment']),
    amount: quantityField(msg('Amount')),
    instalment,
    method: choiceField(msg('Method'), PAYOUT_METHODS).nullable().default(null),
    note: optionalText(msg('Note'), LIMITS.text),
  }),
  async run(context, { note = null, ...input }): Promise<AccountItem> {
    const { kind, amount } = input;
    refuseFuture(context, input.date);
    if (input.instalment !== null && kind !== 'advance')
      throw brokenRule('bad_value', msg('Only an advance has an instalment.'), 'instalment');
    const supplier = await supplierForEntry(context, input.supplierId);
    const first = supplier.paidWith ?? supplier.id;
    const others = await context.read.find('suppliers', { paidWith: first });
    const accounts = await accountsOf(context, [first, ...others.map(({ id }) => id)]);
    const item: NewItem = { ...input, note };

    if (kind === 'payment') {
      const due = Math.max(sumOf(accounts, 'due'), 0);
      if (amount > due)
        throw brokenRule('more_than_due', phrase('Only {{due}} is due.', { due: showMoney(due) }), 'amount');
      item.supplierId = first;
      item.drawn = drawForPayment(accounts, first, amount);
      item.billId = await latestBillId(context.read);
    } else if (kind === 'repayment') {
      item.repaid = takeFromAdvances(advancesOf(accounts), amount);
      const left = sumOf(item.repaid, 'amount');
      if (amount > left) {
        const said = phrase('Only {{left}} of the advances is left.', { left: showMoney(left) });
        throw brokenRule('more_than_left', said, 'amount');
      }
    }
    return noteItems(context, new Postings(accounts), [item])[0]!;
  },
});

/** Removes an item, or takes a payment back. */
export function undoItem(context: Context, postings: Postings, item: AccountItem): AccountItem {
  const isPayment = item.kind === 'payment';
  if (item.takenBackOn) throw brokenRule('taken_back', msg('This payment has already been taken back.'));
  if (item.billId && !isPayment)
    throw brokenRule('item_billed', msg('A closed bill has taken this item, so it cannot be removed.'));
  if (item.kind === 'advance') {
    const left = postings.account(item.supplierId).advances.find(({ advanceId }) => advanceId === item.id);
    if (left?.amount !== item.amount)
      throw brokenRule('partly_repaid', msg('Some of this advance has been repaid. Remove the repayment first.'));
  }
  post(postings, item, -1);
  return context.update('accountItems', item, isPayment ? { takenBackOn: context.today } : { deleted: true });
}

export const deleteAccountItem = defineRule({
  roles: OWNER,
  table: 'accountItems',
  /** The amount that the user saw. After a restore, an opening balance can be made again under its id. */
  input: z.object({ amount: decimalField(msg('Amount'), 2, -MOST, MOST).optional() }),
  async run(context, { amount }): Promise<AccountItem> {
    const item = await context.need('accountItems', context.targetId);
    if (amount !== undefined && amount !== item.amount) throw changedFirst();
    const touched = [item, ...item.repaid, ...item.drawn].map(({ supplierId }) => supplierId);
    const postings = new Postings(await accountsOf(context, touched));
    const undone = undoItem(context, postings, item);
    postings.save(context);
    return undone;
  },
  pin: ({ amount }) => ({ amount: toFixed(amount, 2) }),
});

export const openingInput = z.object({
  /** Below zero, the farmer owes the dairy. */
  due: decimalField(msg('Opening due'), 2, -MOST, MOST).default(0),
  advance: quantityField(msg('Opening advance'), 0).default(0),
  instalment,
});

/**
 * Brings in balances from the dairy's earlier books. Each account takes them once, so a repeat adds nothing. If the user
 * was told that these were added, and others got there first, that is a conflict.
 */
export const openAccount = defineRule({
  roles: OWNER,
  input: openingInput.extend({ supplierId: supplierField, date: dayField, wasUnopened: z.boolean().optional() }),
  async run(context, { supplierId, date, due, advance, instalment, wasUnopened }): Promise<{ added: boolean }> {
    refuseFuture(context, date);
    await supplierForEntry(context, supplierId);
    const postings = new Postings(await accountsOf(context, [supplierId]));
    const account = postings.account(supplierId);
    if (account.opened) {
      const stored = async (kind: string): Promise<number> =>
        (await context.read.get('accountItems', derivedId(supplierId, kind)))?.amount ?? 0;
      if (
        wasUnopened &&
        context.stage === 'server' &&
        ((await stored('opening')) !== due || (await stored('advance')) !== advance)
      )
        throw changedFirst();
      return { added: false };
    }
    const items = [
      { kind: 'opening', amount: due } as const,
      { kind: 'advance', amount: advance, instalment } as const,
    ].flatMap((item) => (item.amount ? { id: derivedId(supplierId, item.kind), supplierId, date, ...item } : []));
    // After a restore a lost opening has these ids too. The server guards a new row from lost writes once it was looked up.
    for (const { id } of items) await context.read.get('accountItems', id);
    account.opened = items.length > 0;
    noteItems(context, postings, items);
    return { added: account.opened };
  },
  pin: ({ added }) => ({ wasUnopened: added }),
});
