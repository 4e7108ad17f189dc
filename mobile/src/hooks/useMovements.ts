import { t, type Row } from '@dairy/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useState } from 'react';
import { fetchList, type OlderDays } from './useRange';
import { useLocal, useRows } from './useRecords';
import { useSessionState } from './useSession';

const MOST_SHOWN = 270;

type Movement = Row<'movements'>;

/** A product's latest movements. Only the server keeps them, so with no signal a phone has just those that are waiting. */
export function useMovements(
  productId: string,
  kind: Movement['kind'] | undefined,
): Pick<OlderDays<unknown>, 'incomplete' | 'loading' | 'retry'> & { rows: Movement[]; showEarlier?: () => void } {
  const client = useSessionState((state) => state.client);
  const [count, setCount] = useState(10);
  const query = { productId, kind, newest: String(count) };
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['movements', query, useLocal(({ cursor }) => cursor)],
    queryFn: () => fetchList(client, 'movements', query),
    placeholderData: keepPreviousData,
  });
  const all = unionBy(useRows('movements'), data, 'id');
  const own = all.filter((movement) => movement.productId === productId && movement.kind === (kind ?? movement.kind));
  const problem = isError ? t('Earlier movements are on the server, which cannot be reached.') : null;
  return {
    rows: orderBy(own, 'at', 'desc'),
    loading: isFetching,
    incomplete: !data && isFetching ? t('Loading…') : problem,
    retry: () => void refetch(),
    showEarlier: data?.length === count && count < MOST_SHOWN ? () => setCount(count * 3) : undefined,
  };
}
