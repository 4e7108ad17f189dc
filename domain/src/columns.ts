import { z } from 'zod';
import type { Instant } from './dates';
import { toFixed, toWhole, type Paise, type Percent, type Places, type Quantity } from './numbers';

/** One field of a record: how a database holds it, and a codec from its API form to its form in memory. */
export interface Column<Value = unknown> {
  holds: 'text' | 'integer' | 'flag' | 'json';
  api: z.ZodType<Value>;
}

export type Columns = Record<string, Column>;
export type ValuesOf<C extends Columns> = { [Name in keyof C]: C[Name] extends Column<infer Value> ? Value : never };

function fixed(places: Places): Column<number> {
  const api = z.codec(z.string(), z.number(), {
    decode: (digits) => toWhole(digits, places),
    encode: (whole) => toFixed(whole, places),
  });
  return { holds: 'integer', api };
}

export const text: Column<string> = { holds: 'text', api: z.string() };
export const integer: Column<number> = { holds: 'integer', api: z.int() };
export const flag: Column<boolean> = { holds: 'flag', api: z.boolean() };
export const money: Column<Paise> = fixed(2);
export const quantity: Column<Quantity> = fixed(2);
export const percent: Column<Percent> = fixed(1);
export const instant: Column<Instant> = {
  holds: 'integer',
  api: z.codec(z.string(), z.number(), { decode: Date.parse, encode: (at) => new Date(at).toISOString() }),
};

export function oneOf<const Value extends string>(values: readonly Value[]): Column<Value> {
  return { holds: 'text', api: z.enum(values) };
}

export function orNull<Value>({ holds, api }: Column<Value>): Column<Value | null> {
  return { holds, api: api.nullable() };
}

export function listOf<Value>({ api }: Column<Value>): Column<Value[]> {
  return { holds: 'json', api: z.array(api) };
}

export function objectSchema(columns: Columns): z.ZodObject {
  return z.object(Object.fromEntries(Object.entries(columns).map(([name, { api }]) => [name, api])));
}

export function objectOf<C extends Columns>(columns: C): Column<ValuesOf<C>> {
  return { holds: 'json', api: objectSchema(columns) as z.ZodType as z.ZodType<ValuesOf<C>> };
}
