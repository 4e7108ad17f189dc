import { accountInputs, t } from '@dairy/domain';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { CallButton, Page, TextField } from '@/components';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useSession } from '@/src/hooks/useSession';
import { LoginField, NewPasswordField } from './fields';

export function SignUp(): ReactNode {
  const session = useSession();
  const login = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const form = useCallForm({ name: '', login: '', password: '' }, accountInputs.signUp, (body) =>
    session.enter('/auth/signup', body),
  );
  return (
    <Page
      title={t('Create an account')}
      subtitle={t('For owners and staff')}
      footer={<CallButton label={t('Sign up')} form={form} />}
    >
      <TextField
        pill
        label={t('Your name')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('name')}
        onSubmit={() => login.current?.focus()}
      />
      <LoginField
        ref={login}
        help={t('If you were invited, use the one in the invitation.')}
        {...form.field('login')}
        onSubmit={() => password.current?.focus()}
      />
      <NewPasswordField pill ref={password} label={t('Password')} {...form.field('password')} onSubmit={form.submit} />
    </Page>
  );
}
