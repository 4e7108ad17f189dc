import { showInstant, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ListRow, NoneYet, Notice, Page, RowList, ShowEarlier, toast } from '@/components';
import { useAlertChannel } from '@/src/hooks/useAlerts';
import { useRecent } from '@/src/hooks/useRecent';
import { useRowsById } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { alertWords } from '@/src/platform/alerts';

export function Alerts(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const channel = useAlertChannel();
  const products = useRowsById('products');
  const recent = useRecent('alerts');
  const alerts = useMemo(() => orderBy(recent.rows, 'at', 'desc'), [recent.rows]);
  const [permitted, setPermitted] = useState(true);
  useEffect(() => void channel.isPermitted().then(setPermitted), [channel]);

  async function turnOn(): Promise<void> {
    if (await channel.requestPermission()) setPermitted(true);
    else toast(t('Allow notifications for this app in the phone’s settings.'));
  }

  return (
    <Page
      title={t('Alerts')}
      scroll={false}
      above={
        !permitted && (
          <Notice
            icon="bell-off-outline"
            text={t('Notifications are off, so alerts show only here.')}
            action={{ label: t('Turn on'), onPress: turnOn }}
          />
        )
      }
    >
      <RowList
        data={alerts}
        keyOf={({ id }) => id}
        onRefresh={syncNow}
        renderRow={(alert) => {
          const { title, body } = alertWords(alert, products.get(alert.productId));
          return (
            <ListRow
              testID="alert"
              avatar={{ icon: 'alert-outline', danger: true }}
              title={title}
              detail={`${body}\n${showInstant(alert.at)}`}
              onPress={() => navigation.navigate('ProductDetail', { productId: alert.productId })}
            />
          );
        }}
        footer={<ShowEarlier of={recent} />}
        empty={
          <NoneYet
            icon="bell-outline"
            unless={recent.incomplete}
            title={t('No alerts')}
            message={t('One appears here when a product falls to its low-stock threshold.')}
          />
        }
      />
    </Page>
  );
}
