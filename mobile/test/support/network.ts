import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { CallFailure } from '@/src/services/transport';

export const SERVER = process.env.TEST_SERVER;

/** The presets leave no working `fetch`. This is as much of one as the tests use. */
export function fetchOverHttp(url, { method, headers, body }) {
  return new Promise((resolve, reject) => {
    const length = body ? { 'content-length': Buffer.byteLength(body) } : {};
    request(url, { method, headers: { ...headers, ...length }, agent: false }, (reply) =>
      resolve({ ok: reply.statusCode < 300, status: reply.statusCode, text: () => text(reply) }),
    )
      .on('error', reject)
      .end(body);
  });
}

/** A phone's way to the real server. `slow` delivers the request, but its answer comes after the time-out. */
export class Network {
  mode: 'online' | 'offline' | 'slow' | 'refusing' = 'online';

  transport = async ({ method, url, headers, body }) => {
    const { mode } = this;
    if (mode === 'offline') throw new CallFailure('offline');
    if (mode === 'refusing') return { status: 503, body: 'Service Unavailable' };
    const reply = await fetchOverHttp(url, {
      method,
      headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
      body: JSON.stringify(body),
    });
    const answer = await reply.text();
    if (mode === 'slow') throw new CallFailure('timeout');
    return { status: reply.status, body: answer && JSON.parse(answer) };
  };
}
