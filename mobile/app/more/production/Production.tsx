import { showDay, showQuantity, toApi, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import { useMemo, type ReactNode } from 'react';
import { ListRow, NoneYet, Page, RowList, ShowEarlier, SyncBadge } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useRecent } from '@/src/hooks/useRecent';
import { useWork } from '@/src/hooks/useSession';

export function Production(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const names = useNames();
  const recent = useRecent('batches');
  const batches = useMemo(() => orderBy(recent.rows, ['date', 'productId', 'id'], ['desc']), [recent.rows]);
  return (
    <Page
      title={t('Production')}
      scroll={false}
      add={{ label: t('New batch'), onPress: () => navigation.navigate('BatchForm') }}
    >
      <RowList
        data={batches}
        keyOf={({ id }) => id}
        onRefresh={syncNow}
        renderRow={(batch) => (
          <ListRow
            testID="batch"
            title={names.product(batch.productId)}
            detail={[showDay(batch.date), batch.note].filter(Boolean).join(' · ')}
            value={names.quantity({ productId: batch.productId, qty: batch.qtyProduced })}
            subValue={t('from {{litres}}', { litres: showQuantity(batch.milkLitresUsed) })}
            tags={<SyncBadge id={batch.id} />}
            onPress={() =>
              navigation.navigate('BatchForm', {
                targetId: batch.id,
                basis: batch.date < recent.cached.from ? toApi('batches', batch) : undefined,
              })
            }
          />
        )}
        footer={<ShowEarlier of={recent} />}
        empty={
          <NoneYet
            icon="factory"
            unless={recent.incomplete}
            title={t('No batches')}
            message={t('Tap + when milk is packed or made into a product. That adds it to stock.')}
          />
        }
      />
    </Page>
  );
}
