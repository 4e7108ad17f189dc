import {
  disputedMilk,
  isDisputed,
  showShiftSlot,
  showSupplier,
  t,
  type Collection,
  type DayRange,
  type Dispute,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOpenDisputes } from '@/src/hooks/useDisputes';
import { useRow, useRowsById } from '@/src/hooks/useRecords';
import { Notice } from './Notice';
import { Tag } from './Tag';

const MOST_NAMED = 10;

/** Shown while the owner has still to rule on this entry or stop. */
export function DisputedTag({ entry, stopId }: { entry?: Collection; stopId?: string | null }): ReactNode {
  const navigation = useNavigation();
  const disputes = useOpenDisputes();
  // The order may have gone to another stop since.
  const orderId = useRow('assignments', stopId)?.orderId;
  const isOnStop = ({ recordId, delivery }: Dispute): boolean =>
    !!delivery && (recordId === stopId || delivery.orderId === orderId);
  return (
    (entry ? isDisputed(disputes, entry) : disputes.some(isOnStop)) && (
      <Tag danger icon="scale-balance" label={t('disputed')} onPress={() => navigation.navigate('Disputes')} />
    )
  );
}

/** Names the entries of a range whose figures may still change by the owner's ruling. */
export function DisputedNotice({ range, supplierIds }: { range: DayRange; supplierIds?: string[] }): ReactNode {
  const navigation = useNavigation();
  const suppliers = useRowsById('suppliers');
  const entries = disputedMilk(useOpenDisputes(), range).filter(
    (it) => !supplierIds || supplierIds.includes(it.supplierId),
  );
  if (entries.length === 0) return null;
  const named = entries.slice(0, MOST_NAMED).map((entry) => {
    const supplier = suppliers.get(entry.supplierId);
    return [supplier && showSupplier(supplier), showShiftSlot(entry)].filter(Boolean).join(' · ');
  });
  const heading = t('{{count}} entries are disputed, so these figures may change.', {
    count: entries.length,
    one: '{{count}} entry is disputed, so these figures may change.',
  });
  return (
    <Notice
      danger
      icon="scale-balance"
      text={[heading, ...named].join('\n')}
      action={{ label: t('Review'), onPress: () => navigation.navigate('Disputes') }}
    />
  );
}
