import { accountInputs } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Notice, Page, TextField } from '@/components';
import { useForm } from '@/src/hooks/useForm';
import { useSession } from '@/src/hooks/useSession';

export function SignIn(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const form = useForm({ login: '', password: '' });
  const submit = (): Promise<unknown> =>
    form.send(accountInputs.signIn, form.values, (body) => session.enter('/auth/signin', body));
  return (
    <Page title="Dairy Management" centred>
      <TextField pill kind="email" label="Phone or e-mail" {...form.field('login')} />
      <TextField pill kind="password" label="Password" {...form.field('password')} onSubmit={submit} />
      <Notice danger text={form.error} />
      <Button label="Sign in" onPress={submit} />
      <Button variant="link" label="Create an account" onPress={() => navigation.navigate('SignUp')} />
    </Page>
  );
}
