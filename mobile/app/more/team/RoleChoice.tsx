import { t, type Role } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Choice, optionsOf } from '@/components';
import { ROLE_DUTIES, ROLE_NAMES } from './roles';

export function RoleChoice(field: { value: Role; onChange(role: Role): void; error?: string }): ReactNode {
  return <Choice label={t('Role')} options={optionsOf(ROLE_NAMES)} help={t(ROLE_DUTIES[field.value])} {...field} />;
}
