import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Choice, Page } from '@/components';
import { OrderList } from './OrderList';
import { Revenue } from './Revenue';

const VIEWS = [
  { value: 'orders', label: 'Orders' },
  { value: 'revenue', label: 'Revenue' },
];

export function SalesHome(): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useState('orders');
  return (
    <Page
      title="Sales"
      scroll={false}
      above={<Choice variant="tabs" label="View" options={VIEWS} value={view} onChange={setView} />}
      fab={view === 'orders' ? { label: 'New order', onPress: () => navigation.navigate('OrderForm') } : undefined}
    >
      {view === 'orders' ? <OrderList /> : <Revenue />}
    </Page>
  );
}
