import { accountInputs } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button, Notice, Page, TextField } from '@/components';
import { useForm } from '@/src/hooks/useForm';
import { useSession } from '@/src/hooks/useSession';

export function SignUp(): ReactNode {
  const session = useSession();
  const form = useForm({ name: '', login: '', password: '' });
  const submit = (): Promise<unknown> =>
    form.send(accountInputs.signUp, form.values, (body) => session.enter('/auth/signup', body));
  return (
    <Page title="Create an account" footer={<Button label="Sign up" onPress={submit} />}>
      <TextField pill label="Your name" {...form.field('name')} />
      <TextField pill kind="email" label="Phone or e-mail" {...form.field('login')} />
      <TextField
        pill
        kind="password"
        label="Password"
        help="At least 8 characters."
        {...form.field('password')}
        onSubmit={submit}
      />
      <Notice danger text={form.error} />
    </Page>
  );
}
