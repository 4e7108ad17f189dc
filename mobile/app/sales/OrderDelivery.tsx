import { awaitsDelivery, showInstant, t, type Order } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { AssignSheet } from '@/app/more/deliveries/AssignSheet';
import { showOutcome } from '@/app/more/deliveries/StopTags';
import { useStopActions } from '@/app/more/deliveries/useStopActions';
import { Button, Column, Heading, Incomplete, Inline, ListRow, Split, Txt } from '@/components';
import type { StopOnRoute } from '@/src/hooks/useMarkStop';
import type { Names } from '@/src/hooks/useNames';
import { useRange } from '@/src/hooks/useRange';
import { useRow } from '@/src/hooks/useRecords';

function StopButtons({ stop, order }: StopOnRoute): ReactNode {
  const { deliver, fail, undo, changeQuantity, problem } = useStopActions({ stop, order });
  const isPending = stop.outcome === 'pending';
  return (
    <>
      {problem}
      <Split minWidth={130}>
        {isPending ? (
          <Button variant="outline" label={t('Failed')} onPress={fail} />
        ) : (
          <Button variant="outline" label={t('Undo')} onPress={undo} />
        )}
        {isPending ? (
          <Button variant="outline" label={t('Delivered')} onPress={deliver} />
        ) : (
          <Button variant="outline" label={t('Quantity given')} onPress={changeQuantity} />
        )}
      </Split>
    </>
  );
}

/** Who has the order, how its stop ended, and the ways to put that right. */
export function OrderDelivery({ order, names }: { order: Order; names: Names }): ReactNode {
  const ofDay = useRange('assignments', { from: order.date, to: order.date });
  const latest = useRow('assignments', order.assignmentId) ?? ofDay.rows.find(({ id }) => id === order.assignmentId);
  const [assigning, setAssigning] = useState(false);
  const stop =
    latest && order.status === (latest.outcome === 'pending' ? 'assigned' : latest.outcome) ? latest : undefined;
  const canAssign = awaitsDelivery(order);
  if (order.assignmentId && !latest && ofDay.incomplete && !canAssign) return <Incomplete of={ofDay} />;
  if (!stop && !canAssign) return null;
  const isOpen = order.status === 'open';
  return (
    <>
      <Heading title={t('Delivery')} />
      <Inline>
        <Column grow>
          <Txt>{stop ? `${names.member(stop.memberId)} · ${showOutcome(stop)}` : t('Not assigned')}</Txt>
        </Column>
        {canAssign && (
          <Button variant="link" label={isOpen ? t('Assign') : t('Reassign')} onPress={() => setAssigning(true)} />
        )}
      </Inline>
      {stop && <StopButtons stop={stop} order={order} />}
      {stop?.corrections?.map((was, index) => (
        <ListRow
          key={index}
          testID="correction"
          title={t('Corrected by {{name}}', { name: names.member(was.memberId) })}
          detail={showInstant(was.at)}
          note={t('Before: {{facts}}', { facts: `${showOutcome(was)} · ${names.lines(was.lines)}` })}
        />
      ))}
      {assigning && <AssignSheet orderIds={[order.id]} onClose={() => setAssigning(false)} />}
    </>
  );
}
