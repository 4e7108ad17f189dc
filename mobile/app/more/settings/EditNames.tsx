import { accountInputs, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { CallButton, Page, TextField } from '@/components';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useSession, useSessionState, useWork } from '@/src/hooks/useSession';
import { BusinessFields } from '../../auth/fields';

export function EditMyName(): ReactNode {
  const session = useSession();
  const name = useSessionState(({ me }) => me?.member?.name ?? '');
  const form = useCallForm({ name }, accountInputs.editMe, (body, leave) => session.edit('/me', body).then(leave));
  return (
    <Page
      title={t('Your name')}
      subtitle={t('Needs the network')}
      footer={<CallButton label={t('Save')} form={form} />}
    >
      <TextField
        label={t('Your name')}
        autoCapitalize="words"
        returnKeyType="go"
        {...form.field('name')}
        onSubmit={form.submit}
      />
    </Page>
  );
}

export function EditBusiness(): ReactNode {
  const session = useSession();
  const { name, city } = useWork().business;
  const form = useCallForm({ name, city }, accountInputs.editBusiness, (body, leave) =>
    session.edit('/business', body).then(leave),
  );
  return (
    <Page title={t('Business')} subtitle={t('Needs the network')} footer={<CallButton label={t('Save')} form={form} />}>
      <BusinessFields form={form} />
    </Page>
  );
}
