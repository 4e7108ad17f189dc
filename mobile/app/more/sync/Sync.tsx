import { msg, t } from '@dairy/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Blank, Heading, IconButton, Page, PageBanner, RowList } from '@/components';
import type { PendingWrite, UnreadableWrite } from '@/src/hooks/queuedWrites';
import { useQueue, type Queue } from '@/src/hooks/useQueue';
import { useSyncStatus } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { offerText } from '@/src/sharing';
import { AllRefused } from './AllRefused';
import { DisputesNotice } from './Disputes';
import { RefusedRow, UnreadableRow } from './RefusedRow';
import { RestoreNotice } from './Restore';
import { SyncState, useQueueLine } from './SyncState';
import { WaitingRow } from './WaitingRow';
import { queueAsText } from './words';

type Line = { key: string } & (
  | { kind: 'heading'; count: number }
  | { kind: 'all'; writes: PendingWrite[] }
  | { kind: 'refused'; write: PendingWrite }
  | { kind: 'waiting'; write: PendingWrite; held: boolean }
  | { kind: 'unreadable'; write: UnreadableWrite }
);

function linesOf({ refused, unreadable, waiting }: Queue): Line[] {
  const heading = (key: string, count: number): Line[] => (count > 0 ? [{ kind: 'heading', key, count }] : []);
  return [
    ...heading(msg('Needs attention'), refused.length + unreadable.length),
    ...(refused.length > 1 ? [{ kind: 'all', key: 'all', writes: refused } as const] : []),
    ...refused.map((write): Line => ({ kind: 'refused', key: write.id, write })),
    ...unreadable.map((write): Line => ({ kind: 'unreadable', key: write.id, write })),
    ...heading(msg('Waiting'), waiting.length),
    ...waiting.map((line): Line => ({ kind: 'waiting', key: line.write.id, ...line })),
  ];
}

function drawLine(line: Line): ReactElement {
  if (line.kind === 'heading') return <Heading title={t(line.key)} trailing={String(line.count)} />;
  if (line.kind === 'all') return <AllRefused writes={line.writes} />;
  if (line.kind === 'unreadable') return <UnreadableRow write={line.write} />;
  if (line.kind === 'refused') return <RefusedRow write={line.write} />;
  return <WaitingRow write={line.write} held={line.held} />;
}

export function Sync(): ReactNode {
  const { syncNow } = useWork();
  const queue = useQueue();
  const isNotAllBack = useSyncStatus(({ restore }) => !!restore?.notBack);
  const lines = useMemo(() => linesOf(queue), [queue]);
  const share = (): Promise<void> => offerText(queueAsText({ ...queue, writes: queue.unsent }));

  return (
    <PageBanner value={null}>
      <Page
        title={t('Sync')}
        subtitle={useQueueLine()}
        actions={
          lines.length > 0 && <IconButton icon="share-variant-outline" label={t('Share as text')} onPress={share} />
        }
        scroll={false}
      >
        <RowList
          data={lines}
          keyOf={({ key }) => key}
          typeOf={({ kind }) => kind}
          renderRow={drawLine}
          onRefresh={syncNow}
          header={
            <>
              <SyncState />
              <RestoreNotice />
              <DisputesNotice />
            </>
          }
          empty={
            isNotAllBack ? undefined : (
              <Blank
                icon="check-all"
                title={t('All sent')}
                message={t('The server has everything saved on this phone.')}
              />
            )
          }
        />
      </Page>
    </PageBanner>
  );
}
