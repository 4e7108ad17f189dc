import {
  accountInputs,
  brokenRule,
  codeReply,
  invitesReply,
  meReply,
  msg,
  notFound,
  OWNER,
  Refusal,
  runRule,
  writeRoutes,
  type Me,
  type Member,
} from '@dairy/domain';
import { describe, recordReply } from '../http/openapi';
import { idParams, present } from '../http/records';
import { putBack } from '../restore/putBack';
import type { App, Services } from '../services';
import { withBusinessTx } from '../storage/history';
import type { Scope } from '../storage/records';
import { dropInvite, issueInvite, issueResetCode, openInvites, wrongCode } from './codes';
import { memberGuard, userGuard, writeAs } from './guards';
import { join, loginsOf } from './membership';
import { digestOf } from './secrets';

export function addTeamRoutes(app: App, services: Services): void {
  const { database, now, throttle } = services;
  const ownerOnly = memberGuard(services, OWNER);

  async function listInvites({ tx, businessId }: Scope): Promise<object> {
    const items = (await openInvites(tx, { businessId }, now())).map(({ login, name, role, expiresAt }) => {
      return { login, name, role, expiresAt: new Date(expiresAt).toISOString() };
    });
    return { items };
  }

  app.get('/invites', { onRequest: ownerOnly, schema: describe('The open invites', invitesReply) }, ({ caller }) =>
    listInvites({ tx: database.peek, businessId: caller.businessId }),
  );

  app.post(
    '/invites',
    { onRequest: ownerOnly, schema: { ...describe('Invite somebody', codeReply), body: accountInputs.invite } },
    async ({ body, caller }) => {
      const { result } = await writeAs(services, caller, async (business, owner) => {
        const logins = await loginsOf(business);
        const team = await business.read.find('members', { active: true });
        if (team.some(({ userId }) => logins.get(userId) === body.login)) {
          throw new Refusal(409, 'already_a_member', msg('This phone or e-mail is already in your team.'), 'login');
        }
        return issueInvite(business.tx, { ...body, businessId: caller.businessId, issuedBy: owner.id }, now());
      });
      return result;
    },
  );

  app.post(
    '/invites/cancel',
    {
      onRequest: ownerOnly,
      schema: { ...describe('Cancel an invite, and list the rest', invitesReply), body: accountInputs.cancelInvite },
    },
    async ({ body, caller }) => {
      const { result } = await writeAs(services, caller, async (business) => {
        await dropInvite(business.tx, business.businessId, body.login);
        return listInvites(business);
      });
      return result;
    },
  );

  app.post(
    '/invites/accept',
    {
      onRequest: userGuard(services),
      schema: { ...describe('Join with a code', meReply), body: accountInputs.acceptInvite },
    },
    async ({ body, session: { userId, login }, ip }): Promise<Me> => {
      const wanted = { login, codeHash: digestOf(body.code) };
      const found = await throttle(
        `invite ${login}`,
        ip,
        async () => (await openInvites(database.peek, wanted, now()))[0],
      );
      if (!found) throw wrongCode();
      const { businessId } = found;
      const { result } = await database.write((tx) =>
        withBusinessTx({ tx, businessId }, async (business) => {
          // It may have been used or cancelled while this waited for the business.
          const [invite] = await openInvites(tx, { ...wanted, businessId }, now());
          if (!invite) throw wrongCode();
          await dropInvite(tx, businessId, login);
          return join(business, userId, invite.role, now(), invite.name);
        }),
      );
      // A restore can bring back a code that was used. If its user was removed since, that is waiting for them.
      await putBack(services, businessId);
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
          throw brokenRule('is_an_owner', msg('An owner gets a reset code from whoever runs the server.'));
        }
        return issueResetCode(tx, member.userId, now(), { businessId, issuedBy: owner.id });
      });
      return result;
    },
  );

  // The same rule as the write that phones send, for a caller with no idempotency key.
  app.delete(
    '/members/:id',
    { onRequest: ownerOnly, schema: { ...describe('Remove a member', recordReply('members')), params: idParams } },
    async ({ params, caller }) => {
      const { result } = await writeAs(services, caller, async (business, { id: memberId, role }) => {
        const at = now();
        const occasion = { memberId, role, madeAt: at, now: at, stage: 'server' } as const;
        const outcome = await runRule(writeRoutes.removeMember.rule, business.read, occasion, params.id, {});
        if (!outcome.ok) {
          const { code, message, text = message, params: words } = outcome.error;
          throw new Refusal(outcome.status, code, { text, params: words });
        }
        await business.store(outcome.changes);
        return present(caller, 'members', outcome.result as Member);
      });
      return result;
    },
  );
}
