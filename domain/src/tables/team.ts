import { flag, instant, oneOf, orNull, text } from '../columns';
import { base } from './common';

export const ROLES = ['owner', 'operator', 'delivery'] as const;

export const teamTables = {
  members: {
    ...base,
    userId: text,
    name: text,
    role: oneOf(ROLES),
    active: flag,
    /** When a change of role last took each kind of work from the member. */
    operatorUntil: orNull(instant),
    deliveryUntil: orNull(instant),
  },
};
