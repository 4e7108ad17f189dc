import { msg, showInstant, showQuantity, t, type Product, type Row } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { Button, Choice, Column, Heading, Incomplete, ListRow, optionsOf, SyncBadge } from '@/components';
import { useMovements } from '@/src/hooks/useMovements';
import { useNames, type Names } from '@/src/hooks/useNames';
import { useRow } from '@/src/hooks/useRecords';

const KINDS = { production: msg('Batch'), sale: msg('Sale'), adjustment: msg('Adjustment') };
const KIND_CHOICES = { all: msg('All'), ...KINDS };

function Movement({
  movement,
  product,
  names,
}: {
  movement: Row<'movements'>;
  product: Product;
  names: Names;
}): ReactNode {
  const { id, kind, reason, refId, change, at } = movement;
  const order = useRow('orders', kind === 'sale' ? refId : null);
  const isUndoing = kind === 'sale' ? change > 0 : kind === 'production' && change < 0;
  const what = isUndoing ? (kind === 'sale' ? t('Sale corrected') : t('Batch corrected')) : t(KINDS[kind]);
  return (
    <ListRow
      testID="movement"
      title={reason ?? (order ? `${what} · ${names.customer(order.customerId)}` : what)}
      detail={showInstant(at)}
      value={`${change > 0 ? '+' : '−'}${showQuantity(Math.abs(change), product.unit)}`}
      tags={<SyncBadge id={id} />}
    />
  );
}

export function Movements({ product }: { product: Product }): ReactNode {
  const names = useNames();
  const [kind, setKind] = useState<keyof typeof KIND_CHOICES>('all');
  const { rows, showEarlier, ...state } = useMovements(product.id, kind === 'all' ? undefined : kind);
  return (
    <Column gap={0}>
      <Heading title={t('Movements')} trailing={rows.length === 0 && !state.incomplete ? t('None') : undefined} />
      <Choice
        variant="chips"
        label={t('Kind of movement')}
        options={optionsOf(KIND_CHOICES)}
        value={kind}
        onChange={setKind}
      />
      {rows.map((movement) => (
        <Movement key={movement.id} movement={movement} product={product} names={names} />
      ))}
      <Incomplete of={state} />
      {showEarlier && <Button variant="link" label={t('Show earlier')} onPress={showEarlier} />}
    </Column>
  );
}
