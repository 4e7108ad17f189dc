import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Blank, Page } from '@/components';
import { useSession } from '@/src/hooks/useSession';

export function StorageFailed(): ReactNode {
  const session = useSession();
  return (
    <Page title={t('Dairy Management')} centred>
      <Blank
        danger
        title={t('The phone’s storage cannot be read')}
        message={t('Nothing has been deleted. Free some space or restart the phone, then try again.')}
        action={{ label: t('Try again'), onPress: () => session.start() }}
      />
    </Page>
  );
}
