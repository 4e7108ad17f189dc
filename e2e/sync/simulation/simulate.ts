import assert from 'node:assert/strict';
import { setImmediate as quiet } from 'node:timers/promises';
import { Phone } from '../support/phone';
import { DAY, type Dairy, HOUR, MINUTE, type User } from '../support/server';
import { ANDROID_TOTAL } from '../support/store';
import { checkAgreement, checkStock } from './agreement';
import { tracesOn, type Asked } from './claims';
import { Dice } from './dice';
import { Events, type Counts } from './events';
import { Oracle } from './oracle';
import { Player } from './player';

const TURNS = 130;

const HAPPENINGS = {
  act: 100,
  sync: 36,
  stray: 5,
  signalChange: 4,
  diskChange: 3,
  clockJump: 2,
  timePasses: 2,
  kill: 1.5,
  serverRestart: 0.5,
};

async function stockUp(dairy: Dairy, dice: Dice, driver: User) {
  const some = (count: number, body: (index: number) => object) =>
    Array.from({ length: count }, (_, index) => ({ id: dice.id(), ...body(index) }));
  const effectiveFrom = '2020-01-01';
  const terms = { baseRate: '40.10', baseFat: '3.5', perFatPoint: '2' };
  await dairy.create('/rate-cards', { id: dice.id(), milkType: 'cow', effectiveFrom, ...terms });
  await dairy.create(
    '/suppliers',
    ...some(dice.between(4, 14), (index) => ({ name: `Farmer ${index}`, milkType: 'cow' })),
  );
  const [customerId] = await dairy.create('/customers', {
    id: dice.id(),
    name: 'Hotel Sagar',
    address: 'Station Road',
  });
  const products = await dairy.create(
    '/products',
    ...some(4, (index) => ({ name: `Product ${index}`, unit: 'kg', lowStockThreshold: '2' })),
  );
  await dairy.create('/prices', ...some(4, (index) => ({ productId: products[index], price: '60', effectiveFrom })));
  const [productId] = products;
  await dairy.create('/stock/adjust', { id: dice.id(), productId, change: '7', reason: 'Opening stock' });
  const order = { customerId, date: dairy.today, lines: [{ productId, qty: '3' }] };
  for (const id of await dairy.create('/orders', ...some(3, () => order)))
    await dairy.create(`/orders/${id}/assign`, { id: dice.id(), memberId: driver.memberId });
  return products;
}

class Simulation {
  readonly oracle = new Oracle();
  readonly events: Events;
  private readonly players: Player[] = [];
  private given = new Set<string>();
  /** What a check threw inside the app's code, which might have caught it. */
  private violation: unknown;

  constructor(
    private readonly dice: Dice,
    private readonly dairy: Dairy,
  ) {
    this.events = new Events(dice, dairy);
  }

  async setUp() {
    const { dice, dairy, events, oracle } = this;
    const [operator, driver] = [await dairy.hire('bhavna', 'operator'), await dairy.hire('chetan', 'delivery')];
    const [shared, ...products] = await stockUp(dairy, dice, driver);
    this.given = new Set((await tracesOn(dairy)).map(({ claim }) => claim));
    const users = [dairy.owner, dairy.owner, operator, await dairy.hire('dinesh', 'operator'), driver];
    let litres = 100;
    const props = { dice, deliverers: [driver.memberId], freshLitres: () => (litres += dice.between(1, 20)) };

    const logins = new Map<string, string>();
    events.onAnswer = async ({ url, headers, body }: any, reply: any) => {
      if (reply.body?.accessToken) {
        const login = body.login ?? logins.get(body.refreshToken);
        logins.set(`Bearer ${reply.body.accessToken}`, login).set(reply.body.refreshToken, login);
        if (!body.login) events.count('tokenRefresh');
      }
      assert(reply.status < 500, `The server failed on ${url}`);
      if (!url.endsWith('/sync/push') || reply.status !== 200) return;
      oracle.checkPush(logins.get(headers.authorization)!, body.writes, reply.body.results);
      for (const { error } of reply.body.results) if (error) events.count(error.code);
      await checkStock(dairy);
    };

    for (const [index, user] of [dairy.owner, operator, dice.pick(users)!].entries()) {
      const phone = new Phone(dairy);
      const player = new Player(
        phone,
        `phone ${index + 1}`,
        users,
        { ...props, products: [products[index]!, shared!] },
        oracle,
        events,
      );
      phone.onState = (state) => {
        try {
          oracle.checkState(player.seat, state);
        } catch (error) {
          this.violation ??= error;
        }
      };
      events.attach(phone);
      this.players.push(player);
      await events.finish(
        phone
          .start()
          .then(() => phone.signIn(user))
          .then(() => phone.sync()),
      );
    }
  }

  async storm() {
    const { dice, events } = this;
    events.stormy = true;
    for (let turn = 0; turn < TURNS; turn++) {
      await this.happen(dice.pick(this.players)!);
      await quiet();
      for (let steps = dice.between(0, 12); steps > 0 && events.busy; steps--) await events.next();
      this.dairy.time += dice.between(0, 4000);
      if (this.violation) throw this.violation;
    }
  }

  private async happen(player: Player) {
    const { dice, dairy, events } = this;
    const { phone } = player;
    const happening = dice.weighted(HAPPENINGS);
    events.count(happening);
    if (happening === 'act') player.act();
    if (happening === 'sync' && player.isReady) void phone.sync();
    if (happening === 'stray') await events.landStray();
    if (happening === 'signalChange' && !events.outOfRange.delete(phone) && dice.chance(0.6))
      events.outOfRange.add(phone);
    if (happening === 'diskChange') {
      const { store } = phone;
      const fills = store.capacity === ANDROID_TOTAL && dice.chance(0.6);
      store.capacity = fills ? store.used + dice.between(-500, 3000) : ANDROID_TOTAL;
    }
    if (happening === 'clockJump')
      phone.skew = dice.pick([-400 * DAY, -DAY, -7 * HOUR, 0, 10 * MINUTE, DAY, 400 * DAY])!;
    if (happening === 'timePasses') dairy.time += dice.pick([2 * HOUR, 11 * HOUR, DAY])!;
    if (happening === 'kill') phone.run.alive = false;
    if (happening === 'serverRestart') await events.restartServer();
  }

  /** With nothing going wrong any more, every queue drains, and the promise is checked. */
  async calm() {
    const { dairy, events, players } = this;
    const syncAndCompare = async ({ phone, seat }: Player) => {
      assert(await events.finish(phone.sync()), `${seat.name} cannot sync: ${phone.status.problem}`);
      await checkAgreement(dairy, phone, seat.name);
    };
    events.stormy = false;
    for (const { phone } of players) phone.store.capacity = ANDROID_TOTAL;
    await events.finish(quiet());
    for (const player of players) if (!player.isReady) await events.finish(player.restart());
    const signedIn = players.filter(({ isReady }) => isReady);
    for (const { phone } of signedIn) await events.finish(phone.sync());
    while (await events.landStray());

    const shown: Asked[] = [];
    for (const player of players) {
      const others = new Set(player.seats.values());
      if (player.isReady) {
        await syncAndCompare(player);
        // What it stored must be as good as what it shows.
        await events.finish(player.restart());
        await syncAndCompare(player);
        shown.push(...player.phone.state.writes);
        others.delete(player.seat);
      }
      for (const { user } of others) {
        await events.finish(player.switchTo(user));
        await syncAndCompare(player);
        shown.push(...player.phone.state.writes);
      }
    }
    for (const player of players) await syncAndCompare(player);
    await this.oracle.checkPromise(dairy, shown, this.given);
    if (this.violation) throw this.violation;
    events.count('leftForTheUser', shown.length);
    events.count('figuresChecked', this.oracle.figuresChecked);
    for (const { phone } of players) events.count('diskFull', phone.store.overflows);
  }
}

/** One run of three phones against the real server. It gives what happened in it, or throws with its seed. */
export async function simulate(dairy: Dairy, seed: number): Promise<Counts> {
  await dairy.reset();
  try {
    const simulation = new Simulation(new Dice(seed), dairy);
    await simulation.setUp();
    await simulation.storm();
    await simulation.calm();
    return simulation.events.counts;
  } catch (cause) {
    const again = `npm run simulate -- --from ${seed} --seeds 1`;
    throw new Error(`Seed ${seed} failed (${again}). ${(cause as Error).message}`, { cause });
  }
}

export function addCounts(sum: Counts, more: Counts) {
  for (const [name, count] of Object.entries(more)) sum[name] = (sum[name] ?? 0) + count;
}
