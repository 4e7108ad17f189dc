import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, decimalField, ownId } from '../fields';
import { msg, phrase } from '../language/translate';
import { measuringInEffect, snfFromClr, type Quality } from '../measuring';
import { showPercent } from '../numbers';
import { brokenRule } from '../refusal';
import { nextRank } from '../schedule';
import { MEASURED, type Measuring } from '../tables';
import { defineRule } from '../write';
import { SNF_RANGE } from './entryInput';

export const setMeasuring = defineRule({
  roles: OWNER,
  table: 'measuring',
  creates: true,
  input: z.object({
    id: ownId,
    reading: choiceField(msg('Reading'), MEASURED),
    fatFactor: decimalField(msg('Fat factor'), 2, 0, 100).optional(),
    constant: decimalField(msg('Constant'), 2, -200, 200).optional(),
  }),
  async run(context, { id, reading, fatFactor, constant }): Promise<Measuring> {
    const settings = await context.read.find('measuring', {});
    const before = measuringInEffect(settings);
    return context.insert('measuring', {
      id,
      reading,
      fatFactor: fatFactor ?? before.fatFactor,
      constant: constant ?? before.constant,
      rank: nextRank(settings, context),
    });
  },
});

type Given = Pick<Quality, 'fatPct'> & Partial<Quality>;

/**
 * An entry's readings from those that were given, or a refusal. A phone may not have heard of the latest setting, so
 * any that the centre has had will do, and an SNF that is given is kept. `before` is the entry that is being edited.
 */
export function measure(settings: readonly Measuring[], given: Given, before?: Quality): Quality {
  const { fatPct } = given;
  const isSnfTypedOver = given.snfPct !== undefined && given.snfPct !== before?.snfPct;
  const clr = given.clr !== undefined || isSnfTypedOver ? (given.clr ?? null) : (before?.clr ?? null);
  const isAsBefore = before && clr === before.clr && (clr === null || fatPct === before.fatPct);
  const snfPct = given.snfPct === undefined && isAsBefore ? before.snfPct : (given.snfPct ?? null);
  if (snfPct !== null) return { fatPct, snfPct, clr };

  const suited = settings.filter(({ reading }) => reading === (clr === null ? 'none' : 'clr'));
  if (suited.length === 0) {
    const isClrNeeded = measuringInEffect(settings).reading === 'clr';
    const [label, field] = isClrNeeded ? [msg('CLR'), 'clr'] : [msg('SNF %'), 'snfPct'];
    throw brokenRule('bad_value', phrase('{{label, word}} is needed.', { label }), field);
  }
  if (clr === null) return { fatPct, snfPct, clr };
  const worked = snfFromClr(clr, fatPct, measuringInEffect(suited));
  if (worked < SNF_RANGE.min || worked > SNF_RANGE.max) {
    const said = phrase('This reading gives an SNF of {{snf}}. It must be between 7 and 10.', {
      snf: showPercent(worked),
    });
    throw brokenRule('bad_value', said, 'clr');
  }
  return { fatPct, snfPct: worked, clr };
}
