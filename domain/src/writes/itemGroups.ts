// Writes that make an item for each of many farmers in one step, and the one that undoes such a step.
import groupBy from 'lodash/groupBy';
import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, dayField, decimalField, LIMITS, optionalText, ownId, quantityField, textField } from '../fields';
import { sumOf } from '../figures';
import { msg, phrase } from '../language/translate';
import { amountFor, showMoney, toFixed, type Paise } from '../numbers';
import { drawForPayment, farmerFinder, payableOf, Postings, ROUNDINGS, type AccountItem } from '../paying/accounts';
import { HIGHEST_RATE } from '../rates';
import { brokenRule, notFound, Refusal } from '../refusal';
import { PAYOUT_METHODS, type Supplier } from '../tables';
import { defineRule, derivedId, type Context } from '../write';
import { noteItems, undoItem } from './accountItems';
import { MOST_FARMERS, refuseOlderBill, supplierField, totalField, type NewItem } from './accountSteps';
import { refuseFuture } from './entryAccess';

export interface ItemGroup {
  id: string;
  farmers: number;
  total: string;
}

function groupOf(id: string, items: readonly AccountItem[]): ItemGroup {
  return { id, farmers: items.length, total: toFixed(sumOf(items, 'amount'), 2) };
}

async function noteGroup(context: Context, groupId: string, items: NewItem[]): Promise<ItemGroup> {
  const { read } = context;
  // The items' ids follow from the group's, so a second use of it would clash with them, removed or not.
  const [used] = await read.find('accountItems', { groupId }, 1);
  if (used ?? (items[0] && (await read.get('accountItems', items[0].id))))
    throw new Refusal(409, 'already_exists', msg('This is already saved.'));
  return groupOf(groupId, noteItems(context, new Postings(await read.find('accounts', {})), items));
}

async function suppliersNaming({ read }: Context, ids: readonly string[], field: string): Promise<readonly Supplier[]> {
  const suppliers = await read.find('suppliers', {});
  const known = new Set(suppliers.map(({ id }) => id));
  if (!ids.every((id) => known.has(id))) throw notFound('suppliers', field);
  return suppliers;
}

const roundTo = z
  .preprocess((rupees) => (typeof rupees === 'number' ? String(rupees) : rupees), quantityField(msg('Rounding')))
  .refine((paise) => ROUNDINGS.includes(paise), msg('Payments can be rounded down to ₹1, ₹10 or ₹50.'));

/** `total` is what the owner saw, and a phone's `digest` says who got what of it. If either differs by now, nobody is paid. */
export const payBill = defineRule({
  roles: OWNER,
  input: z.object({
    id: ownId,
    date: dayField,
    method: choiceField(msg('Method'), PAYOUT_METHODS),
    total: totalField(msg('Total')),
    supplierIds: z.array(supplierField).max(MOST_FARMERS).optional(),
    roundTo: roundTo.nullish(),
    digest: textField(msg('Digest'), 36).optional(),
  }),
  async run(
    context,
    { id: groupId, date, method, total, supplierIds, roundTo, digest: seen },
  ): Promise<ItemGroup & { digest: string }> {
    const { read, targetId: billId } = context;
    refuseFuture(context, date);
    if (context.stage === 'server') await context.need('bills', billId);
    await refuseOlderBill(context, billId);
    const suppliers = await suppliersNaming(context, supplierIds ?? [], 'supplierIds');
    const farmerOf = farmerFinder(suppliers);
    const chosen = supplierIds && new Set(supplierIds.map(farmerOf));
    const farmers = groupBy(await read.find('accounts', {}), ({ supplierId }) => farmerOf(supplierId));
    const payments = Object.entries(farmers).flatMap(([supplierId, accounts]) => {
      const amount = payableOf(sumOf(accounts, 'due'), roundTo ?? undefined);
      if (amount === 0 || (chosen && !chosen.has(supplierId))) return [];
      const id = derivedId(groupId, supplierId);
      const drawn = drawForPayment(accounts, supplierId, amount);
      return { id, supplierId, date, kind: 'payment', amount, drawn, method, billId, groupId } as const;
    });
    const due: Paise = sumOf(payments, 'amount');
    const digest = derivedId(
      payments
        .map(({ supplierId, amount }) => `${supplierId} ${amount}`)
        .sort()
        .join(),
    );
    if (due !== total || (seen && seen !== digest)) {
      const said = phrase('What is due changed after you looked, and is now {{due}}.', { due: showMoney(due) });
      throw new Refusal(409, 'changed', said);
    }
    return { digest, ...(await noteGroup(context, groupId, payments)) };
  },
  pin: ({ digest }) => ({ digest }),
});

export const perLitreField = decimalField(msg('Amount a litre'), 2, 1, HIGHEST_RATE);

/** The litres come with the request, so each farmer gets what the owner saw, whatever syncs in the meantime. */
export const addPerLitre = defineRule({
  roles: OWNER,
  input: z.object({
    id: ownId,
    date: dayField,
    kind: choiceField(msg('Kind'), ['bonus', 'deduction']),
    perLitre: perLitreField,
    note: optionalText(msg('Note'), LIMITS.name),
    farmers: z
      .array(z.object({ supplierId: supplierField, litres: quantityField(msg('Litres')) }))
      .min(1, msg('Choose at least one farmer who brought milk.'))
      .max(MOST_FARMERS),
  }),
  async run(context, { id: groupId, farmers, note = null, ...shared }): Promise<ItemGroup> {
    refuseFuture(context, shared.date);
    const ids = farmers.map(({ supplierId }) => supplierId);
    if (new Set(ids).size < ids.length) throw brokenRule('bad_value', msg('A farmer is listed twice.'), 'farmers');
    await suppliersNaming(context, ids, 'farmers');
    const items = farmers.flatMap((farmer) => {
      const amount = amountFor(farmer.litres, shared.perLitre);
      return amount ? { id: derivedId(groupId, farmer.supplierId), amount, note, groupId, ...shared, ...farmer } : [];
    });
    return noteGroup(context, groupId, items);
  },
});

/** Removes a group's items, or takes back those of its payments that still stand. */
export const undoItemGroup = defineRule({
  roles: OWNER,
  input: z.object({}),
  async run(context): Promise<ItemGroup> {
    const { read, targetId: groupId } = context;
    const items = (await read.find('accountItems', { groupId })).filter(({ takenBackOn }) => !takenBackOn);
    if (items.length === 0) throw notFound('accountItems');
    const postings = new Postings(await read.find('accounts', {}));
    for (const item of items) undoItem(context, postings, item);
    postings.save(context);
    return groupOf(groupId, items);
  },
});
