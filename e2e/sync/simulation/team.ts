import type { Role } from '@dairy/domain';
import type { Dairy, User } from '../support/server';
import type { Dice } from './dice';

/** Everybody who has ever been hired, in the role that they were hired for. */
export class Team {
  readonly users: User[];

  constructor(
    private readonly dice: Dice,
    private readonly dairy: Dairy,
  ) {
    this.users = [dairy.owner];
  }

  find(login: string) {
    return this.users.find((user) => user.login === login)!;
  }

  anybody() {
    return this.dice.pick([this.dairy.owner, ...this.users])!;
  }

  async hire(name: string, role: Role) {
    const user = await this.dairy.hire(name, role);
    this.users.push(user);
    return user;
  }

  /** Those whom the server has removed, and those whom it does not know since a restore. */
  async absent() {
    const members = await this.dairy.rows('members');
    const memberOf = ({ memberId }: User) => members.find(({ id }) => id === memberId);
    return {
      removed: this.users.filter((user) => memberOf(user)?.active === false),
      lost: this.users.filter((user) => !memberOf(user)),
    };
  }

  inviteAgain({ login, role }: User) {
    return this.dairy.hire(login.split('@')[0]!, role);
  }
}
