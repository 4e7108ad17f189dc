import sortBy from 'lodash/sortBy';
import assert from 'node:assert/strict';
import { setImmediate as quiet } from 'node:timers/promises';
import { readLeftBehind, type StoredQueue } from '@/src/offline/store/queue';
import type { User } from '../support/server';
import { ANDROID_TOTAL } from '../support/store';
import { checkAgreement } from './agreement';
import { restore } from './backup';
import { everyRowOf, notBackOn } from './oracle';
import { claimOf } from './oracle/claims';
import type { Player } from './player';
import type { World } from './world';

type Visit = [player: Player, user: User];

/** With nothing going wrong any more, every user opens the app on every phone that they have used. */
export class Calm {
  constructor(private readonly world: World) {}

  async begin() {
    const { events, players, versions } = this.world;
    events.stormy = false;
    for (const { phone } of players) phone.store.capacity = ANDROID_TOTAL;
    await events.finish(quiet());
    while (await events.landStray());
    while (players.some(({ phone }) => versions.catchUp(phone)));
    // What a phone stored must be as good as what it showed.
    for (const { phone } of players) await events.finish(phone.start());
  }

  /** Those who are signed in come first, so that the caches which went through the storm are the ones compared. */
  private get visits(): Visit[] {
    const all = this.world.players.flatMap((player) =>
      [...player.seats.values()].map(({ user }): Visit => [player, user]),
    );
    return sortBy(all, (visit) => !isSignedIn(visit));
  }

  /** False for somebody who has been removed. */
  private async open([player, user]: Visit) {
    const { events } = this.world;
    const { phone } = player;
    if (isSignedIn([player, user])) await events.finish(phone.session.refresh());
    // A sync can end in a sign-out or a change of role, or leave writes that it has settled to be sent.
    for (let tries = 0; tries < 20; tries++) {
      if (!isSignedIn([player, user])) await events.finish(player.switchTo(user));
      if (!phone.work) return false;
      const { local } = phone;
      const queued = () => phone.state.writes.map(({ key, refusal }) => key + (refusal?.error.code ?? ''));
      const before = queued();
      const wentThrough = await events.finish(player.sync());
      if (wentThrough && phone.work?.local === local && queued().every((write) => before.includes(write))) return true;
    }
    assert.fail(`${player.seat.name} cannot sync: ${phone.status.problem}`);
  }

  /** The phones come back in any order, and whoever the server has lost is invited again when their turn comes. */
  async bringBack() {
    const { dice, team, players, backup } = this.world;
    const newcomers = (await team.absent()).lost.map((user): Visit => [players[2]!, user]);
    for (const [player, user] of dice.shuffled([...this.visits, ...newcomers])) {
      const { lost, removed } = await team.absent();
      const hadRejoined = backup!.rejoined.includes(user) && removed.includes(user);
      if (lost.includes(user) || hadRejoined) await team.inviteAgain(user);
      await this.open([player, user]);
    }
    // A removed member sends their log at the next start.
    const { removed } = await team.absent();
    for (const visit of this.visits) if (removed.includes(visit[1])) await this.open(visit);
  }

  /** Every queue drains, every phone equals the server, and the promise holds. */
  async check() {
    const { dairy, events } = this.world;
    const [shown, leftBehind]: [string[], string[]] = [[], []];
    const { visits } = this;
    for (const visit of visits) {
      const [player, user] = visit;
      const { phone } = player;
      const claimsIn = ({ writes }: StoredQueue) => writes.map((write) => claimOf(user.memberId, write));
      if (await this.open(visit)) {
        await checkAgreement(dairy, phone, player.seat.name);
        shown.push(...claimsIn(phone.state));
      } else {
        const { session } = phone;
        leftBehind.push(...claimsIn(await readLeftBehind(session.device.store, session.state.getState().me!.user.id)));
      }
    }
    events.count('leftForTheUser', shown.length);
    events.count('leftByFormerMembers', leftBehind.length);
    return { shown, leftBehind };
  }

  /** With no new work in between, a restore must end in the very same business. */
  async restoreAtRest() {
    const { world } = this;
    const business = async () => {
      const rows = Object.entries(await everyRowOf(world.dairy)).flatMap(([table, stored]) =>
        // Somebody whose account was lost has signed up again.
        stored.map((row) => [`${table} ${row.id}`, { ...row, userId: undefined }]),
      );
      return Object.fromEntries(rows);
    };
    const before = await business();
    await restore(world, world.backup!);
    await this.bringBack();
    const writes = await notBackOn(world.dairy);
    assert(writes.length === 0, `Not back after a restore: ${JSON.stringify(writes)}`);
    const after = await business();
    for (const name of Object.keys({ ...before, ...after })) {
      const [was, is] = [before[name], after[name]].map((row) => JSON.stringify(row));
      assert(was === is, `A restore changed the business: ${name} was ${was} and is ${is}`);
    }
    world.events.count('restoredAsItWas');
  }
}

function isSignedIn([{ phone }, user]: Visit) {
  return phone.session.state.getState().me?.user.login === user.login;
}
