import { isDeepStrictEqual } from 'node:util';
import { CompiledQuery, type Compilable } from 'kysely';
import type { Stored, Tx, Work } from './schema';

type Shortcut = (sql: string, values: readonly unknown[]) => unknown[];

const shortcuts = new WeakMap<Tx, Shortcut>();

/** During `work`, this file's statements go straight to the connection. Kysely's queue takes longer than SQLite does. */
export async function withShortcut<Result>(tx: Tx, shortcut: Shortcut, work: Work<Result>): Promise<Result> {
  shortcuts.set(tx, shortcut);
  try {
    return await work(tx);
  } finally {
    shortcuts.delete(tx);
  }
}

async function run(tx: Tx, query: CompiledQuery, parameters = query.parameters): Promise<unknown[]> {
  return shortcuts.get(tx)?.(query.sql, parameters) ?? (await tx.executeQuery({ ...query, parameters })).rows;
}

const compiledByDialect = new WeakMap<object, Map<string, CompiledQuery>>();

/**
 * Runs a query that is built only the first time that `name` is seen, since building one costs more than SQLite takes
 * to run it. `values` are its parameters, in the order in which the SQL has them.
 */
export function runCached<Output>(
  tx: Tx,
  name: string,
  values: readonly Stored[],
  build: () => Compilable<Output>,
): Promise<Output[]> {
  const { adapter } = tx.getExecutor();
  const compiled = compiledByDialect.get(adapter) ?? compiledByDialect.set(adapter, new Map()).get(adapter)!;
  let query = compiled.get(name);
  if (!query) {
    query = build().compile();
    if (!isDeepStrictEqual(query.parameters, values)) throw new Error(`The values of "${name}" do not fit its SQL.`);
    compiled.set(name, query);
  }
  return run(tx, query, values) as Promise<Output[]>;
}

const SAVEPOINT = CompiledQuery.raw('savepoint part');
const UNDO = CompiledQuery.raw('rollback to savepoint part');
const RELEASE = CompiledQuery.raw('release savepoint part');

/** If `work` throws, only its own changes are undone. This rejects only when the whole transaction is lost. */
export async function isolated<Result>(tx: Tx, work: () => Promise<Result>): Promise<PromiseSettledResult<Result>> {
  await run(tx, SAVEPOINT);
  const [outcome] = await Promise.allSettled([work()]);
  if (outcome.status === 'rejected') {
    // SQLite drops the transaction itself on a full disk. The first error is the one that says why.
    await run(tx, UNDO).catch(() => Promise.reject(outcome.reason));
  }
  await run(tx, RELEASE);
  return outcome;
}
