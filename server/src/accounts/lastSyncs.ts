import type { Instant } from '@dairy/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Scope } from '../storage/records';
import type { Database } from '../storage/schema';
import type { Caller } from './guards';

export interface LastSyncs {
  note(caller: Caller): Promise<void>;
  /** By member id. */
  ofBusiness(scope: Scope): Promise<Map<string, Instant>>;
}

const STORE_EVERY_MS = 5 * 60_000;

/** When each member's phone last made contact. Phones poll, so most contacts are only remembered. */
export function trackLastSyncs(database: Database, now: () => Instant, log: FastifyBaseLogger): LastSyncs {
  const seen = new Map<string, { at: Instant; storedAt: Instant }>();
  return {
    async note({ businessId, memberId }) {
      const at = now();
      const known = seen.get(memberId);
      if (known && at - known.storedAt < STORE_EVERY_MS) return void (known.at = at);
      seen.set(memberId, { at, storedAt: at });
      const stored = database
        .write((tx) =>
          tx
            .insertInto('lastSyncs')
            .values({ businessId, memberId, at })
            .onConflict((clash) => clash.columns(['businessId', 'memberId']).doUpdateSet({ at }))
            .execute(),
        )
        // Phones can still read from a server whose disk is full.
        .catch((error) => log.error(error));
      // Once the member has a row, a poll need not wait its turn among other businesses' writes.
      if (!known) await stored;
    },
    async ofBusiness({ tx, businessId }) {
      const stored = await tx.selectFrom('lastSyncs').selectAll().where('businessId', '=', businessId).execute();
      return new Map(stored.map(({ memberId, at }) => [memberId, Math.max(at, seen.get(memberId)?.at ?? 0)]));
    },
  };
}
