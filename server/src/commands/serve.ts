import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { dailyBackups } from '../backups/daily';
import { openServer, type DatabaseSource } from '../index';

export interface ServeOptions {
  port: number;
  host: string;
  trustProxy?: string;
  newBusinesses: boolean;
}

/** How long a stop waits for requests that are still arriving. */
const GRACE_MS = 5000;
/** How often it looks whether a backup is due, and so how soon it tries a failed one again. */
const BACKUP_CHECK_MS = 3_600_000;

function whyNotListening(error: NodeJS.ErrnoException, { port, host }: ServeOptions): string {
  if (error.code === 'EADDRINUSE') return `Port ${port} is already in use. Choose another with --port.`;
  return `Cannot listen on ${host}, port ${port}: ${error.message}`;
}

/** It serves until SIGTERM or SIGINT. */
export async function serve(database: DatabaseSource, options: ServeOptions): Promise<void> {
  const { port, host, trustProxy, newBusinesses } = options;
  // The build puts the web app beside the bundled command.
  const web = fileURLToPath(new URL('web', import.meta.url));
  const webRoot = existsSync(web) ? web : undefined;
  const backups = 'dataDir' in database ? dailyBackups(database) : undefined;
  const app = await openServer({ database, trustProxy, newBusinesses, backups, log: true, webRoot });
  try {
    await app.listen({ port, host });
  } catch (error) {
    await app.close();
    throw new Error(whyNotListening(error as NodeJS.ErrnoException, options));
  }
  function stop(): void {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    // A connection that was busy at the signal would otherwise be kept alive.
    setInterval(() => app.server.closeIdleConnections(), 50).unref();
    void app.close();
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, stop);
  if (backups) {
    void backups.takeIfDue();
    setInterval(backups.takeIfDue, BACKUP_CHECK_MS).unref();
  }
  const { port: chosen } = app.server.address() as AddressInfo;
  console.log(`Dairy Management is at http://${host.includes(':') ? `[${host}]` : host}:${chosen}/app/`);
}
