import { createHash, randomBytes, randomInt } from 'node:crypto';
import { createMutex } from '@dairy/domain';
import { hash, verify, type Options } from '@node-rs/argon2';

/** By default, the library's argon2id with 19 MiB and two passes. */
export type HashCost = Pick<Options, 'memoryCost' | 'timeCost'>;

/** One hash at a time, since each takes its own memory and one of the threads that compress replies. */
const exclusively = createMutex();

// Two keyboards can spell one Devanagari letter with different code points.
export function hashPassword(password: string, cost?: HashCost): Promise<string> {
  return exclusively(() => hash(password.normalize('NFKC'), cost));
}

export function isPassword(passwordHash: string, password: string): Promise<boolean> {
  return exclusively(() => verify(passwordHash, password.normalize('NFKC')));
}

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Leaves out the characters that are read as one another. */
const CODE_CHARACTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Short enough to read out over the phone. */
export function randomCode(length = 8): string {
  return Array.from({ length }, () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)]).join('');
}

export function randomPassword(): string {
  return randomCode(14).toLowerCase();
}
