import type { Business } from '@dairy/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import type { SessionState } from '@/src/auth/session';
import { LowStockNotifier } from '@/src/hooks/useAlerts';
import { WorkContext } from '@/src/hooks/useSession';
import { useSyncing } from '@/src/hooks/useSyncing';
import { Banners } from './more/sync/Banners';
import { Tabs } from './Tabs';

type WorkspaceProps = NonNullable<SessionState['work']> & { business: Business };

/** A member's app. It is mounted afresh for each user and business, so nothing carries over between them. */
export function Workspace({ local, syncer, business }: WorkspaceProps): ReactNode {
  const { role } = local.actor;
  const syncNow = useSyncing(local, syncer);
  const work = useMemo(() => ({ local, business, role, syncNow }), [local, business, role, syncNow]);
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 60_000 } } }),
  );
  return (
    <WorkContext value={work}>
      <QueryClientProvider client={queries}>
        <Banners>
          <Tabs role={role} />
        </Banners>
        {role === 'owner' && <LowStockNotifier />}
      </QueryClientProvider>
    </WorkContext>
  );
}
