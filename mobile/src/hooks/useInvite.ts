import { create } from 'zustand';
import { readInviteLink, type InviteLink } from '@/src/auth/inviteLink';

/** The invite whose link was opened, until it is accepted or put aside. */
export const useInvite = create<{ invite?: InviteLink }>(() => ({}));

/** False if the text is no invite. */
export function openInvite(link: string): boolean {
  const invite = readInviteLink(link);
  if (invite) useInvite.setState({ invite });
  return !!invite;
}

export function closeInvite(): void {
  useInvite.setState({ invite: undefined });
}
