import { randomUUID } from 'node:crypto';
import {
  accountInputs,
  brokenRule,
  meReply,
  msg,
  OWNER,
  Refusal,
  TABLE_NAMES,
  type Me,
  type Table,
} from '@dairy/domain';
import { describe } from '../http/openapi';
import type { App, Services } from '../services';
import { withBusinessTx } from '../storage/history';
import { memberGuard, userGuard, writeAs } from './guards';
import { describeUser, join } from './membership';

/** These cannot be deleted, and nobody is owed anything for them, so they tie nobody to a business. */
const SETTINGS: readonly string[] = ['members', 'rateCards', 'measuring'];
const RECORDS: readonly Table[] = TABLE_NAMES.filter((table) => !SETTINGS.includes(table));

/** The signed-in user, and their business. */
export function addBusinessRoutes(app: App, services: Services): void {
  const { database, now, newBusinesses } = services;
  const anyUser = userGuard(services);
  const ownerOnly = memberGuard(services, OWNER);

  app.get('/me', { onRequest: anyUser, schema: describe('The user, member and business', meReply) }, ({ session }) =>
    database.read((tx) => describeUser(tx, session.userId)),
  );

  app.patch(
    '/me',
    {
      onRequest: memberGuard(services),
      schema: { ...describe('Change my name', meReply), body: accountInputs.editMe },
    },
    async ({ body: { name }, caller }): Promise<Me> => {
      const { result } = await writeAs(services, caller, async ({ tx, store }, member) => {
        await tx.updateTable('users').set({ name }).where('id', '=', member.userId).execute();
        await store([{ table: 'members', row: { ...member, name }, isNew: false }]);
        return describeUser(tx, member.userId);
      });
      return result;
    },
  );

  app.post(
    '/business',
    { onRequest: anyUser, schema: { ...describe('Create a business', meReply), body: accountInputs.createBusiness } },
    ({ body, session }): Promise<Me> =>
      database.write(async (tx) => {
        if (!newBusinesses) {
          const said = msg('This server takes no new businesses. To join one, ask its owner for an invite.');
          throw new Refusal(403, 'no_new_businesses', said);
        }
        const businessId = randomUUID();
        await tx
          .insertInto('businesses')
          .values({ ...body, id: businessId, createdAt: now(), seq: 0 })
          .execute();
        const joined = withBusinessTx({ tx, businessId }, (business) => join(business, session.userId, 'owner', now()));
        return (await joined).result;
      }),
  );

  app.patch(
    '/business',
    {
      onRequest: ownerOnly,
      schema: { ...describe('Change its name and city', meReply), body: accountInputs.editBusiness },
    },
    async ({ body, caller }): Promise<Me> => {
      const { result } = await writeAs(services, caller, async ({ tx, businessId }, { userId }) => {
        await tx.updateTable('businesses').set(body).where('id', '=', businessId).execute();
        return describeUser(tx, userId);
      });
      return result;
    },
  );

  app.delete(
    '/business',
    { onRequest: ownerOnly, schema: describe('Give up a business that has no records', meReply) },
    async ({ caller }): Promise<Me> => {
      const { result } = await writeAs(services, caller, async ({ tx, read, store }, owner) => {
        for (const table of RECORDS) {
          if ((await read.find(table, {}, 1)).length === 0) continue;
          throw brokenRule(
            'has_records',
            msg('This business has records, so it needs an owner. Invite another owner, then leave.'),
          );
        }
        // Their phones may hold entries that have not arrived yet.
        if ((await read.find('members', { active: true }, 2)).length > 1) {
          throw brokenRule('has_members', msg('This business has other members. Remove them first.'));
        }
        await store([{ table: 'members', row: { ...owner, active: false }, isNew: false }]);
        return describeUser(tx, owner.userId);
      });
      return result;
    },
  );
}
