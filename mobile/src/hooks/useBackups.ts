import { backupsReply, HOUR_MS, type BackupsReply } from '@dairy/domain';
import { useServerRead, type ServerRead } from './useServerRead';

/** Only the owner may ask, and it needs the network. The answer changes once a day. */
export function useBackups(): ServerRead<BackupsReply> {
  return useServerRead(['backups'], (client) => client.call('GET', '/backups', backupsReply), { again: HOUR_MS });
}
