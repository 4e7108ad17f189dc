import { MILK_TYPE_NAMES, t, type Supplier } from '@dairy/domain';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components';

/** Names repeat, so a supplier always has their number and village with them. */
export function SupplierRow({ supplier, ...row }: { supplier: Supplier } & Omit<ListRowProps, 'title'>): ReactNode {
  const { number, name, village, milkType } = supplier;
  const detail = [village, t(MILK_TYPE_NAMES[milkType])].filter(Boolean).join(' · ');
  return <ListRow avatar={{ text: number }} title={name} detail={detail} {...row} />;
}
