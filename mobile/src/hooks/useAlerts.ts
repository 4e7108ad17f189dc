import { useEffect, useMemo } from 'react';
import { announceAlerts } from '@/src/offline/announce';
import { localAlertChannel, type AlertChannel } from '@/src/platform/alerts';
import { useWork } from './useSession';

export function useAlertChannel(): AlertChannel {
  const { local } = useWork();
  return useMemo(() => localAlertChannel(() => local.state.getState().records), [local]);
}

/** Mounted for owners, it turns each new low-stock alert into one notification. */
export function LowStockNotifier(): null {
  const { local } = useWork();
  const channel = useAlertChannel();
  useEffect(() => announceAlerts(local, channel), [local, channel]);
  return null;
}
