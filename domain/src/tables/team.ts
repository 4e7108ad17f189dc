import { flag, oneOf, text } from '../columns';
import { base } from './common';

export const ROLES = ['owner', 'operator', 'delivery'] as const;

export const teamTables = {
  members: { ...base, userId: text, name: text, role: oneOf(ROLES), active: flag },
};
