import { invitesReply, teamMember, type DayRange, type Instant, type OpenInvite, type TeamMember } from '@dairy/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';
import { upToDateFrom } from './useRangeNotes';
import { useSyncStatus } from './useRecords';
import { useServerRead, type ServerRead } from './useServerRead';

const teamReply = z.object({ items: z.array(teamMember) });

/** The present members, each with login and last sync. Only the owner may ask, and it needs the network. */
export function useTeam(): ServerRead<TeamMember[]> {
  return useServerRead(
    ['team'],
    async (client) => (await client.call('GET', '/members', teamReply)).items.filter(({ active }) => active),
    { again: 'onOpening' },
  );
}

/** The team, asked for again after each of this phone's syncs. One who last synced before `upToDate` may hold more of the range. */
export function useLastSyncs(range: DayRange): ServerRead<TeamMember[]> & { upToDate: Instant } {
  const team = useTeam();
  const { retry } = team;
  const ownSyncAt = useSyncStatus(({ lastSyncAt }) => lastSyncAt ?? 0);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void retry({ cancelRefetch: false });
  }, [isFocused, ownSyncAt, retry]);
  return { ...team, upToDate: upToDateFrom(range, ownSyncAt) };
}

export function useOpenInvites(): ServerRead<OpenInvite[]> {
  return useServerRead(['invites'], async (client) => (await client.call('GET', '/invites', invitesReply)).items, {
    again: 'onOpening',
  });
}
