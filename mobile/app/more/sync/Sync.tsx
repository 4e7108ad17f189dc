import { showCount } from '@dairy/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Blank, Button, Heading, IconButton, Notice, Page, PageBanner, RowList } from '@/components';
import { useLocal } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import type { LocalState } from '@/src/offline/localStore';
import { isLostInRestore } from '@/src/offline/conflicts';
import { sendable, type PendingWrite, type UnreadableWrite } from '@/src/offline/store/queue';
import { offerText } from '@/src/sharing';
import { RefusedRow, toastFailure, UnreadableRow } from './RefusedRow';
import { SyncState, useQueueLine } from './SyncState';
import { queueAsText } from './words';
import { WaitingRow } from './WaitingRow';

type Line =
  | { kind: 'heading'; title: string; count: number }
  | { kind: 'refused' | 'waiting' | 'held'; write: PendingWrite }
  | { kind: 'unreadable'; write: UnreadableWrite };

function section(title: string, lines: Line[]): Line[] {
  return lines.length > 0 ? [{ kind: 'heading', title, count: lines.length }, ...lines] : [];
}

/** What needs attention, oldest first. Then what waits, newest first, since that is the one to undo. */
function linesOf({ writes, unreadable, accepted }: Pick<LocalState, 'writes' | 'unreadable' | 'accepted'>): Line[] {
  const going = new Set(sendable(writes));
  const waiting = writes.filter(({ id, refusal }) => !refusal && !accepted.has(id)).reverse();
  return [
    ...section('Needs attention', [
      ...writes.filter(({ refusal }) => refusal).map((write): Line => ({ kind: 'refused', write })),
      ...unreadable.map((write): Line => ({ kind: 'unreadable', write })),
    ]),
    ...section(
      'Waiting',
      waiting.map((write) => ({ kind: going.has(write) ? 'waiting' : 'held', write })),
    ),
  ];
}

function drawLine(line: Line): ReactElement {
  if (line.kind === 'heading') return <Heading title={line.title} trailing={String(line.count)} />;
  if (line.kind === 'unreadable') return <UnreadableRow write={line.write} />;
  if (line.kind === 'refused') return <RefusedRow write={line.write} />;
  return <WaitingRow write={line.write} held={line.kind === 'held'} />;
}

export function Sync(): ReactNode {
  const { local, syncNow } = useWork();
  const queue = useLocal(useShallow(({ writes, unreadable, accepted }) => ({ writes, unreadable, accepted })));
  const lines = useMemo(() => linesOf(queue), [queue]);
  const lostIds = queue.writes.filter(isLostInRestore).map(({ id }) => id);
  const share = (): Promise<void> =>
    offerText('List', queueAsText({ ...queue, writes: queue.writes.filter(({ id }) => !queue.accepted.has(id)) }));

  return (
    <PageBanner value={null}>
      <Page
        title="Sync"
        subtitle={useQueueLine()}
        actions={lines.length > 0 && <IconButton icon="share-variant-outline" label="Share as text" onPress={share} />}
        scroll={false}
      >
        <RowList
          data={lines}
          keyOf={(line) => (line.kind === 'heading' ? line.title : line.write.id)}
          typeOf={({ kind }) => kind}
          renderRow={drawLine}
          onRefresh={syncNow}
          header={
            <>
              <SyncState />
              {lostIds.length > 0 && (
                <>
                  <Notice
                    danger
                    text={`The server was restored from a backup, and lacks ${showCount(lostIds.length, 'record')} that this phone has.`}
                  />
                  <Button label="Send all again" onPress={() => local.sendAgain(lostIds).catch(toastFailure)} />
                </>
              )}
            </>
          }
          empty={<Blank icon="check-all" title="All sent" message="The server has everything saved on this phone." />}
        />
      </Page>
    </PageBanner>
  );
}
