import { PROTOCOL, PROTOCOL_HEADER, TABLE_NAMES } from '@dairy/domain';
import assert from 'node:assert/strict';
import { checksumOf } from '@/src/offline/store/partition';
import type { HttpRequest } from '@/src/services/transport';
import type { Reply } from '../support/network';
import type { Phone } from '../support/phone';
import type { Dice } from './dice';

export const OLDER_SCHEMA = 'older';

/** Which release the server and each app is. The code is the same, and only the difference reaches the wire. */
export class Versions {
  private server = 0;
  private readonly apps = new Map<Phone, number>();

  constructor(private readonly dice: Dice) {}

  /** Above zero, the app is newer than the server. */
  leadOf(phone: Phone) {
    return (this.apps.get(phone) ?? 0) - this.server;
  }

  updateServer() {
    this.server++;
  }

  /** The app is killed, and finds a cache from a release that did not know one of the tables. */
  updateApp(phone: Phone) {
    this.apps.set(phone, (this.apps.get(phone) ?? 0) + 1);
    phone.run.alive = false;
    const unknown = this.dice.pick(['collections', 'suppliers', 'orders', this.dice.pick(TABLE_NAMES)]);
    for (const key of phone.store.keys('/cache/manifest')) {
      const { checksum, ...manifest } = JSON.parse(phone.store.items.get(key)!);
      const older = {
        ...manifest,
        schema: OLDER_SCHEMA,
        parts: manifest.parts.filter(([table]: string[]) => table !== unknown),
      };
      const { capacity } = phone.store;
      phone.store.capacity = Infinity;
      phone.store.set(key, JSON.stringify({ ...older, checksum: checksumOf(JSON.stringify(older)) }));
      phone.store.capacity = capacity;
    }
  }

  /** Updates whichever of the two is behind. False if neither is. */
  catchUp(phone: Phone) {
    const lead = this.leadOf(phone);
    if (lead > 0) this.updateServer();
    if (lead < 0) this.updateApp(phone);
    return lead !== 0;
  }

  /** A server of another release must refuse the call, and say which of the two to update. */
  async answer(phone: Phone, request: HttpRequest, serve: (request: HttpRequest) => Promise<Reply>) {
    const lead = this.leadOf(phone);
    const reply: any = await serve({
      ...request,
      headers: { ...request.headers, [PROTOCOL_HEADER]: `${PROTOCOL + lead}` },
    });
    if (lead !== 0)
      assert.equal(reply.body?.error?.code, lead > 0 ? 'update_server' : 'update_app', 'Another version was served');
    return reply as Reply;
  }
}
