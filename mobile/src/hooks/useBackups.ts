import { backupsReply, HOUR_MS, type BackupsReply } from '@dairy/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSessionState } from './useSession';

/** Only the owner may ask, and it needs the network. The answer changes once a day. */
export function useBackups(): UseQueryResult<BackupsReply> {
  const client = useSessionState((state) => state.client);
  return useQuery({
    queryKey: ['backups'],
    queryFn: () => client.call('GET', '/backups', backupsReply),
    refetchInterval: HOUR_MS,
  });
}
