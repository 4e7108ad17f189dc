import type { Table } from '@dairy/domain';
import { Session } from '@/src/auth/session';
import type { LocalState } from '@/src/offline/localStore';
import type { HttpRequest, Transport } from '@/src/services/transport';
import { PASSWORD } from '../../support/api';
import { Network } from './network';
import { ADDRESS, type Dairy, type User } from './server';
import { FakeStore } from './store';

/** The app's real session, queue, cache and syncer, on a fake device. It syncs only when told to. */
export class Phone {
  readonly store = new FakeStore();
  readonly secrets = new Map<string, string>();
  readonly network: Network;
  transport: Transport;
  address = ADDRESS;
  /** How far the phone's clock is ahead. */
  skew = 0;
  session!: Session;
  run = { alive: false };
  /** Hears every state that a screen could see, across restarts and changes of user. */
  onState: (state: LocalState) => void = () => {};

  constructor(private readonly dairy: Pick<Dairy, 'answer' | 'time'>) {
    this.network = new Network(dairy);
    this.transport = this.network.transport;
  }

  /** A phone that is signed in and has synced. */
  static async of(dairy: Dairy, user: User) {
    const phone = new Phone(dairy);
    await phone.start();
    await phone.signIn(user);
    await phone.sync();
    return phone;
  }

  /** Kills the app if it is running, and starts it from storage. */
  start() {
    this.run.alive = false;
    const run = (this.run = { alive: true });
    const whileAlive =
      <Input extends unknown[], Result>(act: (...input: Input) => Result | Promise<Result>) =>
      async (...input: Input): Promise<Result> =>
        run.alive ? act(...input) : new Promise<never>(() => {});
    this.session = new Session({
      store: this.store.connect(run),
      secrets: {
        get: whileAlive((key) => this.secrets.get(key) ?? null),
        set: whileAlive((key, value) => void this.secrets.set(key, value)),
        remove: whileAlive((key) => void this.secrets.delete(key)),
      },
      transport: whileAlive((request: HttpRequest) => this.transport(request)),
      phoneTime: () => this.dairy.time + this.skew,
      defaultAddress: this.address,
    });
    this.session.state.subscribe(({ work }, before) => {
      if (!work || work === before.work) return;
      const tell = () => run.alive && this.work === work && this.onState(work.local.state.getState());
      work.local.state.subscribe(tell);
      tell();
    });
    return this.session.start();
  }

  signIn({ login }: User) {
    return this.session.enter('/auth/signin', { login, password: PASSWORD });
  }

  sync() {
    return this.work!.syncer.sync();
  }

  get work() {
    return this.session.state.getState().work;
  }

  get local() {
    return this.work!.local;
  }

  get state() {
    return this.local.state.getState();
  }

  get status() {
    return this.local.status.state.getState();
  }

  get needingAttention() {
    return this.state.writes.filter(({ refusal }) => refusal);
  }

  rows<T extends Table>(table: T) {
    return this.state.records.all(table);
  }
}
