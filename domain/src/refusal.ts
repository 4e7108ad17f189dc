import type { z } from 'zod';
import { phraseOf } from './fields';
import { upToFirstFault } from './firstFault';
import { ENGLISH, inLanguage, msg, phrase, t, type Phrase } from './language/translate';
import type { Row, Table } from './tables';
import { toApi, type ApiRow } from './wire';

/** Why a request was turned down, as the API says it. */
export interface Refused {
  status: number;
  /** `message` is English. If it has parameters, `text` and `params` are what it was made from. */
  error: { code: string; message: string; field?: string } & Partial<Phrase>;
  /** In a conflict, the server's version. */
  current?: ApiRow;
}

/** Thrown by a rule. Nothing that the rule changed is kept. */
export class Refusal extends Error {
  readonly refused: Refused;

  constructor(status: number, code: string, said: string | Phrase, field?: string, current?: ApiRow) {
    super(inLanguage(ENGLISH, () => t(said)));
    const parts = typeof said !== 'string' && said.params && said;
    const error = { code, message: this.message, ...(field && { field }), ...parts };
    this.refused = { status, error, ...(current && { current }) };
  }
}

/** A refusal's reason, in the language in use. */
export function reasonOf(error: Refused['error']): string;
export function reasonOf(error: Refused['error'] | undefined): string | undefined;
export function reasonOf(error: Refused['error'] | undefined): string | undefined {
  return error && t(error.text ?? error.message, error.params);
}

export function brokenRule(code: string, said: string | Phrase, field?: string): Refusal {
  return new Refusal(422, code, said, field);
}

export function conflict<T extends Table>(code: string, said: string | Phrase, table: T, current: Row<T>): Refusal {
  return new Refusal(409, code, said, undefined, toApi(table, current));
}

export function changedFirst<T extends Table>(table?: T, current?: Row<T>): Refusal {
  const shown = table && current && toApi(table, current);
  return new Refusal(409, 'changed', msg('Somebody else changed this first.'), undefined, shown);
}

export function wrongRole(): Refusal {
  return new Refusal(403, 'wrong_role', msg('Your role does not allow this.'));
}

const NOUNS: Record<Table, string> = {
  members: msg('team member'),
  suppliers: msg('supplier'),
  rateCards: msg('rate card'),
  collections: msg('entry'),
  collectionChanges: msg('change'),
  measuring: msg('setting'),
  accounts: msg('account'),
  accountItems: msg('item'),
  bankDetails: msg('bank account'),
  bills: msg('bill'),
  latestBill: msg('bill'),
  billLines: msg('line of a bill'),
  billedDays: msg('day of a bill'),
  customers: msg('customer'),
  products: msg('product'),
  prices: msg('price'),
  orders: msg('order'),
  assignments: msg('stop'),
  dispatches: msg('dispatch'),
  batches: msg('batch'),
  movements: msg('stock movement'),
  income: msg('income entry'),
  alerts: msg('alert'),
  disputes: msg('dispute'),
};

export function notFound(table: Table, field?: string): Refusal {
  const said = phrase('This {{record, word}} was not found. It may have been deleted.', { record: NOUNS[table] });
  return new Refusal(404, 'not_found', said, field);
}

/** Parses `input`, or refuses it and names the first field at fault. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const { success, data, error } = schema.safeParse(upToFirstFault(schema, input));
  if (success) return data;
  const issue = error.issues[0]!;
  throw brokenRule('bad_value', phraseOf(issue), issue.path.join('.'));
}
