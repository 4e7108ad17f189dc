import { z } from 'zod';
import { COUNTER_STAFF, DELIVERERS, OWNER } from '../access';
import { dayOf } from '../dates';
import { mayAddAsCan, standingOf, stepsFor, type Claim, type Dispute, type EntryStep } from '../disputes';
import { choiceField, idField, ownId } from '../fields';
import { msg } from '../language/translate';
import { amountFor } from '../numbers';
import { brokenRule, conflict, notFound, parseInput, Refusal } from '../refusal';
import { RULINGS, type Collection } from '../tables';
import { defineRule, derivedId, withChanges, type Context, type Reader, type Rule } from '../write';
import { addCollection, deleteCollection, editCollection, pinPricing } from './collections';
import { entryInput } from './entryInput';
import { correctStop, deliverAsSeen } from './outcomes';
import type { SeenOrder } from './seen';

type Subject = Pick<Dispute, 'id' | 'kind' | 'date' | 'recordId'> & Partial<Dispute>;

function open(context: Context, subject: Subject): Dispute {
  const { memberId, madeAt } = context;
  const blank = { entry: null, deletes: false, delivery: null, ruling: 'open', ruledBy: null, ruledAt: null } as const;
  return context.insert('disputes', { memberId, madeAt, ...blank, ...subject });
}

/** The entry that this request would make in a free slot, checked and priced. Nothing is stored. */
function tryEntry(context: Context, input: z.output<typeof addCollection.input>): Promise<Collection> {
  const find: Reader['find'] = async (table, ...rest) =>
    table === 'collections' ? [] : context.read.find(table, ...rest);
  const unsaved: Pick<Context, 'insert' | 'update'> = {
    insert: (_, values) => ({ deleted: false, ...values }) as never,
    update: (_, row, changes) => withChanges(row, changes),
  };
  return addCollection.run({ ...context, role: 'owner', read: { ...context.read, find }, ...unsaved }, input);
}

export const disputeEntry = defineRule({
  roles: COUNTER_STAFF,
  table: 'disputes',
  creates: true,
  input: entryInput.extend({
    id: ownId,
    entryId: idField(msg('Name the entry.')),
    deletes: z.boolean().default(false),
  }),
  async run(context, { id, entryId, deletes, ...values }): Promise<Dispute> {
    const entry = await tryEntry(context, { ...values, id: entryId });
    return open(context, { id, kind: 'entry', date: entry.date, recordId: entryId, entry, deletes });
  },
  pin: ({ entry }) => pinPricing(entry!),
});

/** The total is worked out again, so that the owner is shown what upholding it would charge. */
async function checkedOrder(context: Context, saw: SeenOrder): Promise<SeenOrder> {
  if (saw.customerId) await context.need('customers', saw.customerId, 'saw');
  let total = 0;
  for (const { productId, priceId, qty } of saw.lines) {
    const price = await context.need('prices', priceId, 'saw');
    if (price.productId !== productId) throw notFound('prices', 'saw');
    total += amountFor(qty, price.price);
  }
  return { customerId: saw.customerId, lines: saw.lines, total };
}

export const disputeDelivery = defineRule({
  roles: DELIVERERS,
  table: 'disputes',
  creates: true,
  input: correctStop.input.pick({ outcome: true, reason: true, saw: true, lines: true }).extend({ id: ownId }),
  async run(context, { id, outcome, reason = null, saw = null, lines = null }): Promise<Dispute> {
    const stop = await context.read.get('assignments', context.targetId);
    // A driver's phone has no prices, and has lost a stop that was taken off the route.
    if (context.stage === 'server') {
      if (!stop || (context.role !== 'owner' && stop.memberId !== context.memberId)) throw notFound('assignments');
      for (const { productId } of lines ?? []) await context.need('products', productId, 'lines');
      saw &&= await checkedOrder(context, saw);
    }
    const delivery = { orderId: stop?.orderId ?? '', outcome, reason, saw, lines };
    return open(context, { id, kind: 'delivery', date: context.today, recordId: context.targetId, delivery });
  },
});

const versions = z.array(z.object({ id: idField(msg('Name the record.')), rev: z.int() })).max(2);
type Version = z.output<typeof versions>[number];

/** False on a phone that lacks the records, which leaves the effect to the server. */
function isAsSeen({ stage }: Context, seen: Version[] | undefined, records: (Version | undefined)[]): boolean {
  const spelt = (list: typeof records): string => String(list.flatMap((it) => (it ? `${it.id} ${it.rev}` : [])).sort());
  if (!seen || spelt(seen) === spelt(records)) return true;
  if (stage !== 'server') return false;
  throw new Refusal(409, 'ruling_outdated', msg('This changed after you looked. Look at the dispute again.'));
}

const ENTRY_RULES: Record<EntryStep['mutation'], Rule> = { addCollection, editCollection, deleteCollection };

async function upholdEntry(
  context: Context,
  dispute: Dispute & Claim,
  asSecondCan: boolean,
  seen: Version[] | undefined,
): Promise<void> {
  const { read } = context;
  const { id, supplierId, date, shift } = dispute.entry;
  const inSlot = await read.find('collections', { supplierId, date, shift }, 1);
  const standing = standingOf(dispute, [await read.get('collections', id), ...inSlot]);
  if (!isAsSeen(context, seen, [standing.own, standing.rival])) return;
  if (asSecondCan && !mayAddAsCan(dispute, standing)) throw noSecondCan();
  for (const { mutation, body, target } of stepsFor(dispute, standing, asSecondCan)) {
    const rule = ENTRY_RULES[mutation];
    // A new entry is the member's own work. A change to one is the owner's.
    const maker = !target && { memberId: dispute.memberId, madeAt: dispute.madeAt, today: dayOf(dispute.madeAt) };
    const input = parseInput(rule.input, { id: derivedId(dispute.id, 'entry'), ...body });
    await rule.run({ ...context, ...maker, targetId: target?.id ?? '' }, input);
  }
}

async function upholdDelivery(context: Context, dispute: Dispute, seen: Version[] | undefined): Promise<void> {
  const { orderId, outcome, reason, saw, lines } = dispute.delivery!;
  const stop = await context.read.get('assignments', dispute.recordId);
  const order = await context.read.get('orders', orderId);
  if (!stop || !order || !isAsSeen(context, seen, [order])) return;
  const goods = outcome === 'delivered' ? (lines ?? saw?.lines) : undefined;
  await (outcome === 'delivered' && stop.outcome !== 'delivered'
    ? deliverAsSeen(context, stop.id, { saw: saw ?? undefined, lines: goods }, dispute.madeAt)
    : correctStop.run({ ...context, targetId: stop.id }, { outcome, reason, lines: goods }));
}

function noSecondCan(): Refusal {
  return brokenRule('no_second_can', msg('There is no entry of the same milk to add this to.'), 'ruling');
}

/** `seen` names the entries or the order that the owner looked at. */
export const ruleOnDispute = defineRule({
  roles: OWNER,
  table: 'disputes',
  input: z.object({ ruling: choiceField(msg('Ruling'), RULINGS), seen: versions.optional() }),
  async run(context, { ruling, seen }): Promise<Dispute> {
    const dispute = await context.need('disputes', context.targetId);
    if (dispute.ruling !== 'open')
      throw conflict('already_settled', msg('This dispute is already settled.'), 'disputes', dispute);
    const { entry } = dispute;
    if (ruling === 'add' && !entry) throw noSecondCan();
    if (ruling !== 'dismiss') {
      await (entry
        ? upholdEntry(context, { ...dispute, entry }, ruling === 'add', seen)
        : upholdDelivery(context, dispute, seen));
    }
    return context.update('disputes', dispute, { ruling, ruledBy: context.memberId, ruledAt: context.madeAt });
  },
});
