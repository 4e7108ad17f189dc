import differenceBy from 'lodash/differenceBy';
import { z } from 'zod';
import { COUNTER_STAFF } from '../access';
import { choiceField, idField, ifRev, LIMITS, nameField, optionalText, ownId } from '../fields';
import { msg, phrase } from '../language/translate';
import { hasMoneyRecords } from '../paying/accounts';
import { brokenRule, notFound, Refusal } from '../refusal';
import { MILK_TYPES, type Supplier } from '../tables';
import { defineRule, revise, targetAt, type Context } from '../write';

const NUMBER_RANGE = msg('Number must be a whole number from 1 to 99,999.');

const details = z.object({
  name: nameField(msg('Name')),
  milkType: choiceField(msg('Milk type'), MILK_TYPES),
  number: z.int({ error: NUMBER_RANGE }).min(1, NUMBER_RANGE).max(LIMITS.supplierNumber, NUMBER_RANGE).optional(),
  phone: optionalText(msg('Phone'), LIMITS.name),
  village: optionalText(msg('Village'), LIMITS.name),
});

const link = idField(msg('Choose the farmer’s first record.')).nullish();

/** One past the highest, or the lowest gap once 99,999 is taken. */
export function nextSupplierNumber(suppliers: readonly Supplier[]): number {
  const highest = suppliers.reduce((most, { number }) => Math.max(most, number), 0);
  if (highest < LIMITS.supplierNumber) return highest + 1;
  const taken = new Set(suppliers.map(({ number }) => number));
  let gap = 1;
  while (taken.has(gap)) gap++;
  return gap;
}

async function freeNumber({ read }: Context, wanted: number | undefined): Promise<number> {
  if (wanted && (await read.find('suppliers', { number: wanted }, 1)).length === 0) return wanted;
  const highest = await read.highest('suppliers', 'number');
  const number = highest < LIMITS.supplierNumber ? highest + 1 : nextSupplierNumber(await read.find('suppliers', {}));
  if (number > LIMITS.supplierNumber)
    throw brokenRule('no_free_number', msg('Every supplier number is taken.'), 'number');
  return number;
}

/** After a restore a supplier gets the number that they had. Anybody who has been given it since moves to the end. */
async function numberAsBefore(context: Context, wanted: number | undefined): Promise<number> {
  const { read, now } = context;
  const later = (await read.arrivedAfter!('suppliers', now)).filter(({ deleted }) => !deleted);
  if (later.length === 0) return freeNumber(context, wanted);
  const earlier = differenceBy(await read.find('suppliers', {}), later, 'id');
  const number = wanted && earlier.every((other) => other.number !== wanted) ? wanted : nextSupplierNumber(earlier);
  const holder = later.find((other) => other.number === number);
  if (holder) revise(context, 'suppliers', holder, { number: await freeNumber(context, undefined) });
  return number;
}

async function refuseTakenNumber({ read }: Context, number: number): Promise<void> {
  const [holder] = await read.find('suppliers', { number }, 1);
  if (holder)
    throw brokenRule(
      'number_taken',
      phrase('Number {{number}} belongs to {{name}}.', { number, name: holder.name }),
      'number',
    );
}

/** The milk is already in the can, so a supplier who was deleted meanwhile comes back, archived. */
export async function supplierForEntry(context: Context, id: string): Promise<Supplier> {
  const supplier = await context.read.get('suppliers', id);
  if (!supplier) throw notFound('suppliers', 'supplierId');
  if (!supplier.deleted) return supplier;
  const number = await freeNumber(context, supplier.number);
  return revise(context, 'suppliers', supplier, { deleted: false, archived: true, number });
}

async function hasSecondRecord({ read }: Context, id: string): Promise<boolean> {
  return (await read.find('suppliers', { paidWith: id }, 1)).length > 0;
}

/** A link leads straight to a first record, so there is never a chain or a circle. */
async function checkLink(context: Context, id: string, first: Supplier): Promise<void> {
  const refuse = (said: string): Refusal => brokenRule('bad_link', said, 'paidWith');
  if (first.id === id) throw refuse(msg('A record cannot be paid with itself.'));
  if (first.paidWith) throw refuse(msg('That record is paid with another. Choose the farmer’s first record.'));
  if (await hasSecondRecord(context, id)) throw refuse(msg('Another record is paid with this one. Unlink it first.'));
}

export const addSupplier = defineRule({
  roles: COUNTER_STAFF,
  table: 'suppliers',
  creates: true,
  // With `fromList`, the id follows from a list's row, which another phone may have imported too.
  input: details.extend({ id: ownId, paidWith: link, fromList: z.boolean().optional() }),
  mayExist: ({ fromList }) => !!fromList,
  async run(context, { fromList, number, phone = null, village = null, paidWith = null, ...input }): Promise<Supplier> {
    const earlier = fromList ? await context.read.get('suppliers', input.id) : undefined;
    if (earlier && !earlier.deleted) return earlier;
    // Only the form can ask for another number. Later on, the supplier is kept and renumbered.
    if (number && context.stage === 'first') await refuseTakenNumber(context, number);
    if (paidWith) await checkLink(context, input.id, await context.need('suppliers', paidWith, 'paidWith'));
    const values = {
      ...input,
      paidWith,
      phone,
      village,
      number: await (context.resent ? numberAsBefore : freeNumber)(context, number),
      archived: false,
    };
    return earlier
      ? revise(context, 'suppliers', earlier, { ...values, deleted: false })
      : context.insert('suppliers', { ...values, rev: 1 });
  },
  pin: ({ number }) => ({ number }),
});

export const editSupplier = defineRule({
  roles: COUNTER_STAFF,
  table: 'suppliers',
  input: details.partial().extend({ archived: z.boolean().optional(), paidWith: link, ifRev }),
  async run(context, { ifRev: rev, ...changes }): Promise<Supplier> {
    const supplier = await targetAt(context, 'suppliers', rev);
    if (changes.number && changes.number !== supplier.number) await refuseTakenNumber(context, changes.number);
    if (changes.paidWith !== undefined && changes.paidWith !== supplier.paidWith) {
      // A link decides who gets the money for milk that is already recorded.
      if (context.role !== 'owner')
        throw new Refusal(403, 'wrong_role', msg('Only the owner can link or unlink two records.'), 'paidWith');
      if (changes.paidWith)
        await checkLink(context, supplier.id, await context.need('suppliers', changes.paidWith, 'paidWith'));
    }
    return revise(context, 'suppliers', supplier, changes);
  },
});

/** Only the server has the old values of entries, so a phone may show as deleted what comes back as archived. */
async function isNamedInHistory(context: Context, supplierId: string): Promise<boolean> {
  for (const table of ['collections', 'collectionChanges'] as const)
    if ((await context.read.find(table, { supplierId }, 1)).length > 0) return true;
  return (await hasSecondRecord(context, supplierId)) || hasMoneyRecords(context.read, supplierId);
}

export const deleteSupplier = defineRule({
  roles: COUNTER_STAFF,
  table: 'suppliers',
  input: z.object({ ifRev }),
  async run(context, input): Promise<Supplier> {
    const supplier = await targetAt(context, 'suppliers', input.ifRev);
    const isKept = await isNamedInHistory(context, supplier.id);
    // Should it come back for a late entry, its first record may be gone or linked elsewhere.
    return revise(context, 'suppliers', supplier, isKept ? { archived: true } : { deleted: true, paidWith: null });
  },
});
