import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { bundleServer } from '../../../scripts/bundleServer';
import { bodyOf, Client } from './client';
import { atEnd, scratchFolder } from './databases';

let bundled;

/** The command as it ships, from the present sources. */
async function bundle() {
  const folder = scratchFolder();
  atEnd(() => (bundled = undefined));
  symlinkSync(resolve(__dirname, '../../../node_modules'), join(folder, 'node_modules'));
  await bundleServer(folder);
  return join(folder, 'dairy.mjs');
}

async function launch({ dataDir, url }, args) {
  const child = spawn(
    process.execPath,
    [await (bundled ??= bundle()), ...args, ...(dataDir ? ['--data', dataDir] : [])],
    {
      env: { ...process.env, DATABASE_URL: url },
    },
  );
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  run.ended = once(child, 'close').then(([code]) => ({ code, output: run.output }));
  run.stop = (signal = 'SIGTERM') => (child.kill(signal), run.ended);
  atEnd(() => run.stop('SIGKILL'));
  return run;
}

export async function runDairy(database, ...args) {
  return (await launch(database, args)).ended;
}

export async function serveDairy(database, ...args) {
  const run = await launch(database, ['serve', '--port', '0', ...args]);
  await Promise.race([once(run.child.stdout, 'data'), run.ended]);
  const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(run.output) ?? [];
  if (!address) throw new Error(run.output);
  const transport = async ({ method, url, headers, payload }) => {
    const body = payload && JSON.stringify(payload);
    const reply = await fetch(address + url, {
      method,
      body,
      headers: { 'content-type': 'application/json', ...headers },
    });
    return { status: reply.status, body: bodyOf(await reply.text()), headers: reply.headers };
  };
  return { stop: run.stop, address, guest: new Client(transport), as: (user) => new Client(transport, user) };
}
