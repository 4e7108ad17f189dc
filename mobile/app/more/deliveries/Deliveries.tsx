import { useState, type ReactNode } from 'react';
import { Choice, Page } from '@/components';
import { DayDeliveries } from './DayDeliveries';
import { DeliveryHistory } from './DeliveryHistory';

const DELIVERY_VIEWS = [
  { value: 'day', label: 'To deliver' },
  { value: 'history', label: 'History' },
];

export function Deliveries(): ReactNode {
  const [view, setView] = useState('day');
  return (
    <Page
      title="Deliveries"
      scroll={false}
      above={<Choice variant="tabs" label="View" options={DELIVERY_VIEWS} value={view} onChange={setView} />}
    >
      {view === 'day' ? <DayDeliveries /> : <DeliveryHistory />}
    </Page>
  );
}
