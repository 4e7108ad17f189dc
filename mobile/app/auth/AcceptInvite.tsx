import { accountInputs, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, CallButton, LanguageChoice, Notice, Page, Txt } from '@/components';
import { isAccepted, type InviteLink } from '@/src/auth/inviteLink';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useGiveUp } from '@/src/hooks/useGiveUp';
import { closeInvite, useInvite } from '@/src/hooks/useInvite';
import { useSession, useSessionState } from '@/src/hooks/useSession';
import { useSignOut } from '@/src/hooks/useSignOut';
import { useLanguage } from '@/src/language';
import type { CallFailure } from '@/src/services/transport';
import { NewPasswordField } from './fields';
import { Mark } from './Mark';
import { PlainHttpNotice } from './PlainHttpNotice';

const withPassword = accountInputs.signUp.pick({ password: true });

/** Where an invite's link leads. One password and one tap make the account and join the dairy. */
export function AcceptInvite(): ReactNode {
  useLanguage((state) => state.screens);
  const { invite } = useInvite();
  return invite && <Invited key={invite.code} invite={invite} />;
}

function Invited({ invite }: { invite: InviteLink }): ReactNode {
  const { address, login, name, code } = invite;
  const session = useSession();
  const signOut = useSignOut();
  const giveUp = useGiveUp();
  const { me, address: present } = useSessionState((state) => state);
  const isSomebodyElse = me && (me.user.login !== login || present !== address);

  const form = useCallForm({ password: '' }, me ? z.object({}) : withPassword, async (typed) => {
    if (!me) {
      await session.setAddress(address);
      await session.enter('/auth/signup', { name, login, ...typed }).catch((error: CallFailure) => {
        if (error.refused?.error.code !== 'login_taken') throw error;
        return session.enter('/auth/signin', { login, ...typed });
      });
    }
    const signedIn = session.state.getState().me;
    if (isAccepted(invite, signedIn)) return;
    if (signedIn?.member?.role === 'owner' && !(await giveUp())) return;
    await session.join('/invites/accept', { code });
    closeInvite();
  });

  const action = isSomebodyElse ? (
    <Button label={t('Sign out')} onPress={() => signOut()} />
  ) : (
    <CallButton label={t('Join')} form={form} />
  );
  return (
    <Page centred footer={action}>
      <Mark />
      <LanguageChoice of="screens" label={t('Language')} hideLabel />
      <Txt align="center">
        {t('{{name}}, you are invited to a dairy. You will sign in as {{login}}.', { name, login })}
      </Txt>
      <Notice
        text={
          isSomebodyElse ? t('This phone is signed in as {{login}}. Sign out first.', { login: me.user.login }) : null
        }
      />
      {!me && (
        <NewPasswordField
          pill
          label={t('Password')}
          help={t('Choose one of at least 8 characters. If you already have an account, give its password.')}
          {...form.field('password')}
          onSubmit={form.submit}
        />
      )}
      <PlainHttpNotice address={address} />
      <Button variant="link" label={t('Not now')} onPress={closeInvite} />
    </Page>
  );
}
