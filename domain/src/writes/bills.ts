import { z } from 'zod';
import { OWNER } from '../access';
import { dayField, ownId, textField } from '../fields';
import { msg, phrase } from '../language/translate';
import { showMoney } from '../numbers';
import { Postings } from '../paying/accounts';
import { billView, digestOfLines, planBill, refuseBilledDays, type BillPlan } from '../paying/bill';
import type { Bill } from '../paying/billedDays';
import { rewind } from '../paying/rewind';
import { brokenRule, Refusal } from '../refusal';
import { defineRule, derivedId, type Context } from '../write';
import { refuseOlderBill, totalField } from './accountSteps';

async function makeLatest(context: Context, bill: Bill | undefined): Promise<void> {
  const values = { billId: bill?.id ?? null, range: bill ? { from: bill.from, to: bill.to } : null };
  const [latest] = await context.read.find('latestBill', {}, 1);
  if (latest) context.update('latestBill', latest, values);
  else context.insert('latestBill', { id: derivedId('first', bill!.id), ...values });
}

/** `net` and `digest` are those of the preview that the owner saw. */
export const closeBill = defineRule({
  roles: OWNER,
  creates: true,
  needsNetwork: true,
  input: z.object({
    id: ownId,
    from: dayField.optional(),
    to: dayField,
    net: totalField(msg('Net')),
    digest: textField(msg('Digest'), 36).optional(),
  }),
  async run(context, { id: billId, net, digest, ...asked }): Promise<{ id: string }> {
    const { read } = context;
    if (await read.get('bills', billId))
      throw new Refusal(409, 'already_exists', msg('The server already has this record.'));
    const isAsSeen = ({ lines, totals, from }: BillPlan): boolean =>
      totals.net === net && (asked.from ?? from) === from && (!digest || digest === digestOfLines(lines));
    const current = await planBill(read, asked, context.now);
    const earlier = context.resent && !isAsSeen(current) ? await rewind(read, context.now) : undefined;
    const plan = earlier ? await planBill(earlier.read, asked, context.now) : current;
    const { from, to, last, lines, totals } = plan;
    if (last && asked.from && asked.from <= last.to) refuseBilledDays(last);
    if (!isAsSeen(plan)) {
      const said = phrase('The bill changed after you looked, and now comes to {{net}}. Review it again.', {
        net: showMoney(totals.net),
      });
      throw new Refusal(409, 'changed', said);
    }

    const number = (last?.number ?? 0) + 1;
    const bill = context.insert('bills', {
      id: billId,
      number,
      from,
      to,
      start: last?.start ?? from,
      previousId: last?.id ?? null,
      unsettledDays: earlier?.days ?? [],
      totals,
      closedBy: context.memberId,
      closedAt: context.now,
    });
    await makeLatest(context, bill);
    for (const day of plan.days)
      context.insert('billedDays', { id: derivedId(billId, day.date), billId, billNumber: number, ...day });
    for (const item of plan.items) context.update('accountItems', item, { billId });

    const postings = new Postings(current.accounts);
    lines.forEach((line, index) => {
      context.insert('billLines', { id: lineId(billId, index), billId, date: to, ...line });
      postings.addDue(line.supplierId, line.net - line.broughtForward);
      postings.addAdvances(line.recoveries, -1);
      postings.draw(line);
    });
    postings.save(context);
    return { id: billId, ...(billView.show!(plan) as object) };
  },
});

/** Ids that sort in the order of the lines, and lie together in an index. */
const lineId = (billId: string, index: number): string => `${billId}-${String(index).padStart(5, '0')}`;

export const reopenBill = defineRule({
  roles: OWNER,
  table: 'bills',
  needsNetwork: true,
  input: z.object({}),
  async run(context) {
    const { read, targetId: billId } = context;
    const bill = await context.need('bills', billId);
    await refuseOlderBill(context, billId);
    const items = await read.find('accountItems', { billId });
    if (items.some(({ kind, takenBackOn }) => kind === 'payment' && !takenBackOn))
      throw brokenRule('bill_paid', msg('A payment has been made on this bill, so it cannot be reopened.'));

    for (const item of items) context.update('accountItems', item, { billId: null });
    for (const day of await read.find('billedDays', { billId }))
      context.update('billedDays', day, { deleted: true, entries: [], corrections: [] });
    const postings = new Postings(await read.find('accounts', {}));
    for (const line of await read.find('billLines', { billId })) {
      context.update('billLines', line, { deleted: true });
      postings.addDue(line.supplierId, line.broughtForward - line.net);
      postings.addAdvances(line.recoveries);
      postings.draw(line, -1);
    }
    postings.save(context);
    await makeLatest(context, bill.previousId ? await context.need('bills', bill.previousId) : undefined);
    return context.update('bills', bill, { deleted: true });
  },
});
