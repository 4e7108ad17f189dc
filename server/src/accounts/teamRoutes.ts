import { randomUUID } from 'node:crypto';
import {
  accountInputs,
  brokenRule,
  codeReply,
  meReply,
  notFound,
  OWNER,
  Refusal,
  removeMember,
  runRule,
  type Me,
  type Member,
} from '@dairy/domain';
import { describe, recordReply } from '../http/openapi';
import { idParams, present } from '../http/records';
import type { App, Services } from '../services';
import { withBusinessTx } from '../storage/history';
import { wrongCode } from './authRoutes';
import { memberGuard, userGuard, writeAs } from './guards';
import { describeUser, join, loginsOf, voidCodes } from './membership';
import { digestOf, randomCode } from './secrets';
import { HOUR_MS } from './sessions';

const INVITE_MS = 7 * 24 * HOUR_MS;
const RESET_CODE_MS = 24 * HOUR_MS;

export function addTeamRoutes(app: App, services: Services): void {
  const { database, now, throttle } = services;
  const anyUser = userGuard(services);
  const ownerOnly = memberGuard(services, OWNER);

  function issueCode(
    issuer: Member,
    lifeMs: number,
  ): {
    stored: { codeHash: string; issuedBy: string; expiresAt: number };
    shown: { code: string; expiresAt: string };
  } {
    const [code, expiresAt] = [randomCode(), now() + lifeMs];
    return {
      stored: { codeHash: digestOf(code), issuedBy: issuer.id, expiresAt },
      shown: { code, expiresAt: new Date(expiresAt).toISOString() },
    };
  }

  app.get('/me', { onRequest: anyUser, schema: describe('The user, member and business', meReply) }, ({ session }) =>
    database.read((tx) => describeUser(tx, session.userId)),
  );

  app.post(
    '/business',
    { onRequest: anyUser, schema: { ...describe('Create a business', meReply), body: accountInputs.createBusiness } },
    ({ body, session }): Promise<Me> =>
      database.write(async (tx) => {
        const businessId = randomUUID();
        await tx
          .insertInto('businesses')
          .values({ ...body, id: businessId, createdAt: now(), seq: 0 })
          .execute();
        return (await withBusinessTx({ tx, businessId }, (business) => join(business, session.userId, 'owner'))).result;
      }),
  );

  app.post(
    '/invites',
    { onRequest: ownerOnly, schema: { ...describe('Invite somebody', codeReply), body: accountInputs.invite } },
    async ({ body, caller }) => {
      const { result } = await writeAs(services, caller, async (business, owner) => {
        const logins = await loginsOf(business);
        const team = await business.read.find('members', { active: true });
        if (team.some(({ userId }) => logins.get(userId) === body.login)) {
          throw new Refusal(409, 'already_a_member', 'This phone or e-mail is already in your team.', 'login');
        }
        const { stored, shown } = issueCode(owner, INVITE_MS);
        const invite = { ...body, ...stored, businessId: caller.businessId };
        await business.tx
          .insertInto('invites')
          .values(invite)
          .onConflict((clash) => clash.columns(['login', 'businessId']).doUpdateSet(invite))
          .execute();
        return shown;
      });
      return result;
    },
  );

  app.post(
    '/invites/accept',
    { onRequest: anyUser, schema: { ...describe('Join with a code', meReply), body: accountInputs.acceptInvite } },
    async ({ body, session: { userId, login }, ip }): Promise<Me> => {
      const codeHash = digestOf(body.code);
      const found = await throttle(`invite ${login}`, ip, () =>
        database.peek
          .selectFrom('invites')
          .select('businessId')
          .where((invite) => invite.and({ login, codeHash }))
          .where('expiresAt', '>', now())
          .executeTakeFirst(),
      );
      if (!found) throw wrongCode();
      const { businessId } = found;
      const { result } = await database.write((tx) =>
        withBusinessTx({ tx, businessId }, async (business) => {
          const used = await tx
            .deleteFrom('invites')
            .where((invite) => invite.and({ login, codeHash, businessId }))
            .returning(['name', 'role'])
            .executeTakeFirst();
          if (!used) throw wrongCode();
          return join(business, userId, used.role, used.name);
        }),
      );
      return result;
    },
  );

  app.post(
    '/members/:id/reset-code',
    { onRequest: ownerOnly, schema: { ...describe('Issue a password reset code', codeReply), params: idParams } },
    async ({ params, caller }) => {
      const { result } = await writeAs(services, caller, async ({ tx, read, businessId }, owner) => {
        const member = await read.get('members', params.id);
        if (!member?.active) throw notFound('members');
        if (member.role === 'owner') {
          throw brokenRule('is_an_owner', 'An owner’s password is reset on the server, with “dairy reset-password”.');
        }
        const { stored, shown } = issueCode(owner, RESET_CODE_MS);
        const resetCode = { ...stored, businessId, userId: member.userId };
        await tx
          .insertInto('resetCodes')
          .values(resetCode)
          .onConflict((clash) => clash.column('userId').doUpdateSet(resetCode))
          .execute();
        return shown;
      });
      return result;
    },
  );

  app.delete(
    '/members/:id',
    { onRequest: ownerOnly, schema: { ...describe('Remove a member', recordReply('members')), params: idParams } },
    async ({ params, caller }) => {
      const { result } = await writeAs(services, caller, async (business, { id: memberId, role }) => {
        const at = now();
        const occasion = { memberId, role, madeAt: at, now: at, stage: 'server' } as const;
        const outcome = await runRule(removeMember, business.read, occasion, params.id, {});
        if (!outcome.ok) throw new Refusal(outcome.status, outcome.error.code, outcome.error.message);
        const removed = outcome.result as Member;
        await business.store(outcome.changes);
        await voidCodes(business, removed);
        return present(caller, 'members', removed);
      });
      return result;
    },
  );
}
