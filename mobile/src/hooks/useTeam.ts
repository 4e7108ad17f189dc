import { invitesReply, teamMember, type OpenInvite, type TeamMember } from '@dairy/domain';
import { z } from 'zod';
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

export function useOpenInvites(): ServerRead<OpenInvite[]> {
  return useServerRead(['invites'], async (client) => (await client.call('GET', '/invites', invitesReply)).items, {
    again: 'onOpening',
  });
}
