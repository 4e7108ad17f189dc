import { accountInputs } from '@dairy/domain';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import { CallButton, Page, TextField, toast } from '@/components';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useSessionState } from '@/src/hooks/useSession';
import { NewPasswordField } from '../../auth/fields';

/** The server answers with no body, so a Wi-Fi login page cannot pass for it. */
const acknowledgement = z.literal('');

export function ChangePassword(): ReactNode {
  const client = useSessionState((state) => state.client);
  const next = useRef<TextInput>(null);
  const form = useCallForm({ password: '', newPassword: '' }, accountInputs.changePassword, async (body, leave) => {
    await client.call('POST', '/auth/password', acknowledgement, { body });
    toast('Password changed');
    leave();
  });
  return (
    <Page title="Change password" subtitle="Needs the network" footer={<CallButton label="Save" form={form} />}>
      <TextField
        kind="password"
        label="Current password"
        {...form.field('password')}
        onSubmit={() => next.current?.focus()}
      />
      <NewPasswordField ref={next} label="New password" {...form.field('newPassword')} onSubmit={form.submit} />
    </Page>
  );
}
