import chunk from 'lodash/chunk';
import differenceBy from 'lodash/differenceBy';
import { z } from 'zod';
import { OWNER } from '../access';
import { countDays } from '../dates';
import { dayField, decimalField, LIMITS } from '../fields';
import { msg, phrase } from '../language/translate';
import { toFixed } from '../numbers';
import { planRepricing } from '../repricing';
import { brokenRule, Refusal } from '../refusal';
import { defineRule } from '../write';
import { changeEntry } from './entryHistory';

const CHANGES_BETWEEN_PAUSES = 250;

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
      throw brokenRule(
        'bad_range',
        phrase('Re-price from 1 to {{days}} days at a time.', { days: LIMITS.repriceDays }),
        'to',
      );
    const { read } = context;
    const [inRange, cards] = [await read.between('collections', range), await read.find('rateCards', {})];
    await read.pause?.();
    let plan = planRepricing(inRange, cards);
    const isAsSeen = (): boolean => plan.changes.length === entries && plan.difference === difference;
    if (context.resent && !isAsSeen()) {
      // Entries that have arrived since the restore were no part of it.
      plan = planRepricing(differenceBy(inRange, await read.arrivedAfter!('collections', context.now), 'id'), cards);
    }
    if (context.stage === 'server' && !isAsSeen()) {
      throw new Refusal(
        409,
        'changed',
        msg('The entries or rates changed after you looked. Review the difference again.'),
      );
    }
    for (const changes of chunk(plan.changes, CHANGES_BETWEEN_PAUSES)) {
      await read.pause?.();
      for (const { entry, ...pricing } of changes) changeEntry(context, entry, 'reprice', pricing);
    }
    return { entries, difference: toFixed(difference, 2) };
  },
});
