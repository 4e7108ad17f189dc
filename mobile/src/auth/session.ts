import { meReply, signedInReply, createMutex, type Instant, type Me, type Tokens } from '@dairy/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { claimScope, resendFormerLogs } from '@/src/offline/formerWork';
import { LocalStore } from '@/src/offline/localStore';
import { clearCaches, scopeOf } from '@/src/offline/store/keys';
import { Syncer } from '@/src/offline/sync/syncer';
import { ServerClient } from '@/src/services/client';
import { Clock } from '@/src/services/clock';
import type { KeyValueStore } from '@/src/services/storage';
import { CallFailure, type Transport } from '@/src/services/transport';
import { readIdentity, tokenSlot, writeIdentity, type Identity, type SecretStore } from './identity';
import { keepSignOut, sendSignOuts } from './signOuts';

/** What a sign-up or a reset answers when it has been done already. Its password may then sign in. */
const ALREADY_DONE: unknown[] = ['login_taken', 'wrong_code'];

/** All that the app's logic needs of a phone. */
export interface Device {
  store: KeyValueStore;
  secrets: SecretStore;
  transport: Transport;
  phoneTime(): Instant;
  defaultAddress: string;
}

export interface SessionState extends Identity {
  /** `unreadable`: storage failed, so it is not known what is waiting. `start` tries again. */
  phase: 'starting' | 'unreadable' | 'ready';
  /** The last user was signed out by the server. */
  expired: boolean;
  /** Signed in as `me`, or as nobody. */
  client: ServerClient;
  /** Present for a member of a business. */
  work: { local: LocalStore; syncer: Syncer } | null;
}

/** Who is using the phone. It opens their store, and closes it before anybody else's. */
export class Session {
  readonly state: StoreApi<SessionState>;
  readonly clock: Clock;
  private readonly exclusively = createMutex();
  /** A try at `enter` got no answer, so it may have gone through. */
  private wasUnanswered = false;

  constructor(readonly device: Device) {
    const address = device.defaultAddress;
    const client = new ServerClient(device.transport, address);
    this.clock = new Clock(device.store, device.phoneTime);
    this.state = createStore<SessionState>(() => ({
      phase: 'starting',
      address,
      me: null,
      expired: false,
      client,
      work: null,
    }));
  }

  /** Starts from the stored identity, with no call to the server. */
  start(): Promise<void> {
    return this.exclusively(async () => {
      try {
        const [identity] = await Promise.all([readIdentity(this.device.store), this.clock.load()]);
        await this.open(identity ?? { address: this.device.defaultAddress, me: null });
      } catch {
        this.state.setState({ phase: 'unreadable' });
      }
    });
  }

  /** Signs in by any call that answers with tokens. Like all account calls, it throws a `CallFailure`. */
  async enter(path: '/auth/signin' | '/auth/signup' | '/auth/reset', body: object): Promise<void> {
    const mayBeDone = this.wasUnanswered;
    const { transport, secrets } = this.device;
    const { address } = this.state.getState();
    const guest = new ServerClient(transport, address);
    const { me, ...tokens } = await guest.call('POST', path, signedInReply, { body }).catch((error: CallFailure) => {
      this.wasUnanswered ||= !error.refused;
      if (!mayBeDone || !ALREADY_DONE.includes(error.refused?.error.code)) throw error;
      return guest.call('POST', '/auth/signin', signedInReply, { body }).catch(() => Promise.reject(error));
    });
    this.wasUnanswered = false;
    await this.exclusively(async () => {
      await tokenSlot(secrets, me.user.id).write(tokens);
      await this.become({ address, me });
    });
    void this.finishSignOuts();
    void this.resendFormerLogs();
  }

  /** Creates a business, or joins one with a code. */
  join(path: '/business' | '/invites/accept', body: object): Promise<void> {
    return this.changeBusiness('POST', path, body);
  }

  /** Leaves a business that has no records. What waits on this phone goes first, since it would be a record. */
  async giveUp(): Promise<void> {
    const { work } = this.state.getState();
    if (work?.local.state.getState().writes.length && !(await work.syncer.sync())) throw new CallFailure('offline');
    await this.changeBusiness('DELETE', '/business');
  }

  /** Changes the user's name, or the business's name and city. */
  async edit(path: '/me' | '/business', body: object): Promise<void> {
    const { client } = this.state.getState();
    await this.adopt(client, await client.call('PATCH', path, meReply, { body }));
  }

  /** Asks the server whether the user's business or role has changed. With no answer, things stay as they are. */
  async refresh(): Promise<void> {
    const { client, me } = this.state.getState();
    if (!me) return;
    try {
      await this.adopt(client, await client.call('GET', '/me', meReply, { anyBusiness: true }));
      await this.resendFormerLogs();
    } catch {
      // The next sync asks again.
    }
  }

  /** With no answer, the next start tries again. */
  private async resendFormerLogs(): Promise<void> {
    const { client, me } = this.state.getState();
    if (me) await resendFormerLogs(this.device.store, client, me.user.id, me.business?.id).catch(() => undefined);
  }

  /** Unsent writes stay on the phone for this user's next sign-in. The cache goes. */
  signOut(address = this.state.getState().address): Promise<void> {
    return this.exclusively(async () => {
      const { me, address: oldAddress } = this.state.getState();
      await this.become({ address, me: null });
      if (!me) return;
      const slot = tokenSlot(this.device.secrets, me.user.id);
      const tokens = await slot.read().catch(() => null);
      if (tokens) await keepSignOut(this.device.store, oldAddress, tokens).catch(() => undefined);
      await slot.remove().catch(() => undefined);
      void this.finishSignOuts();
    });
  }

  /** Tells the server of sign-outs that it has not heard of. */
  finishSignOuts(): Promise<void> {
    return sendSignOuts(this.device.store, this.device.transport);
  }

  /** Tokens belong to one server, so another address signs out first. */
  async setAddress(address: string): Promise<void> {
    if (address !== this.state.getState().address) await this.signOut(address);
  }

  private async changeBusiness(method: 'POST' | 'DELETE', path: string, body?: object): Promise<void> {
    const { client, me } = this.state.getState();
    try {
      await this.adopt(client, await client.call(method, path, meReply, { body }));
    } catch (error) {
      // An earlier try may have gone through with its reply lost.
      if (error instanceof CallFailure && error.refused) await this.refresh();
      if (this.state.getState().me?.business?.id === me?.business?.id) throw error;
    }
  }

  /** Takes on a new `me`, unless the user has changed since `askedBy` made the call. */
  private adopt(askedBy: ServerClient, me: Me): Promise<void> {
    return this.exclusively(async () => {
      const { client, address, me: known } = this.state.getState();
      if (client !== askedBy || JSON.stringify(known) === JSON.stringify(me)) return;
      if (known?.member?.id !== me.member?.id || known?.member?.role !== me.member?.role)
        return this.become({ address, me });
      // Only names differ, so the work goes on.
      await writeIdentity(this.device.store, { address, me });
      this.state.setState({ me });
    });
  }

  private async become(identity: Identity): Promise<void> {
    const { store } = this.device;
    const { me } = identity;
    await this.closeLocal();
    try {
      // Clearing comes first, since it makes room on a full phone.
      await clearCaches(store, me?.business ? scopeOf(me.user.id, me.business.id) : undefined);
      await writeIdentity(store, identity);
      await this.open(identity);
    } catch (error) {
      this.state.setState({ phase: 'unreadable' });
      throw error;
    }
  }

  /** The cache stays, so that the same user can sign in again and carry on. */
  private expire(client: ServerClient): void {
    void this.exclusively(async () => {
      const { address, client: current } = this.state.getState();
      // A late answer to an earlier sign-in must not end this one.
      if (client !== current) return;
      await this.open({ address, me: null }, true);
      await writeIdentity(this.device.store, { address, me: null }).catch(() => undefined);
    });
  }

  private async open(identity: Identity, expired = false): Promise<void> {
    await this.closeLocal();
    const { user, member, business } = identity.me ?? {};
    const { transport, secrets } = this.device;
    const slot = user && tokenSlot(secrets, user.id);
    const credentials = slot && {
      read: slot.read,
      // A refresh that ends after a sign-out must not store that session again.
      write: (tokens: Tokens) =>
        this.exclusively(async () => (this.state.getState().client === client ? slot.write(tokens) : undefined)),
      businessId: business?.id,
      onExpired: () => this.expire(client),
    };
    const client: ServerClient = new ServerClient(transport, identity.address, credentials);
    let work: SessionState['work'] = null;
    if (user && member && business) {
      const scope = scopeOf(user.id, business.id);
      const store = await claimScope(this.device.store, scope, { login: user.login, businessId: business.id });
      const local: LocalStore = new LocalStore(
        store,
        scope,
        { memberId: member.id, role: member.role },
        this.clock.now,
        () => syncer.sync(),
        this.clock.askIfJumped,
      );
      const syncer = new Syncer(local, client, this.clock, business.id, () => void this.refresh());
      await local.load();
      work = { local, syncer };
    }
    this.state.setState({ ...identity, phase: 'ready', expired, client, work });
  }

  private async closeLocal(): Promise<void> {
    const { work } = this.state.getState();
    work?.syncer.stop();
    await work?.local.close();
  }
}
