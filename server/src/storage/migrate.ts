import { sql } from 'kysely';
import { firstFormat } from './migrations/firstFormat';
import { secondFormat } from './migrations/secondFormat';
import type { Step } from './migrations/steps';
import type { Database, Tx } from './schema';

/** Add to the end; a released one never changes. */
const STEPS_BY_FORMAT: readonly (readonly Step[])[] = [firstFormat, secondFormat];

export const LATEST_FORMAT = STEPS_BY_FORMAT.length;

const MIGRATION_LOCK = 0x64616972;

export function refuseNewerFormat(version: number): void {
  if (version <= LATEST_FORMAT) return;
  throw new Error(
    `This database is from a newer version of Dairy Management (format ${version}; this one reads up to ` +
      `${LATEST_FORMAT}). Nothing was changed. Install the newer version.`,
  );
}

/** One transaction, which a second process waits for. Kysely's migrator would run SQLite's outside any. */
export async function migrate(db: Tx, kind: Database['kind']): Promise<void> {
  await db.transaction().execute(async (tx) => {
    if (kind === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await sql`create table if not exists "schemaVersion" (version integer primary key)`.execute(tx);
    const applied = await tx.selectFrom('schemaVersion').select('version').execute();
    const current = Math.max(0, ...applied.map(({ version }) => version));
    refuseNewerFormat(current);
    for (let version = current + 1; version <= LATEST_FORMAT; version++) {
      for (const step of STEPS_BY_FORMAT[version - 1]!)
        await (typeof step === 'string' ? sql.raw(step).execute(tx) : step(tx, kind));
      await tx.insertInto('schemaVersion').values({ version }).execute();
    }
  });
}
