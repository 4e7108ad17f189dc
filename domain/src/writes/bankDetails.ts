import { z } from 'zod';
import { OWNER } from '../access';
import { idField, LIMITS, optionalText, ownId } from '../fields';
import { msg } from '../language/translate';
import { readDigits } from '../numbers';
import type { BankDetails } from '../paying/accounts';
import { brokenRule, changedFirst } from '../refusal';
import { defineRule } from '../write';
import { supplierField } from './accountSteps';
import { supplierForEntry } from './suppliers';

/** Passbooks print these in groups, so spaces are dropped. Blank is null. */
function codeField(
  label: string,
  pattern: RegExp,
  problem: string,
): z.ZodType<string | null, string | null | undefined> {
  return optionalText(label, LIMITS.name)
    .transform((text) => (text ? readDigits(text).replace(/\s/g, '') : null))
    .refine((code) => code === null || pattern.test(code), problem);
}

export const bankInput = z.object({
  holder: optionalText(msg('Account holder'), LIMITS.name),
  accountNumber: codeField(
    msg('Account number'),
    /^[\dA-Za-z]{6,35}$/,
    msg('An account number has 6 to 35 digits or letters, and no other signs.'),
  ),
  ifsc: codeField(
    msg('IFSC'),
    /^[A-Z]{4}0[A-Z\d]{6}$/i,
    msg('An IFSC has four letters, a zero and six more characters, such as SBIN0001234.'),
  ).transform((ifsc) => ifsc?.toUpperCase() ?? null),
  upiId: codeField(msg('UPI ID'), /^\w[\w.-]*@[A-Za-z][\w.]*$/, msg('A UPI ID looks like name@bank.')),
});

const BLANK = { holder: null, accountNumber: null, ifsc: null, upiId: null };

/** Replaces a farmer's details. With a `supplierId` of null, they are the dairy's own. */
export const setBankDetails = defineRule({
  roles: OWNER,
  table: 'bankDetails',
  creates: true,
  input: bankInput.extend({
    id: ownId,
    supplierId: supplierField.nullable(),
    /** The details that the user saw, or null if there were none. An old screen must not bring back an old account. */
    replaces: idField(msg('Name the record.')).nullish(),
  }),
  async run(context, { holder = null, replaces, ...details }): Promise<BankDetails> {
    const { supplierId, accountNumber, ifsc } = details;
    if (ifsc && !accountNumber) throw brokenRule('bad_value', msg('Give the account number too.'), 'accountNumber');
    if (supplierId) await supplierForEntry(context, supplierId);
    for (const old of await context.read.find('bankDetails', { supplierId })) {
      if (replaces !== undefined && replaces !== old.id) throw changedFirst('bankDetails', old);
      context.update('bankDetails', old, { deleted: true, ...BLANK });
    }
    return context.insert('bankDetails', { holder, ...details });
  },
});
