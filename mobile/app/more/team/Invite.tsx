import { accountInputs, codeReply, t, type IssuedCode, type Role } from '@dairy/domain';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Button, CallButton, Notice, Page, TextField, Txt } from '@/components';
import { QrCode } from '@/components/QrCode';
import { writeInviteLink } from '@/src/auth/inviteLink';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useSessionState, useWork } from '@/src/hooks/useSession';
import { offerText } from '@/src/sharing';
import { CodeCard, codeMessage } from './CodeCard';
import { RoleChoice } from './RoleChoice';

type Invited = IssuedCode & { name: string; login: string };

const THIS_COMPUTER = /^https?:\/\/(localhost|127\.)/;

export function Invite({ route }: ScreenProps<'Invite'>): ReactNode {
  const client = useSessionState((state) => state.client);
  const [invited, setInvited] = useState<Invited>();
  const login = useRef<TextInput>(null);
  const start = route.params ?? { name: '', login: '', role: 'operator' as Role };
  const form = useCallForm(start, accountInputs.invite, async (body) =>
    setInvited({ ...body, ...(await client.call('POST', '/invites', codeReply, { body })) }),
  );

  if (invited) return <PassOn invited={invited} onDone={form.leave} />;
  return (
    <Page
      title={t('Invite a member')}
      subtitle={t('Needs the network')}
      footer={<CallButton label={t('Get a code')} form={form} />}
    >
      <TextField
        label={t('Name')}
        autoCapitalize="words"
        {...form.field('name')}
        onSubmit={() => login.current?.focus()}
      />
      <TextField
        ref={login}
        kind="email"
        label={t('Phone or e-mail')}
        help={t('The code works only for this login.')}
        {...form.field('login')}
      />
      <RoleChoice {...form.field('role')} />
    </Page>
  );
}

function PassOn({ invited, onDone }: { invited: Invited; onDone: () => void }): ReactNode {
  const { business } = useWork();
  const address = useSessionState((state) => state.address);
  const link = writeInviteLink({ ...invited, address, to: business.id });
  const byHand = t(
    'Without the link: open Dairy Management, create an account as {{login}}, and choose “Join with a code”.',
    {
      login: invited.login,
    },
  );
  const greeting = t('To join {{business}}, open this link and choose a password:', { business: business.name });
  const message = `${greeting}\n${link}\n\n${codeMessage(invited, byHand)}`;
  return (
    <Page
      title={t('Pass on this invite')}
      subtitle={t('To {{name}}', { name: invited.name })}
      footer={<Button icon="share-variant-outline" label={t('Share')} onPress={() => offerText(message)} />}
      actions={<Button variant="link" label={t('Done')} onPress={onDone} />}
    >
      <Notice
        text={
          THIS_COMPUTER.test(address)
            ? t(
                'This link opens only on the server’s own computer. For a phone, open the app at the server’s network address, and invite from there.',
              )
            : null
        }
      />
      <Txt size={14} align="center">
        {t('They point their phone’s camera at this, or open the link that you share.')}
      </Txt>
      <QrCode text={link} label={t('QR code of the invite')} />
      <CodeCard issued={invited} />
      <Txt size={14} muted>
        {byHand}
      </Txt>
    </Page>
  );
}
