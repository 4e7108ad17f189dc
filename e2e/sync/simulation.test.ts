import { expect, test } from 'vitest';
import { SIMULATED_WRITES } from './simulation/deeds';
import type { Counts } from './simulation/events';
import { addCounts, simulate } from './simulation/simulate';
import { openDairy } from './support/scene';

const FAULTS = [
  ...['droppedRequest', 'droppedReply', 'duplicate', 'delayedRequest', 'landedLate', 'loginPage', 'serverBusy'],
  ...['killBefore', 'killMidway', 'killAfter', 'failed read', 'failed write', 'diskFull', 'saveNotStored'],
  ...['serverRestart', 'clockJump', 'tokenRefresh', 'userSwitchWithQueue'],
];
const CONFLICTS = [
  'slot_taken',
  'changed',
  'waiting',
  'future_date',
  'not_enough_stock',
  'useMine',
  'sendAgain',
  'discard',
];

test('the promise holds through 200 seeds, in which every fault fires', { timeout: 600_000 }, async () => {
  const dairy = await openDairy();
  const counts: Counts = {};
  for (let seed = 1; seed <= 200; seed++) addCounts(counts, await simulate(dairy, seed));
  const rare = [...FAULTS, ...CONFLICTS, ...SIMULATED_WRITES, 'figuresChecked'].filter((name) => !(counts[name]! >= 5));
  expect(rare).toEqual([]);
});

test('a seed always gives the same run', async () => {
  const [used, fresh] = [await openDairy(), await openDairy()];
  const runs = [await simulate(used, 7), await simulate(used, 8), await simulate(used, 7), await simulate(fresh, 8)];
  expect(runs.slice(2)).toEqual(runs.slice(0, 2));
  expect(runs[0]).not.toEqual(runs[1]);
});
