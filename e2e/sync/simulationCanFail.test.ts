import { afterEach, expect, test, vi } from 'vitest';
import { Cache } from '@/src/offline/store/cache';
import { ApplyRemote } from '@/src/offline/sync/applyRemote';
import * as idempotency from '../../server/src/writes/idempotency';
import { simulate } from './simulation/simulate';
import { openDairy } from './support/scene';

afterEach(() => void vi.restoreAllMocks());

async function runSeeds() {
  const dairy = await openDairy();
  for (let seed = 1; seed <= 200; seed++) await simulate(dairy, seed);
}

test('the simulation fails when the server does not look up idempotency keys', async () => {
  vi.spyOn(idempotency, 'findAnswer').mockResolvedValue(undefined);
  await expect(runSeeds()).rejects.toThrow(/^Seed \d+ failed .* A save was doubled/);
});

test('it fails when the cache forgets which writes it includes', async () => {
  const { commit } = Cache.prototype;
  vi.spyOn(Cache.prototype, 'commit').mockImplementation(function (this: Cache, next, _, today) {
    return commit.call(this, next, [], today);
  });
  await expect(runSeeds()).rejects.toThrow('A total dipped or doubled');
});

test('it fails when a write leaves the queue before the cache includes it', async () => {
  const { takeAnswers } = ApplyRemote.prototype;
  vi.spyOn(ApplyRemote.prototype, 'takeAnswers').mockImplementation(async function (this: any, answers) {
    await takeAnswers.call(this, { ...answers, accepted: [] });
    for (const { id } of answers.accepted) await this.held.exclusively(() => this.held.remove(id));
  });
  await expect(runSeeds()).rejects.toThrow('A total dipped or doubled');
});
