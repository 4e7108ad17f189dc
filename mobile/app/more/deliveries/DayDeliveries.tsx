import { placeOnRoute, showOrders, t, type Order } from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, Choice, DayField, Heading, NoneYet, Page, RowList, Split } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useRowsById, useUnsettled } from '@/src/hooks/useRecords';
import { useDriverOf } from '@/src/hooks/useRound';
import { useToday, useWork } from '@/src/hooks/useSession';
import { AssignSheet } from './AssignSheet';
import { DeliveryRow } from './DeliveryRow';

const EVERYBODY = 'all';

/** Today's list also has whatever is overdue. */
export function DayDeliveries({ tabs }: { tabs: ReactNode }): ReactNode {
  const { syncNow } = useWork();
  const names = useNames();
  const today = useToday();
  const [pickedDay, setDay] = useState<string>();
  const day = pickedDay ?? today;
  const [pickedDriver, setDriver] = useState(EVERYBODY);
  const [picked, setPicked] = useState<string[]>();
  const [assigning, setAssigning] = useState<string[]>();
  const unsettled = useUnsettled('orders');
  const customers = useRowsById('customers');
  const driverOf = useDriverOf();
  const ofDay = useMemo(
    () =>
      sortBy(
        unsettled.filter(({ date }) => (day === today ? date <= day : date === day)),
        [
          'date',
          ({ customerId }: Order): number => placeOnRoute(customers.get(customerId ?? '')),
          ({ customerId }): string => names.customer(customerId),
          'id',
        ],
      ),
    [unsettled, day, today, customers, names],
  );
  const drivers = sortBy(
    uniq(ofDay.map(driverOf)).map((value) => ({ value, label: value ? names.member(value) : t('Not assigned') })),
    'label',
  );
  const driver = drivers.some(({ value }) => value === pickedDriver) ? pickedDriver : EVERYBODY;
  const orders = ofDay.filter((order) => driver === EVERYBODY || driverOf(order) === driver);
  const shownIds = orders.map(({ id }) => id);
  const isPicked = new Set(picked);
  const chosen = shownIds.filter((id) => isPicked.has(id));
  const toAssign = orders.filter(({ status }) => status !== 'assigned').length;

  const footer = picked ? (
    <Split minWidth={130}>
      <Button variant="outline" label={t('Cancel')} onPress={() => setPicked(undefined)} />
      <Button
        label={t('Assign {{total}} to…', { total: chosen.length })}
        disabled={chosen.length === 0}
        onPress={() => setAssigning(chosen)}
      />
    </Split>
  ) : (
    <Split minWidth={130}>
      <Button variant="outline" label={t('Pick some')} onPress={() => setPicked([])} />
      <Button
        variant="outline"
        label={t('Assign all {{total}}', { total: orders.length })}
        onPress={() => setAssigning(shownIds)}
      />
    </Split>
  );

  return (
    <Page title={t('Deliveries')} scroll={false} above={tabs} footer={orders.length > 1 && footer}>
      <RowList
        data={orders}
        keyOf={({ id }) => id}
        onRefresh={syncNow}
        renderRow={(order) => (
          <DeliveryRow
            order={order}
            names={names}
            overdue={order.date < today}
            onAssign={() => setAssigning([order.id])}
            picking={
              picked && orders.length > 1
                ? { isPicked: isPicked.has(order.id), toggle: () => setPicked(xor(picked, [order.id])) }
                : undefined
            }
          />
        )}
        header={
          <>
            <DayField hideLabel label={t('Date')} value={day} onChange={setDay} />
            {drivers.length > 1 && (
              <Choice
                variant="chips"
                label={t('Driver')}
                options={[{ value: EVERYBODY, label: t('All') }, ...drivers]}
                value={driver}
                onChange={setDriver}
              />
            )}
            {orders.length > 0 && (
              <Heading
                title={showOrders(orders.length)}
                trailing={toAssign ? t('{{total}} to assign', { total: toAssign }) : t('All assigned')}
              />
            )}
          </>
        }
        empty={
          <NoneYet
            icon="truck-outline"
            title={t('Nothing to deliver')}
            message={t('Orders for this day appear here once you take them in Sales.')}
          />
        }
      />
      {assigning && (
        <AssignSheet
          orderIds={assigning}
          onClose={() => setAssigning(undefined)}
          onAssigned={() => setPicked(undefined)}
        />
      )}
    </Page>
  );
}
