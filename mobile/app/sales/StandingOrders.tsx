import {
  ALREADY_ORDERED,
  firstProblem,
  milkFor,
  msg,
  quantityField,
  readTyped,
  reasonOf,
  shortages,
  showOrders,
  showQuantity,
  showTyped,
  t,
  toFixed,
  totalGoods,
  type Round,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Button, Column, DayField, Heading, ListRow, Notice, Page, RowList, TextField } from '@/components';
import { useForm } from '@/src/hooks/useForm';
import { useNames } from '@/src/hooks/useNames';
import { useRows, useWriteToFix } from '@/src/hooks/useRecords';
import { useRound } from '@/src/hooks/useRound';
import { useToday, useWork } from '@/src/hooks/useSession';
import { nextId } from '@/src/services/ids';

/** This many orders of a few lines each stay well within what one queued write may hold. */
const ORDERS_A_WRITE = 400;
const milkUsed = quantityField(msg('Milk used'));

export function StandingOrders({ route: { params: { fixId } = {} } }: ScreenProps<'StandingOrders'>): ReactNode {
  const navigation = useNavigation();
  const names = useNames();
  const today = useToday();
  const { local } = useWork();
  const fix = useWriteToFix(fixId);
  const form = useForm({ date: String(fix?.payload.date ?? today), milk: {} as Record<string, string> });
  const { date, milk } = form.values;
  const { plan, waiting } = useRound(date);
  // From the press on, the screen keeps to the plan that was pressed. The live one would list everybody as skipped.
  const [pressed, setPressed] = useState<{ plan: Round; isMade?: boolean }>();
  const { orders: planned, skipped, leftOut } = pressed?.plan ?? plan;
  const toMake = pressed?.isMade ? [] : plan.orders;
  const going = [...waiting, ...toMake];
  // Tomorrow's load leaves out what still goes today, though both need stock.
  const onBoard = [...waiting.filter((order) => order.date === date || order.date < today), ...toMake];
  const loads = Object.entries(groupBy(onBoard, ({ driverId }) => driverId ?? '')).map(([driverId, stops]) => ({
    name: driverId ? names.member(driverId) : t('Not assigned'),
    stops,
  }));
  const earlier = useRows('batches');
  const short = shortages(
    going.flatMap(({ lines }) => lines),
    useRows('products'),
  ).map((batch) => {
    const usual = milkFor(batch.product, batch.qty, earlier);
    return { ...batch, litres: milk[batch.product.id] ?? (usual ? showTyped(usual, 2) : '') };
  });
  const batches = short.filter(({ litres }) => litres.trim());

  async function createOrders(): Promise<void> {
    if (toMake.length === 0) return;
    form.setErrors({});
    setPressed({ plan });
    for (const [index, part] of chunk(toMake, ORDERS_A_WRITE).entries()) {
      const orders = part.map(({ lines, ...order }) => ({
        lines: lines.map((line) => ({ ...line, qty: toFixed(line.qty, 2) })),
        ...order,
      }));
      const replaces = index ? undefined : fixId;
      // Nothing here was typed, so the form need not check it as well.
      const saved = await local.save('addStandingOrders', { date, orders, planned: true }, { replaces });
      if (saved.ok) continue;
      form.setErrors({ '': reasonOf(saved.error) });
      return setPressed(undefined);
    }
    setPressed({ plan, isMade: true });
  }

  async function createWithBatches(): Promise<void> {
    for (const { product, litres } of batches) {
      const { error } = milkUsed.safeParse(readTyped(litres));
      if (error) return form.setErrors({ [`milk.${product.id}`]: firstProblem(error) });
    }
    for (const { product, qty, litres } of batches) {
      const batch = { id: nextId(), date: date < today ? date : today, productId: product.id, unit: product.unit };
      const amounts = { milkLitresUsed: readTyped(litres), qtyProduced: toFixed(qty, 2) };
      if (!(await form.save('addBatch', { ...batch, ...amounts }))) return;
    }
    await createOrders();
  }

  const main =
    toMake.length > 0
      ? { label: t('Create orders'), onPress: createOrders }
      : { label: t('Done'), onPress: navigation.goBack };
  const counts = { orders: showOrders(planned.length), skipped: skipped.length };
  return (
    <Page
      title={t('Standing orders')}
      subtitle={
        pressed?.isMade ? t('{{orders}} created, {{skipped}} skipped.', counts) : t('{{orders}} to create', counts)
      }
      scroll={false}
      footer={
        <>
          <Notice danger text={form.error} />
          {batches.length > 0 && (
            <Button
              label={toMake.length > 0 ? t('Create orders and batches') : t('Add these batches')}
              onPress={createWithBatches}
            />
          )}
          <Button variant={batches.length > 0 ? 'outline' : 'filled'} {...main} />
        </>
      }
    >
      <RowList
        data={sortBy(
          [...skipped, ...leftOut],
          [({ why }) => why.text === ALREADY_ORDERED, ({ customerId }) => names.customer(customerId)],
        )}
        keyOf={({ customerId, why }) => customerId + t(why)}
        renderRow={({ customerId, why }) => (
          <ListRow
            testID="skipped"
            title={names.customer(customerId)}
            detail={t(why)}
            onPress={() => navigation.navigate('CustomerDetail', { customerId })}
          />
        )}
        header={
          <>
            <Notice danger text={reasonOf(fix?.refusal?.error)} />
            <DayField
              hideLabel
              label={t('Date')}
              {...form.field('date')}
              onChange={(day) => {
                form.reset({ date: day, milk: {} });
                setPressed(undefined);
              }}
            />
            {short.length > 0 && <Heading title={t('Short of stock')} />}
            {short.map(({ product: { id, name, unit }, qty, litres }) => (
              <TextField
                key={id}
                kind="decimal"
                label={t('Litres of milk for {{quantity}} more {{name}}', { quantity: showQuantity(qty, unit), name })}
                placeholder={t('No batch')}
                value={litres}
                onChange={(typed) => form.set({ milk: { ...milk, [id]: typed } })}
                error={form.errors[`milk.${id}`]}
              />
            ))}
            <Column gap={0}>
              {loads.length > 0 && <Heading title={t('To load')} />}
              {sortBy(loads, 'name').map(({ name, stops }, index) => (
                <ListRow
                  key={index}
                  testID="load"
                  title={name}
                  detail={names.lines(totalGoods(stops.flatMap(({ lines }) => lines)))}
                  value={t('{{count}} stops', { count: stops.length, one: '{{count}} stop' })}
                />
              ))}
            </Column>
            {skipped.length + leftOut.length > 0 && <Heading title={t('Left out')} />}
          </>
        }
      />
    </Page>
  );
}
