import { phrase, Refusal, type Instant } from '@dairy/domain';
import type { Database, Tx } from '../storage/schema';
import { digestOf } from './secrets';

export interface ThrottleLimits {
  /** Wrong guesses at one secret from one address. */
  perAddress: number;
  /** Wrong guesses at one secret from everywhere. Higher, so that one stranger cannot lock its owner out. */
  overall: number;
  windowMs: number;
}

export class Throttled extends Refusal {
  constructor(readonly seconds: number) {
    const said = phrase('Too many wrong tries. Try again in {{count}} minutes.', {
      count: Math.ceil(seconds / 60),
      one: 'Too many wrong tries. Try again in {{count}} minute.',
    });
    super(429, 'too_many_tries', said);
  }
}

/** Runs `guess`, which gives undefined when it is wrong, unless `secret` has been guessed wrongly too often. */
export type Throttle = <Found>(
  secret: string,
  address: string,
  guess: () => Promise<Found | undefined>,
) => Promise<Found | undefined>;

const USUAL_LIMITS: ThrottleLimits = { perAddress: 10, overall: 100, windowMs: 15 * 60_000 };
const EVERYWHERE = '';

/** Guesses at a secret that has been replaced no longer hold up its owner. */
export async function forgetGuesses(tx: Tx, secret: string): Promise<void> {
  await tx.deleteFrom('wrongGuesses').where('secret', '=', secret).execute();
}

/**
 * Wrong guesses are counted in the database, so every process sees them and a restart forgets none. A whole village can
 * share one address, so nothing is counted against an address alone.
 */
export function createThrottle(database: Database, now: () => Instant, overrides?: Partial<ThrottleLimits>): Throttle {
  const { perAddress, overall, windowMs } = { ...USUAL_LIMITS, ...overrides };
  const lastInLine = new Map<string, Promise<unknown>>();

  async function refuseIfSpent(secret: string, addresses: string[]): Promise<void> {
    const counts = await database.peek
      .selectFrom('wrongGuesses')
      .selectAll()
      .where('secret', '=', secret)
      .where('address', 'in', addresses)
      .where('until', '>', now())
      .orderBy('until', 'desc')
      .execute();
    const spent = counts.find(({ address, count }) => count >= (address === EVERYWHERE ? overall : perAddress));
    if (spent) throw new Throttled(Math.ceil((spent.until - now()) / 1000));
  }

  async function countWrong(secret: string, addresses: string[]): Promise<void> {
    // Apart from the count, or two processes could each hold a row that the other wants.
    await database.write((tx) => tx.deleteFrom('wrongGuesses').where('until', '<=', now()).execute());
    await database.write((tx) =>
      tx
        .insertInto('wrongGuesses')
        .values(addresses.map((address) => ({ secret, address, count: 1, until: now() + windowMs })))
        .onConflict((clash) =>
          clash.columns(['secret', 'address']).doUpdateSet((row) => ({ count: row('wrongGuesses.count', '+', 1) })),
        )
        .execute(),
    );
  }

  const attempt: Throttle = async (secret, address, guess) => {
    const addresses = [EVERYWHERE, digestOf(address)];
    await refuseIfSpent(secret, addresses);
    const found = await guess();
    if (found === undefined) await countWrong(secret, addresses);
    return found;
  };

  // Guesses at one secret take turns, or a burst of them would all pass before the first was counted.
  return (secret, address, guess) => {
    const turn = (lastInLine.get(secret) ?? Promise.resolve()).then(() => attempt(secret, address, guess));
    const done: Promise<unknown> = Promise.allSettled([turn]).then(
      () => lastInLine.get(secret) === done && lastInLine.delete(secret),
    );
    lastInLine.set(secret, done);
    return turn;
  };
}
