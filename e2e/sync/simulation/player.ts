import { fromApi } from '@dairy/domain';
import { shiftSlotAt } from '@/src/counter/typed';
import type { PendingWrite } from '@/src/offline/store/queue';
import type { Phone } from '../support/phone';
import type { User } from '../support/server';
import { editEntry, nextDeed, type Deed, type Scene } from './deeds';
import type { Events } from './events';
import type { Oracle, Seat } from './oracle';

type Props = Omit<Scene, 'records' | 'today' | 'role'>;

/** Whoever is holding one phone. They do one thing at a time, while its syncing goes on beside them. */
export class Player {
  readonly seats = new Map<string, Seat>();
  /** The run of the app that the player is waiting on. */
  private waitingOn: object | undefined;

  constructor(
    readonly phone: Phone,
    private readonly name: string,
    private readonly users: User[],
    private readonly props: Props,
    private readonly oracle: Oracle,
    private readonly events: Events,
  ) {}

  get seat(): Seat {
    const { login } = this.phone.session.state.getState().me!.user;
    const user = this.users.find((it) => it.login === login)!;
    if (!this.seats.has(login)) this.seats.set(login, { name: `${login} on ${this.name}`, user, seen: new Map() });
    return this.seats.get(login)!;
  }

  get isReady() {
    const { phase, work } = this.phone.session.state.getState();
    return this.phone.run.alive && phase === 'ready' && work !== null;
  }

  restart() {
    for (const seat of this.seats.values()) this.oracle.noteKill(seat);
    return this.phone.start();
  }

  async switchTo(user: User) {
    await this.phone.session.signOut();
    await this.phone.signIn(user);
  }

  /** Starts the next thing, unless the last is still going on. */
  act() {
    const { phone } = this;
    if (phone.run.alive && this.waitingOn === phone.run) return;
    const job = this.choose();
    const { run } = phone;
    this.waitingOn = run;
    void job.finally(() => this.waitingOn === run && (this.waitingOn = undefined));
  }

  private async choose() {
    const { phone, users, events } = this;
    const { dice } = this.props;
    // The app shows these failures, and the user tries again later.
    const shrug = () => undefined;
    if (!phone.run.alive) return this.restart();
    if (phone.session.state.getState().phase !== 'ready') return phone.session.start();
    if (!phone.work) return phone.signIn(dice.pick(users)!).catch(shrug);
    if (dice.chance(0.025)) {
      events.count('userSwitch');
      if (phone.state.writes.length > 0) events.count('userSwitchWithQueue');
      return this.switchTo(dice.pick(users)!).catch(shrug);
    }
    const { clock } = phone.session;
    // The user takes the phone's word for the date, so that wrong dates still reach the server.
    if (clock.hasJumped && dice.chance(0.5)) return clock.setByUser(shiftSlotAt(clock.reading()));
    const refused = dice.pick(phone.needingAttention);
    if (refused && dice.chance(0.25)) return this.attendTo(refused).catch(shrug);
    const deed = nextDeed(this.scene);
    if (deed) await this.save(deed);
  }

  private get scene(): Scene {
    const { state, local } = this.phone;
    return { ...this.props, records: state.records, today: local.today, role: local.actor.role };
  }

  private async save(deed: Deed, options = {}) {
    const { mutation, payload, targetId, effect } = deed;
    const ended = this.oracle.begin(this.seat, deed, effect);
    const saved = await this.phone.local.save(mutation, payload as never, { targetId, ...options });
    const result: any = saved.ok ? saved.result : {};
    const isPriced = /^(add|edit)Collection$|^add(Order|Income)$/.test(mutation);
    ended(saved.ok, isPriced ? (result.amount ?? result.total) : undefined);
    this.events.count(saved.ok ? mutation : saved.status === 507 ? 'saveNotStored' : 'saveRefused');
    return saved.ok;
  }

  private async attendTo(write: PendingWrite) {
    const { local } = this.phone;
    const { current } = write.refusal!;
    const isEntryConflict = current && !current.deleted && 'litres' in current;
    const choice = this.props.dice.weighted({ useMine: isEntryConflict ? 3 : 0, sendAgain: 1, discard: 1 });
    this.events.count(choice);
    if (choice === 'sendAgain') return local.sendAgain([write.id]);
    const ended = this.oracle.dismiss(write);
    if (choice === 'useMine') {
      const deed = editEntry(this.scene, fromApi('collections', current))!;
      return ended(await this.save(deed, { replaces: write.id, basis: current }));
    }
    await local.discard(write.id).then(
      () => ended(true),
      () => ended(false),
    );
  }
}
