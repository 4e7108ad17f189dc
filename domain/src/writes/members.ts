import { z } from 'zod';
import { OWNER } from '../access';
import { msg } from '../language/translate';
import { brokenRule, notFound } from '../refusal';
import type { Member } from '../tables';
import { defineRule } from '../write';
import { reopenStops } from './deliveries';

export const removeMember = defineRule({
  roles: OWNER,
  table: 'members',
  input: z.object({}),
  async run(context): Promise<Member> {
    const member = await context.need('members', context.targetId);
    if (!member.active) throw notFound('members');
    if (member.role === 'owner' && (await context.read.find('members', { role: 'owner', active: true })).length === 1) {
      throw brokenRule('last_owner', msg('The last owner cannot be removed.'));
    }
    await reopenStops(context, member.id);
    return context.update('members', member, { active: false });
  },
});
