import { accountInputs, t } from '@dairy/domain';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { CallButton, Notice, Page, TextField, toast } from '@/components';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useSessionState } from '@/src/hooks/useSession';
import { noContent } from '@/src/services/client';
import { NewPasswordField } from '../../auth/fields';

export function ChangePassword(): ReactNode {
  const client = useSessionState((state) => state.client);
  const next = useRef<TextInput>(null);
  const form = useCallForm({ password: '', newPassword: '' }, accountInputs.changePassword, async (body, leave) => {
    await client.call('POST', '/auth/password', noContent, { body });
    toast(t('Password changed'));
    leave();
  });
  return (
    <Page
      title={t('Change password')}
      subtitle={t('Needs the network')}
      footer={<CallButton label={t('Save')} form={form} />}
    >
      <TextField
        kind="password"
        label={t('Current password')}
        {...form.field('password')}
        onSubmit={() => next.current?.focus()}
      />
      <NewPasswordField ref={next} label={t('New password')} {...form.field('newPassword')} onSubmit={form.submit} />
      <Notice
        text={form.error && t('Without an answer, the password may or may not have changed. It is safe to try again.')}
      />
    </Page>
  );
}
