import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Blank } from './Blank';
import { Page } from './Page';

/** The page of a record that left the phone while it was open. */
export function Gone({ title }: { title: string }): ReactNode {
  return (
    <Page title={title}>
      <Blank title={t('No longer here')} message={t('It was deleted, or the server did not accept it.')} />
    </Page>
  );
}
