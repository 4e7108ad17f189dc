// zod refuses a list that is too long unread, but finds fault with every item of any other, and a fault costs far more
// than the two bytes that can cause it. A request is told only its first fault, so the rest is left unread.
import { z } from 'zod';

function longestOf(list: z.ZodArray): number {
  const limits = (list.def.checks ?? []).map(({ _zod: { def } }) =>
    def.check === 'max_length' ? (def as z.core.$ZodCheckMaxLengthDef).maximum : Infinity,
  );
  return Math.min(...limits);
}

/** `value`, with each list cut off after its first bad item. It parses to the same value or first fault. */
export function upToFirstFault(schema: z.core.$ZodType, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault) {
    return upToFirstFault(schema.unwrap(), value);
  }
  if (schema instanceof z.ZodPipe) return upToFirstFault(schema.in, value);
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    if (value.length > longestOf(schema as z.ZodArray)) return value;
    const bad = value.findIndex((item) => !z.safeParse(schema.element, item).success);
    return bad < 0 ? value : [...value.slice(0, bad), upToFirstFault(schema.element, value[bad])];
  }
  if (!(schema instanceof z.ZodObject) || Array.isArray(value)) return value;
  let fields = value as Record<string, unknown>;
  for (const name in schema.shape) {
    const cut = upToFirstFault(schema.shape[name], fields[name]);
    if (cut !== fields[name]) fields = { ...fields, [name]: cut };
  }
  return fields;
}
