import { reasonOf, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button, confirm, IconButton } from '@/components';
import { useLocal, useSyncStatus } from '@/src/hooks/useRecords';
import { useWrite } from '@/src/hooks/useWrite';
import type { PendingWrite } from '@/src/hooks/queuedWrites';
import { useWork } from '@/src/hooks/useSession';
import { mayDiscard } from './RefusedRow';
import { asText, describeRow, describeWrite } from './words';
import { WriteCard } from './WriteCard';

export function WaitingRow({ write, held }: { write: PendingWrite; held: boolean }): ReactNode {
  const { local, syncNow } = useWork();
  const putOff = useLocal((state) => state.putOff.get(write.id));
  const save = useWrite();
  const attempts = useSyncStatus(({ failures }) => failures - write.failuresBefore);
  const shown = useLocal(({ overlays }) =>
    write.mutation === 'addCollection' ? overlays.get(String(write.payload.id)) : undefined,
  );
  const entry = shown?.table === 'collections' ? shown.row : undefined;

  /** The server may have the entry already, so it is deleted by a later write and never just dropped. */
  async function undo(): Promise<void> {
    if (!entry) return;
    const message = `${asText(describeRow('collections', entry, local.state.getState().records))}\n\n${t('It leaves the totals now, and is deleted on the server at the next sync.')}`;
    if (await confirm({ title: t('Undo this entry?'), message, confirmLabel: t('Undo'), danger: true }))
      await save('deleteCollection', { ifRev: entry.rev }, { targetId: entry.id });
  }

  async function discard(): Promise<void> {
    if (await mayDiscard(asText(describeWrite(write)))) await local.discard(write.id).then(syncNow);
  }

  const progress =
    attempts > 0 ? t('{{count}} attempts', { count: attempts, one: '{{count}} attempt' }) : t('Not tried yet');
  return (
    <WriteCard
      write={write}
      note={
        held ? t('Waits for a change that needs attention') : entry?.deleted ? `${t('Undone')} · ${progress}` : progress
      }
      reason={reasonOf(putOff?.error)}
      trailing={
        entry && !entry.deleted && <IconButton icon="undo-variant" label={t('Undo this entry')} onPress={undo} />
      }
    >
      {putOff && !write.withdrawn && <Button variant="outline" label={t('Discard')} onPress={discard} />}
    </WriteCard>
  );
}
