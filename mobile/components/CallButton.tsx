import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { CallForm } from '@/src/hooks/useCallForm';
import { Button } from './Button';
import { Notice } from './Notice';

interface CallButtonProps {
  label: string;
  form: Pick<CallForm<object>, 'error' | 'busy' | 'submit'>;
}

/** The button of a form that needs the network, under any failure and the way to try again. */
export function CallButton({ label, form }: CallButtonProps): ReactNode {
  return (
    <>
      <Notice danger text={form.error} action={{ label: t('Try again'), onPress: form.submit }} />
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
