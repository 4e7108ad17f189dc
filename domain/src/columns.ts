import { z } from 'zod';
import type { Instant } from './dates';
import { toFixed, toWhole, type Paise, type Percent, type Places, type Quantity } from './numbers';

/** One field of a record: how a database holds it, and a codec from its API form to its form in memory. */
export interface Column<Value = unknown> {
  holds: 'text' | 'integer' | 'flag' | 'json';
  api: z.ZodType<Value>;
  /** The API form, where it differs. Replies use this, since the codec would check every value on its way out. */
  show?(value: Value): unknown;
}

export type Columns = Record<string, Column>;
export type ValuesOf<C extends Columns> = { [Name in keyof C]: C[Name] extends Column<infer Value> ? Value : never };

function numberAsText(decode: (text: string) => number, encode: (value: number) => string): Column<number> {
  return { holds: 'integer', api: z.codec(z.string(), z.number(), { decode, encode }), show: encode };
}

function fixed(places: Places): Column<number> {
  return numberAsText(
    (digits) => toWhole(digits, places),
    (whole) => toFixed(whole, places),
  );
}

export const text: Column<string> = { holds: 'text', api: z.string() };
export const integer: Column<number> = { holds: 'integer', api: z.int() };
export const flag: Column<boolean> = { holds: 'flag', api: z.boolean() };
export const money: Column<Paise> = fixed(2);
export const quantity: Column<Quantity> = fixed(2);
export const percent: Column<Percent> = fixed(1);
export const instant: Column<Instant> = numberAsText(Date.parse, (at) => new Date(at).toISOString());

export function oneOf<const Value extends string>(values: readonly Value[]): Column<Value> {
  return { holds: 'text', api: z.enum(values) };
}

export function orNull<Value>({ holds, api, show }: Column<Value>): Column<Value | null> {
  return { holds, api: api.nullable(), show: show && ((value) => (value === null ? null : show(value))) };
}

/** A queued write can hold a record as an earlier version showed it. Where that lacks this field, it has `value`. */
export function addedLater<Value>(column: Column<Value>, value: NoInfer<Value>): Column<Value> {
  return { ...column, api: column.api.default(value as never) };
}

export function listOf<Value>({ api, show }: Column<Value>): Column<Value[]> {
  return { holds: 'json', api: z.array(api), show: show && ((values) => values.map(show)) };
}

export function objectSchema(columns: Columns): z.ZodObject {
  return z.object(Object.fromEntries(Object.entries(columns).map(([name, { api }]) => [name, api])));
}

export function showFields(columns: Columns, values: Record<string, unknown>): Record<string, unknown> {
  const shown: Record<string, unknown> = {};
  for (const name in columns) {
    const { show } = columns[name]!;
    shown[name] = show ? show(values[name]) : values[name];
  }
  return shown;
}

export function objectOf<C extends Columns>(columns: C): Column<ValuesOf<C>> {
  const api = objectSchema(columns) as z.ZodType as z.ZodType<ValuesOf<C>>;
  return { holds: 'json', api, show: (values) => showFields(columns, values) };
}
