// Who may change which entry, and when.
import { addDays, dayOf, type Day } from '../dates';
import { msg, phrase } from '../language/translate';
import { brokenRule, conflict, Refusal } from '../refusal';
import type { Collection } from '../tables';
import { targetAt, type Context } from '../write';

export function refuseFuture({ now }: Context, date: Day): void {
  if (date > dayOf(now)) throw brokenRule('future_date', msg('The date cannot be in the future.'), 'date');
}

export function checkDate(context: Context, date: Day): void {
  refuseFuture(context, date);
  if (context.role !== 'owner' && date !== context.today) {
    throw new Refusal(403, 'not_today', msg('Only the owner can record or change another day’s entries.'), 'date');
  }
}

export async function entryToChange(context: Context, rev: number | undefined): Promise<Collection> {
  const entry = await targetAt(context, 'collections', rev);
  checkDate(context, entry.date);
  // Nothing proves when a change was made, so an operator's has until the end of the day after its entry arrived.
  // Only the server can judge that: a phone may be replaying a change that did arrive in time.
  const arrived = entry.receivedOn && entry.receivedOn > entry.date ? entry.receivedOn : entry.date;
  if (context.role !== 'owner' && context.stage === 'server' && dayOf(context.now) > addDays(arrived, 1)) {
    throw new Refusal(403, 'too_late', msg('This change reached the server too late. Only the owner can make it now.'));
  }
  return entry;
}

export async function claimSlot(
  { read }: Context,
  { supplierId, date, shift }: Pick<Collection, 'supplierId' | 'date' | 'shift'>,
): Promise<void> {
  const [holder] = await read.find('collections', { supplierId, date, shift }, 1);
  if (!holder) return;
  const said =
    shift === 'morning'
      ? phrase('This supplier already has an entry for the morning of {{date, day}}.', { date })
      : phrase('This supplier already has an entry for the evening of {{date, day}}.', { date });
  throw conflict('slot_taken', said, 'collections', holder);
}
