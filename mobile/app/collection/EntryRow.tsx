import { isDisputed, showMoney, showPercent, showQuantity, t, type Collection, type Supplier } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { DisputedTag, ListRow, SyncBadge, Tag } from '@/components';
import { aimAt } from '@/src/counter/start';
import { useOpenDisputes } from '@/src/hooks/useDisputes';
import { useIsWaiting } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';

/** What the owner should know about an entry before paying for it. */
export function marksOf({ changedBy, rateOverride, syncedLate }: Collection): string[] {
  return [
    changedBy !== null && t('edited'),
    rateOverride !== null && t('typed rate'),
    syncedLate && t('synced late'),
  ].filter((mark) => mark !== false);
}

export const EntryRow = memo(function EntryRow({
  entry,
  supplier,
}: {
  entry: Collection;
  supplier?: Supplier;
}): ReactNode {
  const navigation = useNavigation();
  const { local, role } = useWork();
  const waiting = useIsWaiting(entry.id);
  const disputed = isDisputed(useOpenDisputes(), entry);
  const marks = role === 'owner' ? marksOf(entry) : [];

  function open(): void {
    navigation.navigate('EntryDetail', { entryId: entry.id, basis: aimAt(local, entry).basis });
  }

  return (
    <ListRow
      testID="entry"
      avatar={{ text: supplier?.number ?? '?' }}
      title={supplier?.name ?? t('Unknown supplier')}
      detail={[supplier?.village, `${showPercent(entry.fatPct)} / ${showPercent(entry.snfPct)}`]
        .filter(Boolean)
        .join(' · ')}
      value={showQuantity(entry.litres)}
      subValue={showMoney(entry.amount)}
      tags={
        (waiting || disputed || marks.length > 0) && (
          <>
            <SyncBadge id={entry.id} />
            <DisputedTag entry={entry} />
            {marks.map((mark) => (
              <Tag key={mark} label={mark} />
            ))}
          </>
        )
      }
      onPress={open}
    />
  );
});
