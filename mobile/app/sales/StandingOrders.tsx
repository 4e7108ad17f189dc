import { reasonOf, showCount, type StandingOrdersMade } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Button, DateField, Heading, inNameOrder, ListRow, Notice, Page, RowList } from '@/components';
import { useForm } from '@/src/hooks/useForm';
import { useNames } from '@/src/hooks/useNames';
import { useRows, useWriteToFix } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';

export function StandingOrders({ route: { params: { fixId } = {} } }: ScreenProps<'StandingOrders'>): ReactNode {
  const navigation = useNavigation();
  const names = useNames();
  const today = useToday();
  const fix = useWriteToFix(fixId);
  const form = useForm({ date: String(fix?.payload.date ?? today) });
  const [made, setMade] = useState<StandingOrdersMade>();
  const customers = useRows('customers');
  const rows = useMemo(() => {
    const reasons = new Map(made?.skipped.map(({ customerId, reason }) => [customerId, reason]));
    return inNameOrder(customers)
      .filter(({ id, archived, standingOrder }) => (made ? reasons.has(id) : !archived && standingOrder.length > 0))
      .map(({ id, name, standingOrder }) => ({ id, name, detail: reasons.get(id) ?? names.lines(standingOrder) }));
  }, [customers, made, names]);

  const create = async (): Promise<void> =>
    setMade(await form.save('addStandingOrders', form.values, { replaces: fixId }));

  return (
    <Page
      title="Standing orders"
      scroll={false}
      footer={
        <>
          <Notice danger text={form.error} />
          {made ? (
            <Button label="Done" onPress={() => navigation.goBack()} />
          ) : (
            <Button label="Create orders" onPress={create} />
          )}
        </>
      }
    >
      <RowList
        data={rows}
        keyOf={({ id }) => id}
        renderRow={({ id, name, detail }) => (
          <ListRow
            testID={made && 'skipped'}
            title={name}
            detail={detail}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
          />
        )}
        header={
          <>
            <Notice danger text={reasonOf(fix?.refusal?.error)} />
            <DateField
              label="Date"
              {...form.field('date')}
              onChange={(date) => {
                form.set({ date });
                setMade(undefined);
              }}
            />
            <Notice
              icon="check"
              text={made && `${showCount(made.orders.length, 'order')} created, ${made.skipped.length} skipped.`}
            />
            {(!made || rows.length > 0) && <Heading title={made ? 'Skipped' : showCount(rows.length, 'customer')} />}
          </>
        }
      />
    </Page>
  );
}
