import { z } from 'zod';
import { OWNER } from '../access';
import { roleField } from '../accounts';
import { DAY_MS, type Instant } from '../dates';
import { msg } from '../language/translate';
import { brokenRule, notFound } from '../refusal';
import type { Member, Role } from '../tables';
import { defineRule, type Context, type Rule } from '../write';
import { mayDeliver, reopenStops } from './deliveries';

/** Only the phone says when a write was made, so a former role cannot count for ever. */
const FORMER_ROLE_MS = 30 * DAY_MS;

const HELD_UNTIL = { operator: 'operatorUntil', delivery: 'deliveryUntil' } as const;

/** The member in another role, with a note of the work that they could do until now. An owner could do both kinds. */
export function inRole(member: Member, role: Role, at: Instant): Member {
  if (role === member.role) return member;
  const ended = member.role === 'owner' ? Object.values(HELD_UNTIL) : [HELD_UNTIL[member.role]];
  return { ...member, role, ...Object.fromEntries(ended.map((column) => [column, at])) };
}

/**
 * The role that a write is judged by. Work that waited on a phone while its maker's role changed counts under the role
 * that it was done in. An owner's powers never outlast the role.
 */
export function roleFor(member: Member, { roles }: Rule, madeAt: Instant, now: Instant): Role {
  if (roles.includes(member.role)) return member.role;
  const wasHeld = (role: Role): boolean => {
    const until = role !== 'owner' && member[HELD_UNTIL[role]];
    return !!until && madeAt < until && now < until + FORMER_ROLE_MS;
  };
  return roles.find(wasHeld) ?? member.role;
}

/** Stores the change, if it leaves the business an owner, and reopens the stops that the member can no longer make. */
async function changeMember(context: Context, member: Member, changed: Member, lastOwner: string): Promise<Member> {
  const owners = await context.read.find('members', { role: 'owner', active: true });
  if (owners.every(({ id }) => id === member.id) && !(changed.active && changed.role === 'owner')) {
    throw brokenRule('last_owner', lastOwner);
  }
  if (!mayDeliver(changed)) await reopenStops(context, member.id);
  return context.update('members', member, changed);
}

export const removeMember = defineRule({
  roles: OWNER,
  table: 'members',
  needsNetwork: true,
  input: z.object({}),
  async run(context): Promise<Member> {
    const member = await context.need('members', context.targetId);
    // An earlier try may have gone through with its reply lost.
    if (!member.active) return member;
    return changeMember(context, member, { ...member, active: false }, msg('The last owner cannot be removed.'));
  },
});

export const changeRole = defineRule({
  roles: OWNER,
  table: 'members',
  needsNetwork: true,
  input: z.object({ role: roleField }),
  async run(context, { role }): Promise<Member> {
    const member = await context.need('members', context.targetId);
    if (!member.active) throw notFound('members');
    const changed = inRole(member, role, context.madeAt);
    return changeMember(context, member, changed, msg('Make somebody else an owner first.'));
  },
});
