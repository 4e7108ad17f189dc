import { accountInputs, codeReply, type Role } from '@dairy/domain';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button, CallButton, Choice, Page, TextField } from '@/components';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useSessionState, useWork } from '@/src/hooks/useSession';
import { CodeCard, type IssuedCode } from './CodeCard';
import { ROLE_WORDS } from './roles';

const ROLE_OPTIONS = (Object.keys(ROLE_WORDS) as Role[]).map((value) => ({ value, label: ROLE_WORDS[value].name }));

export function Invite(): ReactNode {
  const { business } = useWork();
  const client = useSessionState((state) => state.client);
  const [invited, setInvited] = useState<{ name: string; login: string; issued: IssuedCode }>();
  const login = useRef<TextInput>(null);
  const form = useCallForm({ name: '', login: '', role: 'operator' as Role }, accountInputs.invite, async (body) =>
    setInvited({ ...body, issued: await client.call('POST', '/invites', codeReply, { body }) }),
  );

  if (invited)
    return (
      <Page
        title="Pass on this code"
        subtitle={`To ${invited.name}`}
        footer={<Button variant="outline" label="Done" onPress={form.leave} />}
      >
        <CodeCard
          issued={invited.issued}
          steps={`To join ${business.name}, open Dairy Management, create an account as ${invited.login}, and choose “Join with a code”.`}
        />
      </Page>
    );
  return (
    <Page title="Invite a member" subtitle="Needs the network" footer={<CallButton label="Get a code" form={form} />}>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} onSubmit={() => login.current?.focus()} />
      <TextField
        ref={login}
        kind="email"
        label="Phone or e-mail"
        help="The code works only for this login."
        {...form.field('login')}
      />
      <Choice label="Role" options={ROLE_OPTIONS} help={ROLE_WORDS[form.values.role].duties} {...form.field('role')} />
    </Page>
  );
}
