import type { z } from 'zod';
import type { Row, Table } from './tables';
import { toApi, type ApiRow } from './wire';

/** Why a request was turned down, as the API says it. */
export interface Refused {
  status: number;
  error: { code: string; message: string; field?: string };
  /** In a conflict, the server's version. */
  current?: ApiRow;
}

/** Thrown by a rule. Nothing that the rule changed is kept. */
export class Refusal extends Error {
  readonly refused: Refused;

  constructor(status: number, code: string, message: string, field?: string, current?: ApiRow) {
    super(message);
    this.refused = { status, error: field ? { code, message, field } : { code, message }, ...(current && { current }) };
  }
}

export function brokenRule(code: string, message: string, field?: string): Refusal {
  return new Refusal(422, code, message, field);
}

export function conflict<T extends Table>(code: string, message: string, table: T, current: Row<T>): Refusal {
  return new Refusal(409, code, message, undefined, toApi(table, current));
}

export function wrongRole(): Refusal {
  return new Refusal(403, 'wrong_role', 'Your role does not allow this.');
}

const NOUNS: Record<Table, string> = {
  members: 'team member',
  suppliers: 'supplier',
  rateCards: 'rate card',
  collections: 'entry',
  collectionChanges: 'change',
  customers: 'customer',
  products: 'product',
  prices: 'price',
  orders: 'order',
  assignments: 'stop',
  batches: 'batch',
  movements: 'stock movement',
  income: 'income entry',
  alerts: 'alert',
};

export function notFound(table: Table, field?: string): Refusal {
  return new Refusal(404, 'not_found', `This ${NOUNS[table]} was not found. It may have been deleted.`, field);
}

/** Parses `input`, or refuses it and names the first field at fault. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const { path, message } = error.issues[0]!;
  throw brokenRule('bad_value', message, path.join('.'));
}
