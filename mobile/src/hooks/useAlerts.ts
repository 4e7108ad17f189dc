import { useEffect, useMemo } from 'react';
import { announceAlerts } from '@/src/offline/announce';
import { localAlertChannel, type AlertChannel } from '@/src/platform/alerts';
import { useWork } from './useSession';

export function useAlertChannel(): AlertChannel {
  const { books } = useWork();
  return useMemo(() => localAlertChannel(() => books.state.getState().ledger), [books]);
}

/** Mounted for owners, it turns each new low-stock alert into one notification. */
export function LowStockNotifier(): null {
  const { books } = useWork();
  const channel = useAlertChannel();
  useEffect(() => announceAlerts(books, channel), [books, channel]);
  return null;
}
