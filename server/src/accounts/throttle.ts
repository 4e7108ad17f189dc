import { Refusal, showCount, type Instant } from '@dairy/domain';

export interface ThrottleLimits {
  /** Wrong guesses at one secret from one address. */
  perAddress: number;
  /** Wrong guesses at one secret from everywhere. Higher, so that one stranger cannot lock its owner out. */
  overall: number;
  windowMs: number;
}

export class Throttled extends Refusal {
  constructor(readonly seconds: number) {
    super(429, 'too_many_tries', `Too many wrong tries. Try again in ${showCount(Math.ceil(seconds / 60), 'minute')}.`);
  }
}

/** Runs `guess`, which gives undefined when it is wrong, unless `secret` has been guessed wrongly too often. */
export type Throttle = <Found>(
  secret: string,
  address: string,
  guess: () => Promise<Found | undefined>,
) => Promise<Found | undefined>;

const USUAL_LIMITS: ThrottleLimits = { perAddress: 10, overall: 100, windowMs: 15 * 60_000 };
const MOST_COUNTS = 100_000;

/** A whole village can share one address, so nothing is counted against an address alone. */
export function createThrottle(now: () => Instant, overrides?: Partial<ThrottleLimits>): Throttle {
  const { perAddress, overall, windowMs } = { ...USUAL_LIMITS, ...overrides };
  /** Oldest first. */
  const failures = new Map<string, { count: number; until: Instant }>();
  const lastInLine = new Map<string, Promise<unknown>>();

  const attempt: Throttle = async (secret, address, guess) => {
    for (const [key, { until }] of failures) {
      if (until > now() && failures.size < MOST_COUNTS) break;
      failures.delete(key);
    }
    const limits = { [secret]: overall, [`${secret} from ${address}`]: perAddress };
    for (const [key, limit] of Object.entries(limits)) {
      const failed = failures.get(key);
      if (failed && failed.count >= limit) throw new Throttled(Math.ceil((failed.until - now()) / 1000));
    }
    const found = await guess();
    if (found !== undefined) return found;
    for (const key of Object.keys(limits)) {
      const { count, until } = failures.get(key) ?? { count: 0, until: now() + windowMs };
      failures.set(key, { count: count + 1, until });
    }
    return undefined;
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
