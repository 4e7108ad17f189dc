import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Notice, type NextStep } from './Notice';
import { Page } from './Page';

interface FormPageProps {
  title: string;
  subtitle?: string;
  form: { error: string | undefined; refusal: string | undefined };
  save: NextStep;
  /** A bin in the header. */
  remove?: NextStep;
  /** The live sum, above the button. */
  working?: ReactNode;
  children: ReactNode;
}

/** A form whose button is pinned to the bottom. A refusal shows beside the button, where it cannot be scrolled away. */
export function FormPage({ form, save, remove, working, children, ...header }: FormPageProps): ReactNode {
  return (
    <Page
      {...header}
      actions={remove && <IconButton icon="trash-can-outline" {...remove} />}
      footer={
        <>
          {form.error ? <Notice danger text={form.error} /> : working}
          <Button {...save} />
        </>
      }
    >
      <Notice danger text={form.refusal && t('Not accepted: {{reason}}', { reason: form.refusal })} />
      {children}
    </Page>
  );
}
