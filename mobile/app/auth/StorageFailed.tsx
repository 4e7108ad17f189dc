import type { ReactNode } from 'react';
import { Blank, Page } from '@/components';
import { useSession } from '@/src/hooks/useSession';

export function StorageFailed(): ReactNode {
  const session = useSession();
  return (
    <Page title="Dairy Management" centred>
      <Blank
        danger
        title="The phone’s storage cannot be read"
        message="Nothing has been deleted. Free some space or restart the phone, then try again."
        action={{ label: 'Try again', onPress: () => session.start() }}
      />
    </Page>
  );
}
