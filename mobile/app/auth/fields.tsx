import { t } from '@dairy/domain';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '@/components';
import type { CallForm } from '@/src/hooks/useCallForm';

export function LoginField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return <TextField pill kind="email" autoComplete="username" label={t('Phone or e-mail')} {...props} />;
}

export function NewPasswordField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      kind="password"
      autoComplete="new-password"
      returnKeyType="go"
      help={t('At least 8 characters.')}
      {...props}
    />
  );
}

export function CodeField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return <TextField pill autoCapitalize="characters" autoComplete="one-time-code" label={t('Code')} {...props} />;
}

export function BusinessFields({
  form,
}: {
  form: Pick<CallForm<{ name: string; city: string }>, 'field' | 'submit'>;
}): ReactNode {
  const city = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label={t('Business name')}
        autoCapitalize="words"
        {...form.field('name')}
        onSubmit={() => city.current?.focus()}
      />
      <TextField
        ref={city}
        label={t('City')}
        autoCapitalize="words"
        returnKeyType="go"
        {...form.field('city')}
        onSubmit={form.submit}
      />
    </>
  );
}
