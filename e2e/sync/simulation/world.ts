import { addDays, ROLES } from '@dairy/domain';
import assert from 'node:assert/strict';
import { Phone } from '../support/phone';
import type { Dairy, User } from '../support/server';
import type { Backup } from './backup';
import { THEMES, type Theme } from './deeds';
import type { Dice } from './dice';
import { Events } from './events';
import { Oracle } from './oracle';
import { Player } from './player';
import { Team } from './team';
import { OLDER_SCHEMA, Versions } from './versions';

/** One business, its people and their three phones. */
export class World {
  readonly oracle = new Oracle();
  readonly events: Events;
  readonly versions: Versions;
  readonly team: Team;
  readonly theme: Theme;
  readonly players: Player[] = [];
  backup?: Backup;
  private lastNumber = 100;

  constructor(
    readonly dice: Dice,
    readonly dairy: Dairy,
  ) {
    this.versions = new Versions(dice);
    this.events = new Events(dice, dairy, this.versions);
    this.team = new Team(dice, dairy);
    this.theme = dice.pick(Object.keys(THEMES) as Theme[])!;
  }

  readonly fresh = () => (this.lastNumber += this.dice.between(1, 20));

  async setUp() {
    const { dice, dairy, events, oracle, team, theme } = this;
    const [operator, driver] = [await team.hire('bhavna', 'operator'), await team.hire('chetan', 'delivery')];
    await team.hire('dinesh', dice.pick(ROLES)!);
    const [shared, ...products] = await this.stockUp(driver);
    oracle.given = oracle.history.runs.length;
    this.listen();

    const staff = { counter: operator, paying: operator, stock: team.anybody(), selling: driver }[theme];
    for (const [index, user] of [dairy.owner, staff, team.anybody()].entries()) {
      const phone = new Phone(dairy);
      const player = new Player(this, phone, `phone ${index + 1}`, [products[index]!, shared!]);
      phone.onState = (state) =>
        oracle.guard(() => oracle.checkState(player.seat, state, state.schema === OLDER_SCHEMA));
      events.attach(phone);
      this.players.push(player);
      await events.finish(phone.start());
      await events.finish(phone.signIn(user).then(() => phone.sync()));
    }
  }

  private async stockUp(driver: User) {
    const { dice, dairy } = this;
    const some = (count: number, body: (index: number) => object) => Array.from({ length: count }, (_, at) => body(at));
    const effectiveFrom = '2020-01-01';
    await dairy.create('/rate-cards', {
      milkType: 'cow',
      effectiveFrom,
      baseRate: '40.10',
      baseFat: '3.5',
      perFatPoint: '2',
    });
    const farmers = some(dice.between(4, 12), (index) => ({ name: `Farmer ${index}`, milkType: 'cow' }));
    const suppliers = await dairy.create('/suppliers', ...farmers);
    const milk = { shift: 'morning', litres: '5', fatPct: '4', snfPct: '8.5' };
    const entries = some(3, (index) => ({
      supplierId: suppliers[index],
      date: addDays(dairy.today, -index - 1),
      ...milk,
    }));
    await dairy.create('/collections', ...entries);

    const goods = some(4, (index) => ({ name: `Product ${index}`, unit: 'kg', lowStockThreshold: '2' }));
    const products = await dairy.create('/products', ...goods);
    await dairy.create('/prices', ...products.map((productId) => ({ productId, price: '60', effectiveFrom })));
    await dairy.create(
      '/stock/adjust',
      ...products.map((productId) => ({ productId, change: '7', reason: 'Opening' })),
    );
    const lines = [{ productId: products[0], qty: '3' }];
    const customer = { name: 'Hotel Sagar', address: 'Station Road', standingOrder: lines, driverId: driver.memberId };
    await dairy.create('/customers', ...some(3, () => customer));
    await dairy.create('/orders/standing', { date: dairy.today });
    return products;
  }

  private listen() {
    const { events, oracle, team } = this;
    const logins = new Map<string, string>();
    events.onAnswer = async ({ url, headers, body }: any, reply: any) => {
      await oracle.checkPutBack(this.dairy);
      if (reply.body?.accessToken) {
        const login = body.login ?? logins.get(body.refreshToken);
        logins.set(`Bearer ${reply.body.accessToken}`, login).set(reply.body.refreshToken, login);
        if (!body.login) events.count('tokenRefresh');
      }
      const answers = [{ status: reply.status, error: reply.body?.error }, ...(reply.body?.results ?? [])];
      for (const { status, error } of answers) {
        assert(status < 500, `The server failed on ${url}`);
        if (error) events.count(error.code);
      }
      if (!reply.body?.results) return;
      oracle.checkPush(team.find(logins.get(headers.authorization)!).memberId, body.writes, reply.body.results);
    };
  }
}
