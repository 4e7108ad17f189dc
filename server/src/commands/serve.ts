import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { parentPort } from 'node:worker_threads';
import { openServer, type DatabaseSource } from '../index';

export interface ServeOptions {
  port: number;
  host: string;
  trustProxy?: string;
}

/** How long a stop waits for requests that are still arriving. */
const GRACE_MS = 5000;

function whyNotListening(error: NodeJS.ErrnoException, { port, host }: ServeOptions): string {
  if (error.code === 'EADDRINUSE') return `Port ${port} is already in use. Choose another with --port.`;
  return `Cannot listen on ${host}, port ${port}: ${error.message}`;
}

/** It serves until the main thread passes on a signal to stop. */
export async function serve(database: DatabaseSource, options: ServeOptions): Promise<void> {
  const { port, host, trustProxy } = options;
  // The build puts the web app beside the bundled command.
  const web = fileURLToPath(new URL('web', import.meta.url));
  const app = await openServer({ database, trustProxy, log: true, webRoot: existsSync(web) ? web : undefined });
  try {
    await app.listen({ port, host });
  } catch (error) {
    await app.close();
    throw new Error(whyNotListening(error as NodeJS.ErrnoException, options));
  }
  parentPort?.once('message', () => {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    // A connection that was busy at the signal would otherwise be kept alive.
    setInterval(() => app.server.closeIdleConnections(), 50).unref();
    void app.close();
  });
  const { port: chosen } = app.server.address() as AddressInfo;
  console.log(`Dairy Management is at http://${host.includes(':') ? `[${host}]` : host}:${chosen}/app/`);
}
