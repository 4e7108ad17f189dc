import { reasonOf, t, totalGoods, type BodyOf } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Notice } from '@/components';
import { useMarkStop, type StopOnRoute } from '@/src/hooks/useMarkStop';
import { useNames } from '@/src/hooks/useNames';
import { useRowsById } from '@/src/hooks/useRecords';

interface StopActions {
  deliver(): Promise<void>;
  undo(): Promise<void>;
  fail(): void;
  changeQuantity(): void;
  /** A refusal, the phone's or the server's, to keep on show. */
  problem: ReactNode;
}

function Problem({ reason, order }: Pick<StopOnRoute, 'order'> & { reason: string }): ReactNode {
  const names = useNames();
  const products = useRowsById('products');
  const held = totalGoods(order.lines).map(({ productId }) => ({
    productId,
    qty: products.get(productId)?.onHand ?? 0,
  }));
  return <Notice danger text={`${reason}\n${t('In stock: {{goods}}', { goods: names.lines(held) })}`} />;
}

export function useStopActions(seen: StopOnRoute): StopActions {
  const navigation = useNavigation();
  const { mark, refusal } = useMarkStop(seen);
  // Rows are recycled, so a failure names its stop.
  const [failure, setFailure] = useState<{ stopId: string; reason: string | undefined }>();
  const markAs = (outcome: BodyOf<'correctStop'>['outcome']) => async (): Promise<void> => {
    const error = await mark({ outcome });
    if (error || failure) setFailure(error && { stopId: seen.stop.id, reason: reasonOf(error) });
  };
  const reason = (failure?.stopId === seen.stop.id && failure.reason) || refusal;
  return {
    deliver: markAs('delivered'),
    undo: markAs('pending'),
    fail: () => navigation.navigate('FailedStopForm', seen),
    changeQuantity: () => navigation.navigate('HandedOverForm', seen),
    problem: !!reason && <Problem reason={reason} order={seen.order} />,
  };
}
