import './simulation/seededCrypto';
import { afterEach, expect, test, vi } from 'vitest';
import { Cache } from '@/src/offline/store/cache';
import * as queue from '@/src/offline/store/queue';
import { SentLog } from '@/src/offline/store/sentLog';
import { SCHEMA } from '@/src/offline/store/snapshot';
import { ApplyRemote } from '@/src/offline/sync/applyRemote';
import * as protocol from '../../server/src/http/protocol';
import { LastWrites } from '../../server/src/restore/lastWrites';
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
  const removal = vi.spyOn(queue, 'removeWrites');
  vi.spyOn(Cache.prototype, 'commit').mockImplementation(async function (this: Cache, next, included, today) {
    await commit.call(this, next, [], today);
    // That matters only if they then fail to leave the queue's storage, which by chance takes a hundred seeds.
    if (included.length > 0) removal.mockRejectedValueOnce(new Error('disk I/O error'));
  });
  await expect(runSeeds()).rejects.toThrow('A total dipped or doubled');
});

test('it fails when a write leaves the queue before the cache includes it', async () => {
  const { takeAnswers } = ApplyRemote.prototype;
  vi.spyOn(ApplyRemote.prototype, 'takeAnswers').mockImplementation(async function (this: any, answers) {
    await takeAnswers.call(this, answers);
    for (const { id } of answers.accepted) await this.held.exclusively(() => this.held.remove(id));
  });
  await expect(runSeeds()).rejects.toThrow(/A total dipped or doubled|The amount changed/);
});

test('it fails when a phone leaves a write out of its sent log', async () => {
  const { add } = SentLog.prototype;
  vi.spyOn(SentLog.prototype, 'add').mockImplementation(function (this: SentLog, writes, mark) {
    return add.call(this, writes.slice(1), mark);
  });
  await expect(runSeeds()).rejects.toThrow(/A save was lost|Not back after a restore|A restore changed the business/);
});

test('it fails when lost writes are put back without waiting for those that they built on', async () => {
  vi.spyOn(LastWrites.prototype, 'before').mockResolvedValue([]);
  await expect(runSeeds()).rejects.toThrow(/came back changed|Not back after a restore|A restore changed the business/);
});

test('it fails when the server serves an app of another version', async () => {
  vi.spyOn(protocol, 'refuseOtherProtocol').mockImplementation(async () => {});
  await expect(runSeeds()).rejects.toThrow('Another version was served');
});

test('it fails when an updated app goes on from the cache of the one before', async () => {
  const { load } = Cache.prototype;
  vi.spyOn(Cache.prototype, 'load').mockImplementation(async function (this: Cache) {
    await load.call(this);
    this.snapshot = { ...this.snapshot, schema: SCHEMA };
  });
  await expect(runSeeds()).rejects.toThrow(/differs from the server|A total dipped or doubled/);
});
