import { t, type Row } from '@dairy/domain';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useState } from 'react';
import { fetchList } from '@/src/services/lists';
import type { OlderDays } from './useRange';
import { useRows } from './useRecords';
import { useServerRead } from './useServerRead';

const MOST_SHOWN = 270;

type Movement = Row<'movements'>;

/** A product's latest movements. Only the server keeps them, so with no signal a phone has just those that are waiting. */
export function useMovements(
  productId: string,
  kind: Movement['kind'] | undefined,
): Pick<OlderDays<unknown>, 'incomplete' | 'loading' | 'retry'> & { rows: Movement[]; showEarlier?: () => void } {
  const [count, setCount] = useState(10);
  const query = { productId, kind, newest: String(count) };
  const { data, loading, problem, retry } = useServerRead(['movements', query], (client) =>
    fetchList(client, 'movements', query),
  );
  const all = unionBy(useRows('movements'), data, 'id');
  const own = all.filter((movement) => movement.productId === productId && movement.kind === (kind ?? movement.kind));
  const missing = problem ? t('Earlier movements are on the server, which cannot be reached.') : null;
  return {
    rows: orderBy(own, 'at', 'desc'),
    loading,
    incomplete: !data && loading ? t('Loading…') : missing,
    retry,
    showEarlier: data?.length === count && count < MOST_SHOWN ? () => setCount(count * 3) : undefined,
  };
}
