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

async function lookUp({ tx, businessId }: Scope, key: string): Promise<KeptAnswer | undefined> {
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
export async function keepAnswer({ tx, businessId }: Scope, key: string, answer: KeptAnswer): Promise<void> {
  const { fingerprint, status, body, receipt = null } = answer;
  await runCached(tx, 'keep answer', [businessId, key, fingerprint, status, body, receipt], () =>
    tx
      .insertInto('answers')
      .values({ businessId, key, fingerprint, status, body, receipt })
      .onConflict((clash) => clash.doNothing()),
  );
}
