import { z } from 'zod';
import { COUNTER_STAFF, OWNER } from '../access';
import { countDays, dayOf, addDays, showDay, type Day } from '../dates';
import { choiceField, dayField, decimalField, idField, ifRev, LIMITS, ownId } from '../fields';
import { msg } from '../language/translate';
import { amountFor, toFixed } from '../numbers';
import { HIGHEST_RATE, keptCardId, planRepricing, quoteRate } from '../rates';
import { brokenRule, conflict, Refusal } from '../refusal';
import { inEffect } from '../schedule';
import { MILK_TYPES, SHIFTS, type Collection, type Row } from '../tables';
import { defineRule, derivedId, revise, targetAt, withChanges, type Context } from '../write';
import { supplierForEntry } from './suppliers';

export const entryInput = z.object({
  supplierId: idField(msg('Choose a supplier.')),
  date: dayField,
  shift: choiceField(msg('Shift'), SHIFTS),
  litres: decimalField(msg('Litres'), 2, 10, 200_000),
  fatPct: decimalField(msg('Fat %'), 1, 20, 100),
  snfPct: decimalField(msg('SNF %'), 1, 70, 100),
  milkType: choiceField(msg('Milk type'), MILK_TYPES).optional(),
  rateOverride: decimalField(msg('Rate'), 2, 1, HIGHEST_RATE).nullish(),
  rateCardId: idField(msg('Name a rate card.')).nullish(),
});

type Reading = Pick<Collection, 'date' | 'shift' | 'milkType' | 'litres' | 'fatPct' | 'snfPct' | 'rateOverride'>;
type Pricing = Pick<Collection, 'rate' | 'amount' | 'rateCardId'>;

async function price(context: Context, reading: Reading, cardId: string | null | undefined): Promise<Pricing> {
  const { date, milkType, litres, rateOverride } = reading;
  if (rateOverride !== null) return { rate: rateOverride, amount: amountFor(litres, rateOverride), rateCardId: null };
  const card = cardId
    ? await context.need('rateCards', cardId, 'rateCardId')
    : inEffect(await context.read.find('rateCards', { milkType }), date, reading.shift);
  if (card && (card.milkType !== milkType || card.effectiveFrom > date)) {
    throw brokenRule('wrong_card', `This rate card is not for ${milkType} milk on ${showDay(date)}.`, 'rateCardId');
  }
  const { rate, problem } = quoteRate(card, reading);
  if (rate === undefined) throw brokenRule('no_rate', problem, 'rateOverride');
  return { rate, amount: amountFor(litres, rate), rateCardId: card?.id ?? null };
}

export function refuseFuture({ now }: Context, date: Day): void {
  if (date > dayOf(now)) throw brokenRule('future_date', msg('The date cannot be in the future.'), 'date');
}

function checkDate(context: Context, date: Day): void {
  refuseFuture(context, date);
  if (context.role !== 'owner' && date !== context.today) {
    throw new Refusal(403, 'not_today', msg('Only the owner can record or change another day’s entries.'), 'date');
  }
}

async function entryToChange(context: Context, rev: number | undefined): Promise<Collection> {
  const entry = await targetAt(context, 'collections', rev);
  checkDate(context, entry.date);
  // Nothing proves when a change was made, so an operator's has until the end of the next day to arrive.
  // Only the server can judge that: a phone may be replaying a change that did arrive in time.
  if (context.role !== 'owner' && context.stage === 'server' && dayOf(context.now) > addDays(entry.date, 1)) {
    throw new Refusal(403, 'too_late', msg('This change reached the server too late. Ask the owner to make it.'));
  }
  return entry;
}

async function claimSlot(
  { read }: Context,
  { supplierId, date, shift }: Pick<Collection, 'supplierId' | 'date' | 'shift'>,
): Promise<void> {
  const [holder] = await read.find('collections', { supplierId, date, shift }, 1);
  if (holder)
    throw conflict(
      'slot_taken',
      `This supplier already has an entry for the ${shift} of ${showDay(date)}.`,
      'collections',
      holder,
    );
}

function change(
  context: Context,
  entry: Collection,
  kind: Row<'collectionChanges'>['kind'],
  changes: Partial<Collection>,
): Collection {
  const { supplierId, date, shift, milkType, litres, fatPct, snfPct, rate, amount } = entry;
  context.insert('collectionChanges', {
    id: derivedId(entry.id, entry.rev),
    collectionId: entry.id,
    kind,
    memberId: context.memberId,
    at: context.madeAt,
    before: { supplierId, date, shift, milkType, litres, fatPct, snfPct, rate, amount },
  });
  return revise(context, 'collections', entry, { ...changes, changedBy: context.memberId });
}

/** The amount that the farmer was told must be the amount that the server works out. */
const pinPricing = ({ milkType, rateCardId }: Collection): Pick<Collection, 'milkType' | 'rateCardId'> => ({
  milkType,
  rateCardId,
});

export const addCollection = defineRule({
  roles: COUNTER_STAFF,
  table: 'collections',
  creates: true,
  input: entryInput.extend({ id: ownId }),
  async run(context, input): Promise<Collection> {
    checkDate(context, input.date);
    const supplier = await supplierForEntry(context, input.supplierId);
    await claimSlot(context, input);
    const { milkType = supplier.milkType, rateOverride = null, rateCardId, ...typed } = input;
    const reading = { milkType, rateOverride, ...typed };
    return context.insert('collections', {
      enteredBy: context.memberId,
      changedBy: null,
      createdAt: context.madeAt,
      syncedLate: dayOf(context.now) > context.today,
      rev: 1,
      ...reading,
      ...(await price(context, reading, rateCardId)),
    });
  },
  pin: pinPricing,
});

export const editCollection = defineRule({
  roles: COUNTER_STAFF,
  table: 'collections',
  input: entryInput.partial().extend({ ifRev }),
  async run(context, { ifRev: rev, rateCardId, ...changes }): Promise<Collection> {
    const entry = await entryToChange(context, rev);
    // A form may send back the entry's own card and milk type, which must not follow it to another date or supplier.
    if (context.stage === 'first') {
      if (rateCardId === entry.rateCardId) rateCardId = undefined;
      if (changes.milkType === entry.milkType) changes.milkType = undefined;
    }
    const next = withChanges(entry, changes);
    checkDate(context, next.date);
    if (next.supplierId !== entry.supplierId) {
      const supplier = await supplierForEntry(context, next.supplierId);
      next.milkType = changes.milkType ?? supplier.milkType;
    }
    if (next.supplierId !== entry.supplierId || next.date !== entry.date || next.shift !== entry.shift)
      await claimSlot(context, next);
    const pricing = await price(context, next, rateCardId ?? keptCardId(entry, next.milkType, next.date));
    return change(context, entry, 'edit', { ...next, ...pricing });
  },
  pin: pinPricing,
});

export const deleteCollection = defineRule({
  roles: COUNTER_STAFF,
  table: 'collections',
  input: z.object({ ifRev }),
  async run(context, input): Promise<Collection> {
    return change(context, await entryToChange(context, input.ifRev), 'delete', { deleted: true });
  },
});

/** `entries` and `difference` are what the owner confirmed. If the server finds otherwise, nothing is re-priced. */
export const repriceCollections = defineRule({
  roles: OWNER,
  input: z.object({
    from: dayField,
    to: dayField,
    entries: z.int({ error: msg('Give the number of entries to re-price.') }),
    difference: decimalField(msg('Difference'), 2, -1e13, 1e13),
  }),
  async run(context, { entries, difference, ...range }): Promise<{ entries: number; difference: string }> {
    const days = countDays(range);
    if (days < 1 || days > LIMITS.repriceDays)
      throw brokenRule('bad_range', `Re-price from 1 to ${LIMITS.repriceDays} days at a time.`, 'to');
    const plan = planRepricing(
      await context.read.between('collections', range),
      await context.read.find('rateCards', {}),
    );
    if (context.stage === 'server' && (plan.changes.length !== entries || plan.difference !== difference)) {
      throw new Refusal(
        409,
        'changed',
        msg('The entries or rates changed after you looked. Review the difference again.'),
      );
    }
    for (const { entry, ...pricing } of plan.changes) change(context, entry, 'reprice', pricing);
    return { entries, difference: toFixed(difference, 2) };
  },
});

/** An entry's values as a form or a request holds them. */
export function entryBody(entry: Collection): z.input<typeof entryInput> {
  const { supplierId, date, shift, milkType, rateCardId } = entry;
  return {
    supplierId,
    date,
    shift,
    milkType,
    rateCardId,
    litres: toFixed(entry.litres, 2),
    fatPct: toFixed(entry.fatPct, 1),
    snfPct: toFixed(entry.snfPct, 1),
    rateOverride: entry.rateOverride === null ? null : toFixed(entry.rateOverride, 2),
  };
}
