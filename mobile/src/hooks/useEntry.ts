import { fromApi, listPaths, t, type ApiRow, type Collection, type Row } from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { fetchList } from '@/src/services/lists';
import { CallFailure } from '@/src/services/transport';
import { useLocal, useRow } from './useRecords';
import { useServerRead } from './useServerRead';

/** One entry, from the phone or else the server. `basis` stands in until the server answers. */
export function useEntry(id: string, basis: ApiRow | undefined): Collection | undefined {
  const held = useRow('collections', id);
  const phoneKnows = useLocal(({ overlays }) => overlays.has(id)) || !!held;
  const { data = basis } = useServerRead<ApiRow>(
    [`/collections/${id}`],
    (client) =>
      client
        .call('GET', `${listPaths.collections}/${id}`, z.looseObject({ id: z.string() }))
        .catch((error: unknown) => {
          // This is an answer. As a failure it would be asked again at each sync, with `basis` on show meanwhile.
          if (error instanceof CallFailure && error.refused?.status === 404) return { id, deleted: true };
          throw error;
        }),
    { enabled: !phoneKnows },
  );
  if (phoneKnows) return held;
  return data && !data.deleted ? fromApi('collections', data) : undefined;
}

export type EntryChange = Row<'collectionChanges'>;

export interface Changes {
  /** Newest first. */
  changes: EntryChange[];
  /** Set while the server's part is missing. */
  incomplete: string | null;
  retry(): void;
}

/** The owner's record of edits, deletes and re-pricing. Only the server keeps it, so the phone adds what it has not sent. */
export function useEntryChanges(only: { collectionId: string } | { kind: 'delete' }): Changes {
  const overlays = useLocal((state) => state.overlays);
  const { data, problem, retry } = useServerRead(['changes', only], (client) =>
    fetchList(client, 'collectionChanges', only),
  );
  const unsent = [...overlays.values()].flatMap(({ table, row }) => (table === 'collectionChanges' ? [row] : []));
  const all = uniqBy([...(data ?? []), ...unsent], 'id').filter((change) =>
    'kind' in only ? change.kind === only.kind : change.collectionId === only.collectionId,
  );
  return {
    changes: sortBy(all, 'at').reverse(),
    incomplete: problem
      ? t('The server cannot be reached, so changes that have synced may be missing here.')
      : data
        ? null
        : t('Asking the server for earlier changes…'),
    retry,
  };
}
