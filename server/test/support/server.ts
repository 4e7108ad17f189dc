import { CHEAPEST_HASH, openServer } from '../../src';
import { bodyOf, Client } from './client';
import { atEnd, freshDatabase } from './databases';

export const TODAY = '2027-01-06';
export const HOUR = 3_600_000;

/** A server in this process, whose clock stands at 06:00 IST on `TODAY` until a test moves it. */
export async function startServer(options = {}) {
  const server = { time: Date.parse(`${TODAY}T06:00:00+05:30`), database: options.database ?? (await freshDatabase()) };
  server.open = async (database = server.database) => {
    server.app = await openServer({ hashCost: CHEAPEST_HASH, now: () => server.time, ...options, database });
  };
  server.guest = new Client(async (request) => {
    const { statusCode, body, headers } = await server.app.inject(request);
    return { status: statusCode, body: bodyOf(body), headers };
  });
  await server.open();
  atEnd(() => server.app.close());
  return server;
}
