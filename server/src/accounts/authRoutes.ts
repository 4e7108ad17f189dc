import { randomUUID } from 'node:crypto';
import {
  accountInputs,
  brokenRule,
  msg,
  Refusal,
  signedInReply,
  tokensReply,
  type SignedIn,
  type Tokens,
} from '@dairy/domain';
import { describe } from '../http/openapi';
import type { App, Services } from '../services';
import type { Tx } from '../storage/schema';
import { redeemResetCode, wrongCode } from './codes';
import { signedOut, userGuard } from './guards';
import { describeUser } from './membership';
import { digestOf, hashPassword, isPassword } from './secrets';
import { endSession, lockUser, renewSession, setPassword, startSession } from './sessions';
import { forgetGuesses } from './throttle';

export function addAuthRoutes(app: App, services: Services): void {
  const { database, now, hashCost, throttle } = services;

  function checkPassword(
    login: string,
    passwords: string[],
    address: string,
  ): Promise<{ id: string; passwordHash: string } | undefined> {
    return throttle(`password ${login}`, address, async () => {
      const user = await database.peek.selectFrom('users').selectAll().where('login', '=', login).executeTakeFirst();
      for (const password of passwords) {
        // An unknown login takes as long to refuse as a wrong password.
        if (!user) await hashPassword(password, hashCost);
        else if (await isPassword(user.passwordHash, password)) return user;
      }
      return undefined;
    });
  }

  async function signIn(tx: Tx, userId: string): Promise<SignedIn> {
    return { ...(await startSession(tx, userId, now())), me: await describeUser(tx, userId) };
  }

  app.post(
    '/auth/signup',
    { schema: { ...describe('Create an account', signedInReply, 'public'), body: accountInputs.signUp } },
    async ({ body: { login, name, password } }): Promise<SignedIn> => {
      const passwordHash = await hashPassword(password, hashCost);
      return database.write(async (tx) => {
        const user = await tx
          .insertInto('users')
          .values({ id: randomUUID(), login, name, passwordHash, createdAt: now() })
          .onConflict((clash) => clash.column('login').doNothing())
          .returning('id')
          .executeTakeFirst();
        if (!user) throw new Refusal(409, 'login_taken', msg('This phone or e-mail already has an account.'), 'login');
        return signIn(tx, user.id);
      });
    },
  );

  app.post(
    '/auth/signin',
    { schema: { ...describe('Sign in', signedInReply, 'public'), body: accountInputs.signIn } },
    async ({ body: { login, password }, ip }): Promise<SignedIn> => {
      const wrong = new Refusal(401, 'wrong_credentials', msg('Wrong phone, e-mail or password.'), 'password');
      const user = await checkPassword(login, [password], ip);
      if (!user) throw wrong;
      return database.write(async (tx) => {
        // The password may have been changed while it was being checked.
        if ((await lockUser(tx, user.id)).passwordHash !== user.passwordHash) throw wrong;
        return signIn(tx, user.id);
      });
    },
  );

  app.post(
    '/auth/refresh',
    { schema: { ...describe('Get a new access token', tokensReply, 'public'), body: accountInputs.refresh } },
    async ({ body }): Promise<Tokens> => {
      const tokens = await database.write((tx) => renewSession(tx, body.refreshToken, now()));
      if (!tokens) throw signedOut();
      return tokens;
    },
  );

  app.post(
    '/auth/signout',
    { schema: { ...describe('End a session', undefined, 'public'), body: accountInputs.signOut } },
    async ({ body }, reply) => {
      await database.write((tx) => endSession(tx, body.sessionId ?? digestOf(body.refreshToken!)));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password',
    {
      onRequest: userGuard(services),
      schema: { ...describe('Change the password and end other sessions'), body: accountInputs.changePassword },
    },
    async ({ body, session, ip }, reply) => {
      const wrong = brokenRule('wrong_password', msg('This is not your current password.'), 'password');
      // The new one is already in place if an earlier try went through with its reply lost.
      const user = await checkPassword(session.login, [body.password, body.newPassword], ip);
      if (!user) throw wrong;
      const passwordHash = await hashPassword(body.newPassword, hashCost);
      await database.write(async (tx) => {
        if ((await lockUser(tx, user.id)).passwordHash !== user.passwordHash) throw wrong;
        await setPassword(tx, user.id, passwordHash, session.refreshHash);
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset',
    {
      schema: { ...describe('Set a password with a code', signedInReply, 'public'), body: accountInputs.resetPassword },
    },
    async ({ body: { login, code, password }, ip }): Promise<SignedIn> => {
      const signedIn = await throttle(`reset ${login}`, ip, async () => {
        const passwordHash = await hashPassword(password, hashCost);
        return database.write(async (tx) => {
          const userId = await redeemResetCode(tx, login, code, now());
          if (!userId) return undefined;
          await setPassword(tx, userId, passwordHash);
          await forgetGuesses(tx, `password ${login}`);
          return signIn(tx, userId);
        });
      });
      if (!signedIn) throw wrongCode();
      return signedIn;
    },
  );
}
