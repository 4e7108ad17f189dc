import { isDeepStrictEqual } from 'node:util';
import { CompiledQuery, type Compilable } from 'kysely';
import { isDiskFull } from './diskFull';
import type { Stored, Tx } from './schema';

const compiledByDialect = new WeakMap<object, Map<string, CompiledQuery>>();

/**
 * Runs a query that is built only the first time that `name` is seen, since building one costs more than SQLite takes
 * to run it. `values` are its parameters, in the order in which the SQL has them.
 */
export async function runCached<Output>(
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
  return (await tx.executeQuery<Output>({ ...query, parameters: values })).rows;
}

const SAVEPOINT = CompiledQuery.raw('savepoint part');
const UNDO = CompiledQuery.raw('rollback to savepoint part');
const RELEASE = CompiledQuery.raw('release savepoint part');

/** If `work` throws, only its own changes are undone. This rejects only when the whole transaction is lost. */
export async function isolated<Result>(tx: Tx, work: () => Promise<Result>): Promise<PromiseSettledResult<Result>> {
  await tx.executeQuery(SAVEPOINT);
  const [outcome] = await Promise.allSettled([work()]);
  if (outcome.status === 'rejected') {
    if (isDiskFull(outcome.reason)) throw outcome.reason;
    // After some faults SQLite drops the transaction itself. The first error is the one that says why.
    await tx.executeQuery(UNDO).catch(() => Promise.reject(outcome.reason));
  }
  await tx.executeQuery(RELEASE);
  return outcome;
}
