import { z } from 'zod';
import { showTyped, toWhole, type Places } from './numbers';

export const LIMITS = {
  bodyBytes: 2 * 1024 * 1024,
  writesInPush: 1000,
  name: 200,
  text: 2000,
  orderLines: 100,
  chartRows: 200,
  chartColumns: 100,
  supplierNumber: 99_999,
  repriceDays: 62,
};

export const FIRST_DAY = '2000-01-01';
export const LAST_DAY = '2099-12-31';

type Field<Value, Input = string> = z.ZodType<Value, Input>;

export function idField(missing: string): Field<string> {
  return z.guid({ error: ({ input }) => (input ? 'This id must be a uuid.' : missing) }).toLowerCase();
}

export const ownId = idField('Give the new record a uuid as its id.');
export const ifRev = z.int({ error: 'ifRev must be a whole number.' }).optional();

export const dayField: Field<string> = z.iso
  .date({ error: 'Give a real date, as YYYY-MM-DD.' })
  .refine((day) => day >= FIRST_DAY && day <= LAST_DAY, 'The year must be between 2000 and 2099.');

export function choiceField<const Value extends string>(label: string, values: readonly Value[]): Field<Value, Value> {
  return z.enum(values, { error: `${label} must be one of: ${values.join(', ')}.` });
}

// NUL and half a surrogate pair do not survive a database.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

function anyText(label: string, limit: number): z.ZodString {
  return z
    .string({ error: ({ input }) => (input === undefined ? `${label} is needed.` : `${label} must be text.`) })
    .trim()
    .max(limit, { error: `${label} can have at most ${limit} characters.`, abort: true })
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that cannot be stored.`);
}

export function textField(label: string, limit: number = LIMITS.text): Field<string> {
  return anyText(label, limit).min(1, `${label} is needed.`);
}

export function nameField(label: string): Field<string> {
  return textField(label, LIMITS.name);
}

/** Blank is stored as null. */
export function optionalText(
  label: string,
  limit: number = LIMITS.text,
): z.ZodOptional<Field<string | null, string | null>> {
  return anyText(label, limit)
    .nullable()
    .transform((text) => text || null)
    .optional();
}

const PLAIN_DECIMAL = /^-?\d{1,15}(?:\.(\d+))?$/;

/** A decimal string, read into whole units. `min` and `max` are in those units. */
export function decimalField(label: string, places: Places, min: number, max: number): Field<number> {
  const read = (text: string): number | string => {
    const match = PLAIN_DECIMAL.exec(text);
    if (!match) return text ? `${label} must be a number, such as 4.5.` : `${label} is needed.`;
    if ((match[1]?.length ?? 0) > places)
      return `${label} can have at most ${places === 1 ? '1 decimal' : '2 decimals'}.`;
    const whole = toWhole(text, places);
    return whole >= min && whole <= max
      ? whole
      : `${label} must be between ${showTyped(min, places)} and ${showTyped(max, places)}.`;
  };
  return z
    .string({
      error: ({ input }) =>
        input == null ? `${label} is needed.` : `${label} must be a decimal in a string, such as "4.5".`,
    })
    .transform((text, context) => {
      const result = read(text);
      if (typeof result === 'string') context.issues.push({ code: 'custom', message: result, input: text });
      return result as number;
    });
}

/** 10,00,000 of a unit, or ₹10,00,000. The largest order then still adds up exactly. */
export const MOST = 100_000_000;

export function quantityField(label: string, min = 1): Field<number> {
  return decimalField(label, 2, min, MOST);
}

/** Each field's first problem, by its path: `litres`, `lines.0.qty`. */
export function problemsByField(error: z.ZodError): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const { path, message } of error.issues) problems[path.join('.')] ??= message;
  return problems;
}
