import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField({
  label = 'Search',
  ...field
}: Omit<TextFieldProps, 'label'> & { label?: string }): ReactNode {
  return (
    <TextField
      pill
      hideLabel
      icon="magnify"
      label={label}
      placeholder={label}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={field.value !== '' && <IconButton icon="close" label="Clear" onPress={() => field.onChange('')} />}
      {...field}
    />
  );
}
