import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components';

export function LoginField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return <TextField pill kind="email" autoComplete="username" label="Phone or e-mail" {...props} />;
}

export function NewPasswordField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      kind="password"
      autoComplete="new-password"
      returnKeyType="go"
      help="At least 8 characters."
      {...props}
    />
  );
}

export function CodeField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return <TextField pill autoCapitalize="characters" autoComplete="one-time-code" label="Code" {...props} />;
}
