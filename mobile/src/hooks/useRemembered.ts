import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import { parseStored, readKey } from '@/src/services/storage';
import { useWork } from './useSession';

/** A choice that this phone offers again next time. It is undefined while it is read, and null if there is none. */
export function useRemembered<Value>(
  name: string,
  schema: z.ZodType<Value>,
): [Value | null | undefined, (value: Value) => void] {
  const { store, scope } = useWork().local;
  const queries = useQueryClient();
  const key = `${scope}choice/${name}`;
  const { data } = useQuery({
    queryKey: [key],
    queryFn: async () => parseStored(schema, await readKey(store, key).catch(() => null)) ?? null,
    staleTime: Infinity,
  });
  function remember(value: Value): void {
    queries.setQueryData([key], value);
    // On a full phone the choice only has to be made again.
    store.setItem(key, JSON.stringify(value)).catch(() => undefined);
  }
  return [data, remember];
}
