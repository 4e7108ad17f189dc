import { writeRoutes, type Mutation, type Rule } from '@dairy/domain';
import assert from 'node:assert/strict';
import { z } from 'zod';
import { shiftSlotAt } from '@/src/counter/typed';
import { judge, maySendAgain, resolveRefusals, settle } from '@/src/offline/conflicts';
import type { LocalStore, SaveOptions } from '@/src/offline/localStore';
import type { PendingWrite } from '@/src/offline/store/queue';
import type { Phone } from '../support/phone';
import type { User } from '../support/server';
import { nextDeed } from './deeds';
import { NothingToDo, type Scene } from './deeds/scene';
import { claimOf, type Asked } from './oracle/claims';
import type { Seat } from './oracle/promise';
import type { World } from './world';

/** The app shows these failures, and the user tries again later. */
const shrug = () => undefined;

/** Whoever is holding one phone. They do one thing at a time, while its syncing goes on beside them. */
export class Player {
  readonly seats = new Map<string, Seat>();
  /** Somebody who is waiting for their turn on this phone. */
  nextUser?: User;
  /** The run of the app that the player is waiting on. */
  private waitingOn: object | undefined;

  constructor(
    private readonly world: World,
    readonly phone: Phone,
    private readonly name: string,
    private readonly products: Scene['products'],
  ) {}

  get seat(): Seat {
    const { login } = this.phone.session.state.getState().me!.user;
    const user = this.world.team.find(login);
    if (!this.seats.has(login)) this.seats.set(login, { name: `${login} on ${this.name}`, user });
    return this.seats.get(login)!;
  }

  get isReady() {
    const { phase, work } = this.phone.session.state.getState();
    return this.phone.run.alive && phase === 'ready' && work !== null;
  }

  async switchTo(user: User) {
    await this.phone.session.signOut();
    await this.phone.signIn(user);
  }

  /** As the app does it: refusals that need no choice are settled after each sync. */
  async sync() {
    const store = this.watched(true);
    const wentThrough = await this.phone.sync();
    if (wentThrough) await resolveRefusals(store);
    return wentThrough;
  }

  /** Starts the next thing, unless the last is still going on. */
  act() {
    const { phone } = this;
    if (phone.run.alive && this.waitingOn === phone.run) return;
    const job = this.choose();
    const { run } = phone;
    this.waitingOn = run;
    void job
      .catch((error) => this.world.oracle.guard(() => assert.ifError(error)))
      .finally(() => this.waitingOn === run && (this.waitingOn = undefined));
  }

  private async choose(): Promise<unknown> {
    const { phone } = this;
    const { dice, team, events, leaning } = this.world;
    if (!phone.run.alive) return phone.start();
    if (phone.session.state.getState().phase !== 'ready') return phone.session.start();
    if (!phone.work) return phone.signIn(team.anybody()).catch(shrug);
    if (this.nextUser ?? dice.chance(0.015)) {
      const user = this.nextUser ?? team.anybody();
      this.nextUser = undefined;
      events.count(phone.state.writes.length > 0 ? 'userSwitchWithQueue' : 'userSwitch');
      return this.switchTo(user).catch(shrug);
    }
    const { clock } = phone.session;
    // The user takes the phone's word for the date, so that wrong dates still reach the server.
    if (clock.hasJumped && dice.chance(0.5)) return clock.setByUser(shiftSlotAt(clock.reading()));
    const store = this.watched();
    const { writes, putOff } = phone.state;
    const stuck = dice.pick(writes.filter(({ id, refusal }) => refusal ?? putOff.has(id)));
    if (stuck && dice.chance(0.25)) return this.attendTo(store, stuck).catch(shrug);
    const deed = await nextDeed(this.scene, leaning);
    if (!deed) return;
    const { mutation, payload, targetId } = deed;
    // The app has said that there is no need to do it again.
    if (needsNetwork(deed) && writes.some((write) => write.mutation === mutation && write.targetId === targetId))
      return;
    return store.save(mutation, payload as never, { targetId });
  }

  private get scene(): Scene {
    const { state, local, session } = this.phone;
    const { dice, fresh, dairy } = this.world;
    const ask: Scene['ask'] = (path, query) =>
      session.state
        .getState()
        .client.call('GET', path, z.looseObject({}), { query })
        .catch(() => Promise.reject(new NothingToDo()));
    const seen = { records: state.records, today: local.today, role: local.actor.role };
    return { dice, fresh, ask, products: this.products, founderId: dairy.owner.memberId, ...seen };
  }

  private async attendTo(store: LocalStore, write: PendingWrite) {
    const { dice, events } = this.world;
    if (!write.refusal) return dice.chance(0.3) && store.discard(write.id);
    const { chain, ...ways } = judge(store, write);
    const choice = dice.weighted({
      useMine: ways.useMine ? 3 : 0,
      secondCan: ways.secondCan ? 2 : 0,
      sendAgain: maySendAgain(write) ? 2 : 0,
      discard: 1,
    });
    events.count(choice);
    if (choice === 'sendAgain') return store.sendAgain([write.id]);
    return choice === 'discard' ? store.discard(write.id) : settle(store, chain, ways[choice]!);
  }

  /** The phone's store, with the oracle looking over the shoulder of the user, or of the app where it acts `byItself`. */
  private watched(byItself = false): LocalStore {
    const { oracle, events } = this.world;
    const { seat } = this;
    const { local } = this.phone;
    const claimFor = (write: Asked) => claimOf(seat.user.memberId, write);

    const dismissing = (id?: string) => {
      const { writes } = local.state.getState();
      const write = writes.find((queued) => queued.id === id);
      if (!write) return () => {};
      const step = oracle.promise.dismissing(claimFor(write), write.key);
      return (isGone: boolean) => {
        // A write that has had no answer may yet turn out to be on the server.
        if (write.refusal) step.outcome = isGone ? 'yes' : 'no';
        if (!byItself || !isGone) return;
        events.count('settledByItself');
        const isLater = (other: PendingWrite) =>
          other.id !== id && (other.order > write.order || other.after.includes(write.id));
        oracle.lastWords.drop(write, [...writes, ...local.state.getState().writes].filter(isLater));
      };
    };

    const save = async (mutation: Mutation, payload: Asked['payload'], options: SaveOptions) => {
      const asked = { mutation, payload, targetId: options.targetId };
      const step = oracle.promise.saving(seat, claimFor(asked));
      const returned = oracle.figures.saving(seat, claimFor(asked));
      const dismissed = dismissing(options.replaces);
      if (byItself) oracle.lastWords.restate(asked);
      const saved = await local.save(mutation, payload as never, options);
      const code = saved.ok ? undefined : saved.error.code;
      const isSaved = !code || code === 'unanswered';
      if (code !== 'not_stored' || !needsNetwork(asked)) step.outcome = isSaved ? 'yes' : 'no';
      returned(step.outcome !== 'no');
      dismissed(isSaved);
      events.count(isSaved ? 'saved' : code === 'not_stored' ? 'saveNotStored' : 'saveRefused');
      return saved;
    };

    const discard = async (id: string, handOn?: boolean) => {
      const dismissed = dismissing(id);
      const [result] = await Promise.allSettled([local.discard(id, handOn)]);
      const left = local.state.getState().writes.find((write) => write.id === id);
      // One that was sent again or restated meanwhile is withdrawn instead, and leaves later.
      if (left?.withdrawn) dismissing(id);
      else dismissed(!left);
      if (result.status === 'rejected') throw result.reason;
    };
    return Object.assign(Object.create(local), { save, discard });
  }
}

const needsNetwork = ({ mutation }: Asked) => (writeRoutes[mutation].rule as Rule).needsNetwork;
