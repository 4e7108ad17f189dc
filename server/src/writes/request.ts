import {
  brokenRule,
  FIRST_DAY,
  msg,
  phrase,
  Refusal,
  startOfDay,
  writeRoutes,
  type Instant,
  type Mutation,
  type PushedWrite,
  type Rule,
} from '@dairy/domain';
import { z } from 'zod';
import { digestOf } from '../accounts/secrets';
import { asId } from '../http/records';

/** A write from a push, or from its own route, where the key is a header that may be missing. */
export type AskedWrite = Omit<PushedWrite, 'key'> & { key?: string };

const PATTERNS = Object.entries(writeRoutes).map(([mutation, { method, path, rule }]) => ({
  mutation: mutation as Mutation,
  method,
  rule: rule as Rule,
  pattern: new RegExp(`^${path.replace(':id', '([^/]+)')}$`),
}));

export const keyField = z.guid();
const timeField = z.iso.datetime({ offset: true });
const DEEPEST_BODY = 20;
/** More than any real write has. */
const MOST_VALUES = 100_000;

export function readKey(key: string | undefined): string {
  if (keyField.safeParse(key).success) return key!.toLowerCase();
  throw new Refusal(400, 'bad_key', msg('A write needs a uuid as its Idempotency-Key.'), 'key');
}

export function readMadeAt(text: string | undefined, now: Instant): Instant {
  if (text === undefined) return now;
  const at = Date.parse(timeField.safeParse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')).data ?? '');
  if (at >= startOfDay(FIRST_DAY)) return Math.min(at, now);
  const message = msg('Made-At must be an ISO time with an offset, from the year 2000 on: 2027-01-06T05:15:00+05:30.');
  throw brokenRule('bad_value', message, 'madeAt');
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** JSON with its keys in order, so that a client which sends them in another order still sends the same request. */
function canonical(request: unknown): string {
  let values = 0;
  function spell(value: unknown, depth: number): string {
    if (depth > DEEPEST_BODY) throw new Refusal(400, 'unreadable', msg('The body is nested too deeply.'));
    if (++values > MOST_VALUES)
      throw new Refusal(413, 'too_large', phrase('A write can have at most {{most}} values.', { most: MOST_VALUES }));
    if (Array.isArray(value)) return `[${value.map((item) => spell(item, depth + 1))}]`;
    if (!isObject(value)) return JSON.stringify(value);
    const names = Object.keys(value).sort();
    return `{${names.map((name) => `${JSON.stringify(name)}:${spell(value[name], depth + 1)}`)}}`;
  }
  return spell(request, 0);
}

export interface ResolvedWrite {
  /** Undefined if no write has this method and path. */
  rule: Rule | undefined;
  targetId: string;
  body: unknown;
  /** Leaves out `madeAt` and `after`, which a phone may change between tries. */
  fingerprint: string;
}

export function routeOf({ method, path }: Pick<AskedWrite, 'method' | 'path'>): (typeof PATTERNS)[number] | undefined {
  return PATTERNS.find((route) => route.method === method && route.pattern.test(path.split('?')[0]!));
}

export function resolveWrite(write: AskedWrite, memberId: string): ResolvedWrite {
  const [path = '', query] = write.path.split('?');
  const route = routeOf(write);
  // Some clients and proxies drop the body of a DELETE.
  const ifRev = query && new URLSearchParams(query).get('ifRev');
  const sent = write.body ?? {};
  const body = ifRev && isObject(sent) ? { ifRev: Number(ifRev), ...sent } : sent;
  return {
    rule: route?.rule,
    targetId: asId(route?.pattern.exec(path)?.[1] ?? ''),
    body,
    fingerprint: digestOf(canonical([memberId, write.method, path.toLowerCase(), body])),
  };
}
