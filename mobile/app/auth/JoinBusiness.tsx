import { accountInputs, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { CallButton, Page } from '@/components';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useSession, useSessionState } from '@/src/hooks/useSession';
import { CodeField } from './fields';

export function JoinBusiness(): ReactNode {
  const session = useSession();
  const login = useSessionState(({ me }) => me?.user.login ?? '');
  const form = useCallForm({ code: '' }, accountInputs.acceptInvite, (body) => session.join('/invites/accept', body));
  return (
    <Page title={t('Join with a code')} footer={<CallButton label={t('Join')} form={form} />}>
      <CodeField
        autoFocus
        returnKeyType="go"
        help={t('Ask the owner to invite {{login}} and send you the code.', { login })}
        {...form.field('code')}
        onSubmit={form.submit}
      />
    </Page>
  );
}
