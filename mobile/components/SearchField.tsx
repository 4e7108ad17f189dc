import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** Fewer rows than this are quicker to scroll through than to search. */
export const SEARCH_FROM = 10;

export function SearchField({
  label = t('Search'),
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
      trailing={field.value !== '' && <IconButton icon="close" label={t('Clear')} onPress={() => field.onChange('')} />}
      {...field}
    />
  );
}
