import { z } from 'zod';
import { COUNTER_STAFF } from '../access';
import { dayOf } from '../dates';
import { idField, ifRev, ownId } from '../fields';
import { msg } from '../language/translate';
import type { Quality } from '../measuring';
import { toFixed } from '../numbers';
import { brokenRule } from '../refusal';
import type { Collection } from '../tables';
import { defineRule, withChanges, type Context } from '../write';
import { checkDate, claimSlot, entryToChange } from './entryAccess';
import { changeEntry } from './entryHistory';
import { entryInput, type EntryBody } from './entryInput';
import { price } from './entryPricing';
import { measure } from './measuring';
import { supplierForEntry } from './suppliers';

async function qualityOf(
  context: Context,
  given: Parameters<typeof measure>[1],
  before?: Collection,
): Promise<Quality> {
  // The ordinary entry has its SNF, and costs no read.
  return measure(given.snfPct ? [] : await context.read.find('measuring', {}), given, before);
}

/** The amount that the farmer was told must be the amount that the server works out, from the same SNF. */
export function pinPricing({ milkType, rateCardId, snfPct, clr }: Collection): Partial<EntryBody> {
  const lactometer = clr !== null && snfPct !== null && { clr: toFixed(clr, 1), snfPct: toFixed(snfPct, 1) };
  return { milkType, rateCardId, ...lactometer };
}

export const addCollection = defineRule({
  roles: COUNTER_STAFF,
  table: 'collections',
  creates: true,
  input: entryInput.extend({ id: ownId }),
  async run(context, input): Promise<Collection> {
    const { fatPct, snfPct, clr } = await qualityOf(context, input);
    checkDate(context, input.date);
    const supplier = await supplierForEntry(context, input.supplierId);
    await claimSlot(context, input);
    const { id, supplierId, date, shift, litres, milkType = supplier.milkType, rateOverride = null } = input;
    const entry = { id, supplierId, date, shift, milkType, litres, fatPct, snfPct, clr, rateOverride };
    return context.insert('collections', {
      enteredBy: context.memberId,
      changedBy: null,
      createdAt: context.madeAt,
      syncedLate: dayOf(context.now) > context.today,
      receivedOn: dayOf(context.now) > date ? dayOf(context.now) : null,
      rev: 1,
      ...entry,
      ...(await price(context, entry, input.rateCardId)),
    });
  },
  pin: pinPricing,
});

export const editCollection = defineRule({
  roles: COUNTER_STAFF,
  table: 'collections',
  input: entryInput.partial().extend({ ifRev }),
  async run(context, { ifRev: rev, rateCardId, snfPct, clr, ...changes }): Promise<Collection> {
    const entry = await entryToChange(context, rev);
    // A form may send back the entry's own card and milk type, which must not follow it to another date or supplier.
    if (context.stage === 'first') {
      if (rateCardId === entry.rateCardId) rateCardId = undefined;
      if (changes.milkType === entry.milkType) changes.milkType = undefined;
    }
    const next = withChanges(entry, changes);
    Object.assign(next, await qualityOf(context, { fatPct: next.fatPct, snfPct, clr }, entry));
    checkDate(context, next.date);
    if (next.supplierId !== entry.supplierId) {
      const supplier = await supplierForEntry(context, next.supplierId);
      next.milkType = changes.milkType ?? supplier.milkType;
    }
    if (next.supplierId !== entry.supplierId || next.date !== entry.date || next.shift !== entry.shift)
      await claimSlot(context, next);
    return changeEntry(context, entry, 'edit', { ...next, ...(await price(context, next, rateCardId, entry)) });
  },
  pin: pinPricing,
});

export const deleteCollection = defineRule({
  roles: COUNTER_STAFF,
  table: 'collections',
  input: z.object({ ifRev }),
  async run(context, input): Promise<Collection> {
    return changeEntry(context, await entryToChange(context, input.ifRev), 'delete', { deleted: true });
  },
});

type Swapped = Collection & { other: Collection };

/**
 * For two entries that were made under each other's numbers. They exchange what was typed, so each keeps its slot, its
 * milk type and its card. One that gives up a typed rate has no card, and the request may name one.
 */
export const swapCollections = defineRule({
  roles: COUNTER_STAFF,
  table: 'collections',
  input: z.object({
    ifRev,
    otherId: idField(msg('Name the other entry.')),
    otherRev: ifRev,
    rateCardId: entryInput.shape.rateCardId,
    otherCardId: entryInput.shape.rateCardId,
  }),
  async run(context, { ifRev: rev, otherId, otherRev, rateCardId, otherCardId }): Promise<Swapped> {
    if (otherId === context.targetId) throw brokenRule('bad_value', msg('Name the other entry.'), 'otherId');
    const entry = await entryToChange(context, rev);
    const other = await entryToChange({ ...context, targetId: otherId }, otherRev);
    const take = async (own: Collection, from: Collection, cardId?: string | null): Promise<Collection> => {
      const { litres, fatPct, snfPct, clr, rateOverride } = from;
      const next = { ...own, litres, fatPct, snfPct, clr, rateOverride };
      return changeEntry(context, own, 'edit', { ...next, ...(await price(context, next, cardId, own)) });
    };
    return { other: await take(other, entry, otherCardId), ...(await take(entry, other, rateCardId)) };
  },
});
