import { msg, t } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { Choice, optionsOf, Page } from '@/components';
import { DayDeliveries } from './DayDeliveries';
import { DeliveryHistory } from './DeliveryHistory';

const DELIVERY_VIEWS = { day: msg('To deliver'), history: msg('History') };

export function Deliveries(): ReactNode {
  const [view, setView] = useState('day');
  const tabs = (
    <Choice variant="tabs" label={t('View')} options={optionsOf(DELIVERY_VIEWS)} value={view} onChange={setView} />
  );
  if (view === 'day') return <DayDeliveries tabs={tabs} />;
  return (
    <Page title={t('Deliveries')} scroll={false} above={tabs}>
      <DeliveryHistory />
    </Page>
  );
}
