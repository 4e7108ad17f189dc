import type { Instant } from '@dairy/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { LastSyncs } from './accounts/lastSyncs';
import type { HashCost } from './accounts/secrets';
import type { Throttle } from './accounts/throttle';
import type { DailyBackups } from './backups/daily';
import type { Database } from './storage/schema';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What the routes share. */
export interface Services {
  database: Database;
  /** The only clock that the server reads. */
  now(): Instant;
  hashCost?: HashCost;
  newBusinesses: boolean;
  backups?: DailyBackups;
  throttle: Throttle;
  lastSyncs: LastSyncs;
}
