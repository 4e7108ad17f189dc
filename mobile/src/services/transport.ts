import { msg, type Refused } from '@dairy/domain';
import axios from 'axios';
import { gzipSync, strToU8 } from 'fflate';

export const TIMEOUT_MS = 15_000;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: unknown;
  timeoutMs: number;
}

/** Resolves with any answer at all, and throws a `CallFailure` if none came. */
export type Transport = (request: HttpRequest) => Promise<{ status: number; body: unknown }>;

const EXPLANATIONS = {
  offline: msg('The server cannot be reached. Check the network.'),
  timeout: msg('The server took too long to answer.'),
  garbled: msg(
    'The answer did not come from the dairy server. The Wi-Fi may need a login, or the server address may be wrong.',
  ),
  busy: msg('The server is busy or has a fault.'),
  expired: msg('Your session has ended. Sign in again.'),
  refused: msg('The server refused the request.'),
};

/** A call that did not succeed. Show its message with `t`. */
export class CallFailure extends Error {
  constructor(
    readonly kind: keyof typeof EXPLANATIONS,
    readonly status?: number,
    /** Set only for the server's own well-formed refusal. */
    readonly refused?: Refused,
  ) {
    super(refused?.error.message ?? EXPLANATIONS[kind]);
  }
}

const GZIP_FROM = 1500;

export const httpTransport: Transport = async ({ method, url, headers, body, timeoutMs }) => {
  const json = body === undefined ? undefined : JSON.stringify(body);
  const zipped = json && json.length > GZIP_FROM ? gzipSync(strToU8(json)) : undefined;
  // React Native on Android strips Content-Encoding from a binary body, so the server takes this name for it too.
  const bodyHeaders = json && { 'content-type': 'application/json', ...(zipped && { 'body-encoding': 'gzip' }) };
  // Not axios's `timeout`: Android reports that one as a plain network error, and the batch would never be halved.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const { status, data } = await axios.request({
      method,
      url,
      headers: { ...headers, ...bodyHeaders },
      data: zipped ?? json,
      signal: deadline.signal,
      validateStatus: null,
    });
    return { status, body: data };
  } catch {
    throw new CallFailure(deadline.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }
};
