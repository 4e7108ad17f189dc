import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const COMMAND = join(__dirname, '../../dist/dairy.mjs');

export interface RunningServer {
  address: string;
  dataDir: string;
  pid: number;
  /** Removes the data too, unless the caller gave the folder. */
  stop(): Promise<void>;
}

interface ServeOptions {
  dataDir?: string;
  port?: number;
  /** A PostgreSQL database to use in place of SQLite. */
  url?: string;
  /** Node's arguments for the `dairy` command. By default, the built one. */
  command?: string[];
}

/** Starts `dairy serve` on loopback. */
export async function serve({
  dataDir,
  port = 0,
  url,
  command = [COMMAND],
}: ServeOptions = {}): Promise<RunningServer> {
  const folder = dataDir ?? mkdtempSync(join(tmpdir(), 'dairy-'));
  const child = spawn(process.execPath, [...command, 'serve', '--port', String(port), '--data', folder], {
    env: { ...process.env, DATABASE_URL: url },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const address = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const printed = /http:\/\/[\w.]+:\d+/.exec(String(chunk));
      if (printed) resolve(printed[0]);
    });
    void exited.then(() => reject(new Error('The server stopped before it printed its address.')));
  });
  return {
    address,
    dataDir: folder,
    pid: child.pid!,
    async stop() {
      child.kill();
      await exited;
      if (!dataDir) rmSync(folder, { recursive: true });
    },
  };
}
