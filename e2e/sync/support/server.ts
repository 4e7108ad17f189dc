import { dayOf, type Role, type Row, type Table } from '@dairy/domain';
import { CompiledQuery, sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { HttpRequest } from '@/src/services/transport';
import { buildApp, CHEAPEST_HASH, openDatabase, type Database, type DatabaseSource } from '../../../server/src';
import { everyRow, fromStored, withColumns } from '../../../server/src/storage/records';
import type { Tx } from '../../../server/src/storage/schema';
import { runCached } from '../../../server/src/storage/statements';
import { createByPush, PASSWORD } from '../../support/api';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const DAWN = Date.parse('2027-01-06T06:00:00+05:30');
export const ADDRESS = 'http://127.0.0.1';

export interface User {
  login: string;
  role: Role;
  memberId: string;
}

/** The real server with one business, on a clock that the test moves. Nothing listens: requests are injected. */
export class Dairy {
  time = DAWN;
  businessId = '';
  owner!: User;
  app!: Awaited<ReturnType<typeof buildApp>>;
  database!: Database;
  private ownerToken = { value: '', at: -Infinity };

  private constructor(private readonly source: DatabaseSource) {}

  static async open(source: DatabaseSource = { memory: true }) {
    const dairy = new Dairy(source);
    await dairy.start();
    await dairy.found();
    return dairy;
  }

  private async found() {
    const login = 'asha@example.com';
    this.time = DAWN;
    this.ownerToken = { value: await this.signUp(login), at: this.time };
    const { member } = await this.ask('POST', '/business', { name: 'Gokul Dairy', city: 'Anand' });
    this.businessId = member.businessId;
    this.owner = { login, role: 'owner', memberId: member.id };
  }

  private async eachTable(tx: Tx, ...statements: ((table: string) => string)[]) {
    const tables = await sql<{ name: string }>`select name from main.sqlite_master where type = 'table'`.execute(tx);
    await sql`pragma defer_foreign_keys = on`.execute(tx);
    for (const statement of statements)
      for (const { name } of tables.rows)
        if (name !== 'schemaVersion') await tx.executeQuery(CompiledQuery.raw(statement(name)));
  }

  /** Empties every table and starts afresh, which is quicker than opening another server. */
  async reset() {
    await this.database.write((tx) => this.eachTable(tx, (table) => `delete from "${table}"`));
    await this.found();
  }

  /** Copies every table of a database in memory, and gives the function that puts the copy in their place. */
  async backUp() {
    const copy = (from: string, to: string) => (tx: Tx) =>
      this.eachTable(
        tx,
        (table) => `create temp table if not exists "copy ${table}" as select * from "${table}" limit 0`,
        (table) => `delete from "${to}${table}"`,
        (table) => `insert into "${to}${table}" select * from "${from}${table}"`,
      );
    await this.database.write(copy('', 'copy '));
    return async () => {
      await this.database.write(copy('copy ', ''));
      this.ownerToken.at = -Infinity;
    };
  }

  get today() {
    return dayOf(this.time);
  }

  async start() {
    this.database = await openDatabase(this.source);
    await this.build();
  }

  /** A new server over the same database. */
  async restart() {
    await this.app.close();
    await this.build();
  }

  async close() {
    await this.app.close();
    await this.database.close();
    this.ownerToken.at = -Infinity;
  }

  private async build() {
    this.app = await buildApp(this.database, { now: () => this.time, hashCost: CHEAPEST_HASH });
  }

  async answer({ method, url, headers, body }: Omit<HttpRequest, 'timeoutMs'>): Promise<{ status: number; body: any }> {
    const reply = await this.app.inject({ method, url, headers, payload: body as object });
    return { status: reply.statusCode, body: reply.body && reply.json() };
  }

  private async call(token: string, method: HttpRequest['method'], url: string, body?: object) {
    const headers = { authorization: `Bearer ${token}`, 'idempotency-key': randomUUID() };
    const reply = await this.answer({ method, url, headers, body });
    if (reply.status >= 300) throw new Error(`${method} ${url}: ${JSON.stringify(reply)}`);
    return reply.body;
  }

  private async signUp(login: string): Promise<string> {
    const enter = (path: string) => this.call('', 'POST', path, { login, password: PASSWORD, name: login });
    // Somebody who is hired again has an account already.
    return (await enter('/auth/signup').catch(() => enter('/auth/signin'))).accessToken;
  }

  /** A call by the owner, from no phone. It throws on anything but success. */
  async ask(method: HttpRequest['method'], url: string, body?: object) {
    if (this.time - this.ownerToken.at >= HOUR) {
      const tokens = await this.call('', 'POST', '/auth/signin', { login: this.owner.login, password: PASSWORD });
      this.ownerToken = { value: tokens.accessToken, at: this.time };
    }
    return this.call(this.ownerToken.value, method, url, body);
  }

  /** Creates records as the owner, and gives their ids. */
  create(path: string, ...bodies: object[]): Promise<string[]> {
    return createByPush((push) => this.ask('POST', '/sync/push', push), path, bodies);
  }

  async hire(name: string, role: Role): Promise<User> {
    const login = `${name}@example.com`;
    const { code } = await this.ask('POST', '/invites', { login, name, role });
    const { member } = await this.call(await this.signUp(login), 'POST', '/invites/accept', { code });
    return { login, role, memberId: member.id };
  }

  /** Straight from the database, deleted rows too. */
  async everyRow<T extends Table>(table: T): Promise<Row<T>[]> {
    const scope = { tx: this.database.peek, businessId: this.businessId };
    const query = () => withColumns(table, everyRow(scope, table));
    return (await runCached(scope.tx, `every ${table} row`, [scope.businessId], query)).map((it) =>
      fromStored(table, it),
    );
  }

  async rows<T extends Table>(table: T) {
    return (await this.everyRow(table)).filter(({ deleted }) => !deleted);
  }
}
