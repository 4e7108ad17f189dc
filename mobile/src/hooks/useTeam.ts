import { invitesReply, teamMember, type OpenInvite, type TeamMember } from '@dairy/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useSessionState } from './useSession';

const teamReply = z.object({ items: z.array(teamMember) });

/** The present members, each with login and last sync. Only the owner may ask, and it needs the network. */
export function useTeam(): UseQueryResult<TeamMember[]> {
  const client = useSessionState((state) => state.client);
  return useQuery({
    queryKey: ['team'],
    queryFn: async () => (await client.call('GET', '/members', teamReply)).items.filter(({ active }) => active),
  });
}

export function useOpenInvites(): UseQueryResult<OpenInvite[]> {
  const client = useSessionState((state) => state.client);
  return useQuery({
    queryKey: ['invites'],
    queryFn: async () => (await client.call('GET', '/invites', invitesReply)).items,
  });
}
