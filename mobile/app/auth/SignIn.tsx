import { accountInputs, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button, CallButton, Column, LanguageChoice, Notice, Page, Tag, TextField } from '@/components';
import { space } from '@/constants/tokens';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useSession, useSessionState } from '@/src/hooks/useSession';
import { useLanguage } from '@/src/language';
import { LoginField } from './fields';
import { Mark } from './Mark';
import { PlainHttpNotice } from './PlainHttpNotice';

export function SignIn(): ReactNode {
  // Drawn again in another language, with what was typed.
  useLanguage((state) => state.screens);
  const navigation = useNavigation();
  const session = useSession();
  const address = useSessionState((state) => state.address);
  const expired = useSessionState((state) => state.expired);
  const password = useRef<TextInput>(null);
  const form = useCallForm({ login: '', password: '' }, accountInputs.signIn, (body) =>
    session.enter('/auth/signin', body),
  );
  return (
    <Page centred>
      <Column style={{ width: '100%', maxWidth: 400, alignSelf: 'center', paddingHorizontal: space.sm }}>
        <Mark />
        <LanguageChoice of="screens" label={t('Language')} hideLabel />
        <Notice text={expired ? t('Your session has ended. Your unsent entries are kept.') : null} />
        <LoginField {...form.field('login')} onSubmit={() => password.current?.focus()} />
        <TextField
          pill
          ref={password}
          kind="password"
          label={t('Password')}
          returnKeyType="go"
          {...form.field('password')}
          onSubmit={form.submit}
        />
        <CallButton label={t('Sign in')} form={form} />
        <PlainHttpNotice address={form.error && address} />
        <Button variant="outline" label={t('Create an account')} onPress={() => navigation.navigate('SignUp')} />
        <Column gap={0} style={{ alignItems: 'center' }}>
          <Button
            variant="link"
            label={t('Forgot it? Reset with a code')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
          <Tag
            icon="server-network"
            label={t('Server: {{address}}', { address: address.replace(/^https?:\/\//, '') })}
            onPress={() => navigation.navigate('ServerAddress')}
          />
        </Column>
      </Column>
    </Page>
  );
}
