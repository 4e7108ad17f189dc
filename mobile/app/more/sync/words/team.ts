import { msg, t } from '@dairy/domain';
import { ROLE_NAMES } from '../../team/roles';
import type { AreaRows, AreaWrites } from './kinds';

export const teamWrites = {
  changeRole: { title: msg('Role changed') },
  removeMember: { title: msg('Member removed') },
} satisfies AreaWrites;

export const teamRows: AreaRows = {
  members: { icon: 'account-key-outline', facts: ({ name, role }) => [name, t(ROLE_NAMES[role])] },
};
