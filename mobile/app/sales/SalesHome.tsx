import { msg, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Choice, optionsOf, Page } from '@/components';
import { OrderList } from './OrderList';
import { Revenue } from './Revenue';

const VIEWS = { orders: msg('Orders'), revenue: msg('Revenue') };

export function SalesHome(): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useState('orders');
  return (
    <Page
      title={t('Sales')}
      scroll={false}
      above={<Choice variant="tabs" label={t('View')} options={optionsOf(VIEWS)} value={view} onChange={setView} />}
      add={view === 'orders' ? { label: t('New order'), onPress: () => navigation.navigate('OrderForm') } : undefined}
    >
      {view === 'orders' ? <OrderList /> : <Revenue />}
    </Page>
  );
}
