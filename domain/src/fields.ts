import { z } from 'zod';
import { msg, t, type Params, type Phrase } from './language/translate';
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

/** A schema's message that has parameters. zod keeps only a string, so `phraseOf` takes it apart again. */
export function fieldError(text: string, params: Params): string {
  return JSON.stringify({ text, params });
}

export function phraseOf({ message }: { message: string }): Phrase {
  return message.startsWith('{"text":') ? JSON.parse(message) : { text: message };
}

const isNeeded = (label: string): string => fieldError('{{label, word}} is needed.', { label });

export function idField(missing: string): Field<string> {
  return z.guid({ error: ({ input }) => (input ? msg('This id must be a uuid.') : missing) }).toLowerCase();
}

export const ownId = idField(msg('Give the new record a uuid as its id.'));
export const ifRev = z.int({ error: msg('ifRev must be a whole number.') }).optional();

export const dayField: Field<string> = z.iso
  .date({ error: msg('Give a real date, as YYYY-MM-DD.') })
  .refine((day) => day >= FIRST_DAY && day <= LAST_DAY, msg('The year must be between 2000 and 2099.'));

export function choiceField<const Value extends string>(label: string, values: readonly Value[]): Field<Value, Value> {
  return z.enum(values, {
    error: fieldError('{{label, word}} must be one of: {{values}}.', { label, values: values.join(', ') }),
  });
}

// NUL and half a surrogate pair do not survive a database.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

function anyText(label: string, limit: number): z.ZodString {
  return z
    .string({
      error: ({ input }) =>
        input === undefined ? isNeeded(label) : fieldError('{{label, word}} must be text.', { label }),
    })
    .trim()
    .max(limit, {
      error: fieldError('{{label, word}} can have at most {{limit}} characters.', { label, limit }),
      abort: true,
    })
    .refine(
      (text) => !UNSTORABLE.test(text),
      fieldError('{{label, word}} has a character that cannot be stored.', { label }),
    );
}

export function textField(label: string, limit: number = LIMITS.text): Field<string> {
  return anyText(label, limit).min(1, isNeeded(label));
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
    if (!match) return text ? fieldError('{{label, word}} must be a number, such as 4.5.', { label }) : isNeeded(label);
    if ((match[1]?.length ?? 0) > places)
      return fieldError('{{label, word}} can have at most {{count}} decimals.', {
        label,
        count: places,
        one: '{{label, word}} can have at most {{count}} decimal.',
      });
    const whole = toWhole(text, places);
    return whole >= min && whole <= max
      ? whole
      : fieldError('{{label, word}} must be between {{min}} and {{max}}.', {
          label,
          min: showTyped(min, places),
          max: showTyped(max, places),
        });
  };
  return z
    .string({
      error: ({ input }) =>
        input == null
          ? isNeeded(label)
          : fieldError('{{label, word}} must be a decimal in a string, such as "4.5".', { label }),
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

/** The first problem, in the language in use. */
export function firstProblem(error: z.ZodError): string {
  return t(phraseOf(error.issues[0]!));
}

/** Each field's first problem, by its path: `litres`, `lines.0.qty`. */
export function problemsByField(error: z.ZodError): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const issue of error.issues) problems[issue.path.join('.')] ??= t(phraseOf(issue));
  return problems;
}
