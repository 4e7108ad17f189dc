import type { Role } from '@dairy/domain';

export const ROLE_WORDS: Record<Role, { name: string; duties: string }> = {
  operator: { name: 'Operator', duties: 'Records today’s milk and keeps the supplier list.' },
  delivery: { name: 'Delivery', duties: 'Sees only their own deliveries, and marks each one.' },
  owner: { name: 'Owner', duties: 'Can do all that you can, including prices, finance and the team.' },
};
