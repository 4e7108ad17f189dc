import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { refusal } from './support/client';
import { posting } from './support/dairy';
import { cleanUpAll, scratchFolder } from './support/databases';
import { startServer } from './support/server';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;
const PAGE = '<title>Dairy Management</title>';
const MB = 1024 * 1024;
const AS_JSON = { 'content-type': 'application/json' };
const AS_GZIP = { ...AS_JSON, 'content-encoding': 'gzip' };

let app, guest, owner;
beforeAll(async () => {
  const webRoot = scratchFolder();
  const files = { 'index.html': PAGE, [SCRIPT]: 'start()', [`${SCRIPT}.br`]: brotliCompressSync('start()') };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webRoot, name), content);
  ({ app, guest } = await startServer({ webRoot }));
  owner = await guest.startBusiness();
});
afterAll(cleanUpAll);

const supplier = (values) => ({ id: randomUUID(), name: 'Ram', milkType: 'cow', ...values });
const paddedTo = (bytes) => JSON.stringify(supplier()).padEnd(bytes);
const post = (payload, headers = AS_JSON) => owner.send('POST', '/suppliers', payload, headers);

describe('limits', () => {
  it('take 2 MB and not a byte more, plain or unzipped', async () => {
    expect((await post(paddedTo(2 * MB))).status).toBe(201);
    expect((await post(gzipSync(paddedTo(2 * MB)), AS_GZIP)).status).toBe(201);
    expect(await post(paddedTo(2 * MB + 1))).toMatchObject(refusal(413, 'too_large'));
    expect(await post(gzipSync(paddedTo(2 * MB + 1)), AS_GZIP)).toMatchObject(refusal(413, 'too_large'));
  });

  it('refuse a gzip body that unpacks to 1 GB', async () => {
    const bomb = Buffer.concat(Array(1000).fill(gzipSync(' '.repeat(MB))));
    expect(await post(bomb, AS_GZIP)).toMatchObject(refusal(413, 'too_large'));
  });

  it('refuse a write that is one endless list', async () => {
    const lines = Array(500_000).fill(0);
    expect(await owner.send('POST', '/orders', { lines })).toMatchObject(refusal(413, 'too_large'));
  });

  it('take 1,000 writes in a push, and apply none of 1,001', async () => {
    const income = () => ({
      key: randomUUID(),
      ...posting('/income', { id: randomUUID(), date: '2027-01-01', amount: '1' }),
    });
    const writes = Array.from({ length: 1001 }, income);
    expect(await owner.send('POST', '/sync/push', { writes })).toMatchObject(refusal(413, 'too_large'));
    expect((await owner.get('/finance')).income).toBe('0.00');
    await owner.push(writes.slice(1));
    expect((await owner.get('/finance')).income).toBe('1000.00');
  });

  it.each(['x'.repeat(201), 'a\0b', '\ud800'])(
    'refuse a name that is too long or cannot be stored (%#)',
    async (name) => {
      expect(await post(supplier({ name }))).toMatchObject(refusal(422, 'bad_value', 'name'));
    },
  );
});

describe('errors', () => {
  it.each([
    ['broken JSON', '{"id":', AS_JSON],
    ['a prototype', '{"__proto__":{"role":"owner"}}', AS_JSON],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), AS_JSON],
    ['broken gzip', '{}', AS_GZIP],
    ['another type', 'name=Ram', { 'content-type': 'text/plain' }],
  ])('call %s unreadable', async (_, payload, headers) => {
    expect(await post(payload, headers)).toMatchObject(refusal(400, 'unreadable'));
  });

  it('keep their shape for an unknown route, a bad address and a body of the wrong kind', async () => {
    expect(await owner.send('PATCH', `/rate-cards/${randomUUID()}`, {})).toMatchObject(refusal(404, 'no_such_route'));
    expect(await owner.send('GET', '/suppliers/%E0')).toMatchObject(refusal(400, 'unreadable'));
    for (const body of ['null', '[]', '7', '']) {
      for (const url of ['/sync/push', '/auth/signin', '/suppliers']) {
        expect(await owner.send('POST', url, body, AS_JSON)).toMatchObject(refusal(422, 'bad_value'));
      }
    }
  });
});

describe('replies', () => {
  it.each(['/collections?since=&from=&to=', '/reports/collections?from=&to=', '/finance?from=&to='])(
    'take the empty parameters of %s as left out',
    async (path) => {
      const [empty, absent] = [await owner.send('GET', path), await owner.send('GET', path.split('?')[0])];
      expect(empty).toMatchObject({ status: 200, body: absent.body });
    },
  );

  it('are compressed, and the API’s document has decimals as strings both ways', async () => {
    const { rawPayload } = await app.inject({ url: '/openapi.json', headers: { 'accept-encoding': 'gzip' } });
    const { requestBody, responses } = JSON.parse(gunzipSync(rawPayload)).paths['/collections'].post;
    expect(requestBody.content['application/json'].schema.properties.litres.type).toBe('string');
    expect(responses[201].content['application/json'].schema.properties.amount.type).toBe('string');
  });

  it('to an idle poll are under 1 kB with their headers, which keep them out of caches and frames', async () => {
    const since = (await owner.get('/sync/pull', { keep: '2027-01-06' })).cursor;
    const { body, headers } = await owner.send('GET', `/sync/pull?since=${since}&keep=2027-01-06`);
    expect(JSON.stringify([headers, body]).length).toBeLessThan(1000);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
  });

  it('can be read by a web build from another address, refusals too', async () => {
    const origin = 'http://localhost:8081';
    const asked = { origin, 'access-control-request-method': 'POST', 'access-control-request-headers': 'business-id' };
    const { headers } = await guest.send('OPTIONS', '/sync/push', undefined, asked);
    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'business-id',
    });
    expect((await guest.send('GET', '/me', undefined, { origin })).headers['access-control-allow-origin']).toBe('*');
  });
});

describe('the web build', () => {
  it.each(['GET /', 'HEAD /', 'GET /app'])('is where %s leads', async (call) => {
    expect(await guest.send(...call.split(' '))).toMatchObject({ status: 302, headers: { location: '/app/' } });
  });

  it.each(['/app/', '/app/collection/add?from=a.b'])('has its page at %s, usable over plain HTTP', async (url) => {
    const { status, body, headers } = await guest.send('GET', url);
    expect([status, body, headers['cache-control']]).toEqual([200, PAGE, 'no-cache']);
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it('serves hashed files precompressed and for good, and does not cache a missing one', async () => {
    const { headers } = await guest.send('GET', `/app/${SCRIPT}`, undefined, { 'accept-encoding': 'gzip, br' });
    expect(headers).toMatchObject({ 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') });
    expect(await guest.send('GET', `/app/old-${SCRIPT}`)).toMatchObject({
      status: 404,
      headers: { 'cache-control': 'no-cache' },
    });
  });
});
