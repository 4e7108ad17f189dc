import type { FastifyInstance } from 'fastify';
import { buildApp, type AppOptions } from './app';
import { openDatabase, type DatabaseSource } from './storage/open';

export { buildApp, openDatabase, type AppOptions, type DatabaseSource };
export type { Database } from './storage/schema';

/** The least that argon2 allows, for tests that sign up many users. */
export const CHEAPEST_HASH = { memoryCost: 8, timeCost: 1 };

/** Opens the database and builds the server over it. Closing the server closes the database. */
export async function openServer({
  database: source,
  ...options
}: AppOptions & { database: DatabaseSource }): Promise<FastifyInstance> {
  const database = await openDatabase(source);
  const app = await buildApp(database, options);
  return app.addHook('onClose', () => database.close());
}
