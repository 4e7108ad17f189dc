import { reasonOf } from '@dairy/domain';
import type { Assignment, Order } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Notice, Split, Txt } from '@/components';
import { useForm } from '@/src/hooks/useForm';
import { useNames } from '@/src/hooks/useNames';
import { useLocal, useRowsById } from '@/src/hooks/useRecords';
import { tick } from '@/src/platform/haptics';

interface StopButtonsProps {
  stop: Assignment;
  order: Order;
  /** For a page that has its own main button. */
  quiet?: boolean;
}

/** Closes a pending stop. A refusal, the phone's or the server's, stays on show above the buttons. */
export function StopButtons({ stop, order, quiet }: StopButtonsProps): ReactNode {
  const navigation = useNavigation();
  const names = useNames();
  const products = useRowsById('products');
  const form = useForm({});
  const refused = useLocal(({ writes }) => writes.find(({ targetId, refusal }) => refusal && targetId === stop.id));
  const problem = form.error ?? reasonOf(refused?.refusal?.error);
  const inStock = [...new Set(order.lines.map(({ productId }) => productId))].map((productId) => ({
    productId,
    qty: products.get(productId)?.onHand ?? 0,
  }));

  async function deliver(): Promise<void> {
    if (await form.save('closeStop', { outcome: 'delivered' }, { targetId: stop.id, replaces: refused?.id })) tick();
  }

  return (
    <>
      <Notice danger text={problem} />
      {!!problem && (
        <Txt size={14} muted>
          In stock: {names.lines(inStock)}
        </Txt>
      )}
      <Split>
        <Button
          variant="outline"
          label="Failed"
          onPress={() => navigation.navigate('FailedStopForm', { targetId: stop.id, fixId: refused?.id })}
        />
        <Button variant={quiet ? 'outline' : 'filled'} label="Delivered" onPress={deliver} />
      </Split>
    </>
  );
}
