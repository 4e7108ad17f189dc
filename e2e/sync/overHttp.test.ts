import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test, vi } from 'vitest';
import { httpTransport } from '@/src/services/transport';
import { checkAgreement } from './simulation/agreement';
import { Phone } from './support/phone';
import { openScene, saved, scratchFolder } from './support/scene';

// Under Node, axios would hand even loopback calls to a proxy named in the environment.
for (const name of ['no_proxy', 'npm_config_no_proxy']) vi.stubEnv(name, '*');

const CLI = join(__dirname, '../../server/src/cli.ts');

function command(...words: string[]) {
  const env = { ...process.env, DATABASE_URL: undefined };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', CLI, ...words], { env });
}

test('a round trip through `dairy backup` and `dairy restore`, with gzip pushes', { timeout: 180_000 }, async () => {
  const folder = scratchFolder();
  const [dataDir, backup] = [join(folder, 'data'), join(folder, 'backup.sqlite')];
  const { dairy, operator, entry } = await openScene(30, { dataDir });
  const pushes: IncomingHttpHeaders[] = [];
  const listen = (port: number) => {
    dairy.app.server.on('request', ({ url, headers }) => url === '/sync/push' && pushes.push(headers));
    return dairy.app.listen({ host: '127.0.0.1', port });
  };
  const phone = new Phone(dairy);
  phone.transport = httpTransport;
  phone.address = await listen(0);
  await phone.start();
  await phone.signIn(operator);
  await phone.sync();
  const recordTen = async (first: number) => {
    for (let index = first; index < first + 10; index++) await saved(phone, 'addCollection', entry(index));
    return phone.sync();
  };

  expect(await recordTen(0)).toBe(true);
  await command('backup', backup, '--data', dataDir);
  expect(await recordTen(10)).toBe(true);
  await dairy.close();
  expect(await recordTen(20)).toBe(false);
  expect(phone.status.problem).toContain('cannot be reached');
  await command('restore', backup, '--data', dataDir);
  await dairy.start();
  await listen(Number(new URL(phone.address).port));
  expect(await dairy.rows('collections')).toHaveLength(10);

  expect(await phone.sync()).toBe(true);
  expect(await dairy.rows('collections')).toHaveLength(30);
  await checkAgreement(dairy, phone, 'The phone');
  expect(pushes.map((headers) => headers['body-encoding'])).toEqual(['gzip', 'gzip', 'gzip', 'gzip']);
});

test('a server that never answers is a time-out', async () => {
  const silent = createServer(() => {}).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const url = `http://127.0.0.1:${(silent.address() as AddressInfo).port}/`;
  await expect(httpTransport({ method: 'GET', url, headers: {}, timeoutMs: 50 })).rejects.toMatchObject({
    kind: 'timeout',
  });
  silent.close().closeAllConnections();
});
