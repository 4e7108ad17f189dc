import { randomBytes } from 'node:crypto';
import { backupsReply, OWNER, type BackupsReply } from '@dairy/domain';
import { z } from 'zod';
import { memberGuard } from '../accounts/guards';
import type { App, Services } from '../services';
import { isDiskFull } from '../storage/diskFull';
import type { Database } from '../storage/schema';
import { DISK_FULL } from './errors';
import { describe } from './openapi';

const NO_BACKUPS: BackupsReply = { daily: false, lastAt: null, failure: null };

/** Only a write can tell, since the database may be on another machine or under a quota. */
async function hasRoom(database: Database): Promise<boolean> {
  try {
    const filler = randomBytes(2 ** 19).toString('hex');
    await database.write((tx) => tx.insertInto('roomTest').values({ filler }).execute());
    await database.write((tx) => tx.deleteFrom('roomTest').execute());
    return true;
  } catch (error) {
    if (isDiskFull(error)) return false;
    throw error;
  }
}

/** Call it before adding the routes whose failures it should hear of. */
export function addHealthRoutes(app: App, services: Services): void {
  const { database, backups } = services;
  let wasFull = false;
  app.addHook('onError', async (_request, _reply, error) => {
    wasFull ||= isDiskFull(error);
  });

  app.get(
    '/health',
    { schema: describe('Whether the database can be reached, and has room', z.object({ ok: z.boolean() }), 'public') },
    async (_, reply) => {
      await database.peek.selectFrom('schemaVersion').select('version').execute();
      wasFull &&= !(await hasRoom(database));
      return wasFull ? reply.code(503).send({ ok: false, error: DISK_FULL.error }) : { ok: true };
    },
  );

  app.get(
    '/backups',
    { onRequest: memberGuard(services, OWNER), schema: describe('The server’s last daily backup', backupsReply) },
    async () => backups?.status() ?? NO_BACKUPS,
  );
}
