import { accountInputs, t } from '@dairy/domain';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { CallButton, Notice, Page } from '@/components';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useSession } from '@/src/hooks/useSession';
import { CodeField, LoginField, NewPasswordField } from './fields';

export function ResetPassword(): ReactNode {
  const session = useSession();
  const code = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const form = useCallForm({ login: '', code: '', password: '' }, accountInputs.resetPassword, (body) =>
    session.enter('/auth/reset', body),
  );
  return (
    <Page title={t('Reset with a code')} footer={<CallButton label={t('Set password')} form={form} />}>
      <Notice
        text={t(
          'Staff get a reset code from the owner. An owner gets one from whoever runs the server, with the command “dairy reset-password”.',
        )}
      />
      <LoginField {...form.field('login')} onSubmit={() => code.current?.focus()} />
      <CodeField ref={code} {...form.field('code')} onSubmit={() => password.current?.focus()} />
      <NewPasswordField
        pill
        ref={password}
        label={t('New password')}
        {...form.field('password')}
        onSubmit={form.submit}
      />
    </Page>
  );
}
