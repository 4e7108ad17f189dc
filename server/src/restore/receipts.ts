// A phone keeps a signed receipt with each write that the server accepted. A server that has lost the write can then
// run it again exactly as it did, however late, and nobody can pass off anything else as such a write.
import { createHmac, scryptSync, timingSafeEqual } from 'node:crypto';
import type { Instant, Role } from '@dairy/domain';
import { sql } from 'kysely';
import memoize from 'lodash/memoize';
import type { Scope } from '../storage/records';
import { runCached } from '../storage/statements';
import type { Mark } from './footprints';

export interface Receipt {
  memberId: string;
  role: Role;
  madeAt: Instant;
  /** When it was accepted, in which commit, and where in that. */
  at: Instant;
  seq: number;
  index: number;
  phone: string;
  /** The keys of the writes that it built on. */
  after: string[];
  marks: Mark[];
}

/** The write that a receipt is for. */
interface Request {
  key: string;
  fingerprint: string;
}

const SIGNATURE_LENGTH = 16;
const stretch = memoize((stamp: string, salt: string): Buffer => scryptSync(stamp, salt, 32, { N: 1024 }));

/**
 * The secret follows from the business's oldest stamp, since every backup has that. A business from the first release
 * has only a short one, so guessing is made slow.
 */
export async function secretOf({ tx, businessId }: Scope): Promise<Buffer> {
  const [oldest] = await runCached(tx, 'oldest stamp', [businessId], () =>
    tx.selectFrom('history').select('stamp').where('businessId', '=', businessId).orderBy('seq').limit(sql.lit(1)),
  );
  return stretch(oldest!.stamp, businessId);
}

function signatureOf(secret: Buffer, { key, fingerprint }: Request, text: string): string {
  return createHmac('sha256', secret)
    .update(`${key} ${fingerprint} ${text}`)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH);
}

/** Phones keep receipts through upgrades, so this form can only be added to. */
export function signReceipt(secret: Buffer, request: Request, receipt: Receipt): string {
  const { memberId, role, phone, marks, after, seq, index, at, madeAt } = receipt;
  const text = [memberId, role, phone, marks, after, seq, index, at, at - madeAt].join(' ');
  return `${text} ${signatureOf(secret, request, text)}`;
}

/** It is not to be believed until `isGenuine`. */
export function readReceipt(signed: string): Receipt {
  const [memberId = '', role, phone = '', marks, after, seq, index, at, delay] = signed.split(' ');
  return {
    memberId,
    role: role as Role,
    phone,
    marks: (marks ? marks.split(',') : []) as Mark[],
    after: after ? after.split(',') : [],
    seq: Number(seq),
    index: Number(index),
    at: Number(at),
    madeAt: Number(at) - Number(delay),
  };
}

export function isGenuine(secret: Buffer, request: Request, signed: string): boolean {
  const text = signed.slice(0, -SIGNATURE_LENGTH - 1);
  const [given, expected] = [Buffer.from(signed), Buffer.from(`${text} ${signatureOf(secret, request, text)}`)];
  return given.length === expected.length && timingSafeEqual(given, expected);
}

export function byFirstOrder(a: Receipt, b: Receipt): number {
  return a.at - b.at || a.seq - b.seq || a.index - b.index;
}
