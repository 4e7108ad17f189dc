import difference from 'lodash/difference';
import type { Scope } from '../storage/records';
import { runCached } from '../storage/statements';

/** What a write was told, kept under its key for good: a phone can be offline for any length of time. */
export interface KeptAnswer {
  fingerprint: string;
  status: number;
  /** JSON. */
  body: string;
  /** For a write that was accepted from the app. */
  receipt?: string | null;
}

/** Keys that are known to have no answer, while their business is locked. */
const newKeys = new WeakMap<Scope, Set<string>>();

export async function noteNewKeys(scope: Scope, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  const { tx, businessId } = scope;
  const used = await tx
    .selectFrom('answers')
    .select('key')
    .where('businessId', '=', businessId)
    .where('key', 'in', keys)
    .execute();
  newKeys.set(
    scope,
    new Set(
      difference(
        keys,
        used.map(({ key }) => key),
      ),
    ),
  );
}

async function lookUp(scope: Scope, key: string): Promise<KeptAnswer | undefined> {
  if (newKeys.get(scope)?.has(key)) return undefined;
  const { tx, businessId } = scope;
  const [kept] = await runCached(tx, 'find answer', [businessId, key], () =>
    tx
      .selectFrom('answers')
      .select(['fingerprint', 'status', 'body', 'receipt'])
      .where('businessId', '=', businessId)
      .where('key', '=', key),
  );
  return kept;
}

/** The check that keeps a repeated write from running twice. */
export function findAnswer(scope: Scope, key: string): Promise<KeptAnswer | undefined> {
  return lookUp(scope, key);
}

export async function hasSucceeded(scope: Scope, key: string): Promise<boolean> {
  const kept = await lookUp(scope, key);
  return kept !== undefined && kept.status < 300;
}

/** The first answer under a key stands. */
export async function keepAnswer(scope: Scope, key: string, answer: KeptAnswer): Promise<void> {
  newKeys.get(scope)?.delete(key);
  const { tx, businessId } = scope;
  const { fingerprint, status, body, receipt = null } = answer;
  await runCached(tx, 'keep answer', [businessId, key, fingerprint, status, body, receipt], () =>
    tx
      .insertInto('answers')
      .values({ businessId, key, fingerprint, status, body, receipt })
      .onConflict((clash) => clash.doNothing()),
  );
}
