import { meReply, signedInReply, createMutex, type Instant, type Me, type Tokens } from '@dairy/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LocalStore } from '@/src/offline/localStore';
import { clearCaches, scopeOf, type KeyValueStore } from '@/src/offline/store/keys';
import { Syncer } from '@/src/offline/sync/syncer';
import { ServerClient } from '@/src/services/client';
import { Clock } from '@/src/services/clock';
import { CallFailure, type Transport } from '@/src/services/transport';
import { readIdentity, tokenSlot, writeIdentity, type Identity, type SecretStore } from './identity';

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
    const { transport, secrets } = this.device;
    const { address } = this.state.getState();
    const { me, ...tokens } = await new ServerClient(transport, address).call('POST', path, signedInReply, { body });
    await this.exclusively(async () => {
      await tokenSlot(secrets, me.user.id).write(tokens);
      await this.become({ address, me });
    });
  }

  /** Creates a business, or joins one with a code. */
  async join(path: '/business' | '/invites/accept', body: object): Promise<void> {
    const { client } = this.state.getState();
    try {
      await this.adopt(client, await client.call('POST', path, meReply, { body }));
    } catch (error) {
      // An earlier try may have gone through with its reply lost.
      if (error instanceof CallFailure && error.refused) await this.refresh();
      if (!this.state.getState().me?.business) throw error;
    }
  }

  /** Asks the server whether the user's business or role has changed. With no answer, things stay as they are. */
  async refresh(): Promise<void> {
    const { client, me } = this.state.getState();
    if (!me) return;
    try {
      await this.adopt(client, await client.call('GET', '/me', meReply, { anyBusiness: true }));
    } catch {
      // The next sync asks again.
    }
  }

  /** Unsent writes stay on the phone for this user's next sign-in. The cache goes. */
  signOut(address = this.state.getState().address): Promise<void> {
    return this.exclusively(async () => {
      const { me, address: oldAddress } = this.state.getState();
      await this.become({ address, me: null });
      if (!me) return;
      const slot = tokenSlot(this.device.secrets, me.user.id);
      const body = { refreshToken: (await slot.read().catch(() => null))?.refreshToken };
      await slot.remove().catch(() => undefined);
      new ServerClient(this.device.transport, oldAddress)
        .call('POST', '/auth/signout', z.unknown(), { body })
        .catch(() => undefined);
    });
  }

  /** Tokens belong to one server, so another address signs out first. */
  async setAddress(address: string): Promise<void> {
    if (address !== this.state.getState().address) await this.signOut(address);
  }

  /** Takes on a new `me`, unless the user has changed since `askedBy` made the call. */
  private adopt(askedBy: ServerClient, me: Me): Promise<void> {
    return this.exclusively(async () => {
      const state = this.state.getState();
      if (state.client === askedBy && JSON.stringify(state.me) !== JSON.stringify(me))
        await this.become({ address: state.address, me });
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
      const local: LocalStore = new LocalStore(
        this.device.store,
        scopeOf(user.id, business.id),
        { memberId: member.id, role: member.role },
        this.clock.now,
        () => syncer.sync(),
      );
      const syncer = new Syncer(local, client, this.clock, () => void this.refresh());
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
