import { msg, type Role } from '@dairy/domain';

export const ROLE_NAMES: Record<Role, string> = {
  operator: msg('Operator'),
  delivery: msg('Delivery'),
  owner: msg('Owner'),
};

export const ROLE_DUTIES: Record<Role, string> = {
  operator: msg('Records today’s milk and keeps the supplier list.'),
  delivery: msg('Sees only their own deliveries, and marks each one.'),
  owner: msg('Can do all that you can, including prices, finance and the team.'),
};
