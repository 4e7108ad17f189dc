import { accountInputs, type Me } from '@dairy/domain';
import { z } from 'zod';
import { addressInput } from '@/src/services/address';

const { acceptInvite, invite } = accountInputs;
const inviteLink = z.object({
  ...addressInput.shape,
  ...acceptInvite.shape,
  ...invite.omit({ role: true }).shape,
  /** The start of the business's id. */
  to: z.string().min(1),
});

export type InviteLink = z.output<typeof inviteLink>;

/** Every letter makes the QR code denser, and the server has the whole name anyway. */
const NAME_LETTERS = 20;

/** The details follow a `#`, which a browser sends to no server and puts in no referrer. */
export function writeInviteLink({ address, code, login, name, to }: InviteLink): string {
  // The code is last, since chat apps drop a link's final punctuation.
  const details = { to: to.slice(0, 8), name: [...name].slice(0, NAME_LETTERS).join(''), login, code };
  return `${address}/app/#${new URLSearchParams(details)}`;
}

export function readInviteLink(link: string): InviteLink | undefined {
  const [address, details = ''] = link.trim().split('#');
  return inviteLink.safeParse({ ...Object.fromEntries(new URLSearchParams(details)), address }).data;
}

/** People keep the link, and open the app with it long after they have joined. */
export function isAccepted({ login, to }: InviteLink, me: Me | null): boolean {
  return me?.user.login === login && !!me.business?.id.startsWith(to);
}
