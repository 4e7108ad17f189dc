import { ROLES } from '@dairy/domain';
import mapValues from 'lodash/mapValues';
import { setImmediate as quiet } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '../support/server';
import { ANDROID_TOTAL } from '../support/store';
import { backUp, restore } from './backup';
import type { Player } from './player';
import type { World } from './world';

type Happening = [weight: number, happen: (world: World, player: Player) => unknown];

const HAPPENINGS = {
  act: [100, (_, player) => player.act()],
  sync: [36, (_, player) => void (player.isReady && player.sync())],
  stray: [5, ({ events }) => events.landStray()],
  signalChange: [
    4,
    ({ dice, events: { outOfRange } }, { phone }) =>
      !outOfRange.delete(phone) && dice.chance(0.6) && outOfRange.add(phone),
  ],
  diskChange: [
    3,
    ({ dice }, { phone: { store } }) => {
      const fills = store.capacity === ANDROID_TOTAL && dice.chance(0.4);
      store.capacity = fills ? store.used + dice.between(-500, 3000) : ANDROID_TOTAL;
    },
  ],
  clockJump: [
    1.5,
    ({ dice }, { phone }) => (phone.skew = dice.pick([-400 * DAY, -DAY, -7 * HOUR, 0, 10 * MINUTE, DAY, 400 * DAY])!),
  ],
  timePasses: [2, ({ dice, dairy }) => (dairy.time += dice.pick([2 * HOUR, 11 * HOUR, DAY, 2 * DAY])!)],
  kill: [1.5, (_, { phone }) => (phone.run.alive = false)],
  serverRestart: [0.15, ({ events }) => events.restartServer()],
  serverUpdate: [0.25, ({ versions }, { phone }) => versions.leadOf(phone) === 0 && versions.updateServer()],
  appUpdate: [0.35, ({ versions }, { phone }) => versions.leadOf(phone) === 0 && versions.updateApp(phone)],
  invite: [1.5, invite],
  stopWaiting: [0.3, ({ dairy }) => dairy.ask('POST', '/sync/restore', { stopWaiting: true })],
} satisfies Record<string, Happening>;

const WEIGHTS = mapValues(HAPPENINGS, ([weight]) => weight);

/** The owner takes somebody on, and they sign in on a phone. */
async function invite({ dice, team, backup }: World, player: Player) {
  const { lost, removed } = await team.absent();
  const former = dice.pick([...lost, ...removed]);
  if (former) await team.inviteAgain(former);
  if (removed.includes(former!)) backup?.rejoined.push(former!);
  if (!former && team.users.length < 5) player.nextUser = await team.hire('esha', dice.pick(ROLES)!);
}

/** Everything goes wrong. The server is backed up early on, and restored at each of `restoresAt`. */
export async function storm(world: World, turns: number, restoresAt: number[]) {
  const { dice, dairy, events, versions, oracle } = world;
  const backupAt = dice.between(0, turns / 3);
  events.stormy = true;
  for (let turn = 0; turn < turns; turn++) {
    if (turn === backupAt) world.backup = await backUp(world);
    if (restoresAt.includes(turn)) await restore(world, world.backup!);
    const player = dice.pick(world.players)!;
    if (dice.chance(0.25)) versions.catchUp(player.phone);
    const happening = dice.weighted(WEIGHTS);
    events.count(happening);
    await HAPPENINGS[happening][1](world, player);
    await oracle.checkPutBack(dairy);
    await quiet();
    for (let steps = dice.between(0, 16); steps > 0 && events.busy; steps--) await events.next();
    dairy.time += dice.between(1, 4000);
    oracle.throwIfBroken();
  }
}
