import './simulation/seededCrypto';
import { writeRoutes } from '@dairy/domain';
import { expect, test } from 'vitest';
import type { Counts } from './simulation/events';
import { addCounts, simulate } from './simulation/simulate';
import { openDairy } from './support/scene';

const SEEDS = 70;

const FAULTS = [
  ...['droppedRequest', 'droppedReply', 'duplicate', 'delayedRequest', 'landedLate', 'loginPage', 'serverBusy'],
  ...['killBefore', 'killMidway', 'killAfter', 'failed read', 'failed write', 'diskFull', 'saveNotStored'],
  ...['serverRestart', 'clockJump', 'tokenRefresh', 'userSwitchWithQueue', 'figuresChecked'],
];
const CONFLICTS = [
  ...['slot_taken', 'changed', 'order_changed', 'waiting', 'future_date', 'not_enough_stock'],
  ...['useMine', 'secondCan', 'sendAgain', 'discard', 'settledByItself'],
];
const RESTORES = ['restoreAmidWork', 'restoredAsItWas', 'putBack', 'not_back_yet', 'listedForTheOwner', 'lostMember'];
const VERSIONS = ['update_app', 'update_server', 'appUpdate', 'serverUpdate'];

test(`the promise holds through ${SEEDS} seeds, in which the server takes every write and every fault fires`, async () => {
  const dairy = await openDairy();
  const counts: Counts = {};
  for (let seed = 1; seed <= SEEDS; seed++) addCounts(counts, await simulate(dairy, seed));
  const expected = [...Object.keys(writeRoutes), ...FAULTS, ...CONFLICTS, ...RESTORES, ...VERSIONS];
  expect(expected.filter((name) => !counts[name])).toEqual([]);
}, 600_000);

test('a seed always gives the same run', async () => {
  const [used, fresh] = [await openDairy(), await openDairy()];
  const runs = [await simulate(used, 7), await simulate(used, 8), await simulate(used, 7), await simulate(fresh, 8)];
  expect(runs.slice(2)).toEqual(runs.slice(0, 2));
  expect(runs[0]).not.toEqual(runs[1]);
});
