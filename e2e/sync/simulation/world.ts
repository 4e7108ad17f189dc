import { ROLES } from '@dairy/domain';
import assert from 'node:assert/strict';
import { Phone } from '../support/phone';
import type { Dairy } from '../support/server';
import type { Backup } from './backup';
import type { Leaning } from './deeds';
import type { Dice } from './dice';
import { Events } from './events';
import { Oracle } from './oracle';
import { Player } from './player';
import { stockUp } from './stockUp';
import { Team } from './team';
import { OLDER_SCHEMA, Versions } from './versions';

/** One business, its people and their three phones. */
export class World {
  readonly oracle = new Oracle();
  readonly events: Events;
  readonly versions: Versions;
  readonly team: Team;
  readonly players: Player[] = [];
  backup?: Backup;
  private lastNumber = 100;

  constructor(
    readonly dice: Dice,
    readonly dairy: Dairy,
    readonly leaning: Leaning,
  ) {
    this.versions = new Versions(dice);
    this.events = new Events(dice, dairy, this.versions);
    this.team = new Team(dice, dairy);
  }

  readonly fresh = () => (this.lastNumber += this.dice.between(1, 20));

  async setUp() {
    const { dice, dairy, events, oracle, team } = this;
    const { theme } = this.leaning;
    const [operator, driver] = [await team.hire('bhavna', 'operator'), await team.hire('chetan', 'delivery')];
    await team.hire('dinesh', dice.pick(ROLES)!);
    const [shared, ...products] = await stockUp(dairy, dice, driver, theme);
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
