import { reasonOf, restoreInWords, showInstant, t, writeRoutes, type RestoreReply } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Blank, Button, confirm, Heading, ListRow, Notice, Page, PageBanner, RowList } from '@/components';
import { useLocal, useRowsById, useSyncStatus } from '@/src/hooks/useRecords';
import { useRestore, type RestoreProgress } from '@/src/hooks/useRestore';
import { useWork } from '@/src/hooks/useSession';
import { asText, iconOf, WRITE_WORDS } from './words';
import { describeRequest } from './words/request';
import { Card } from './WriteCard';

const notBackInWords = (count: number): string =>
  t('{{count}} changes are not back since the restore.', {
    count,
    one: '{{count}} change is not back since the restore.',
  });

/** On the sync screen, or with `brief` on every page of the owner's. */
export function RestoreNotice({ brief }: { brief?: boolean }): ReactNode {
  const navigation = useNavigation();
  const isOwner = useWork().role === 'owner';
  const restore = useSyncStatus((status) => status.restore);
  if (!restore) return null;
  const lines = [!brief && t(restoreInWords(restore)), restore.notBack > 0 && notBackInWords(restore.notBack)];
  return (
    <Notice
      danger={isOwner && restore.notBack > 0}
      icon="backup-restore"
      text={lines.filter(Boolean).join('\n')}
      action={isOwner ? { label: t('Review'), onPress: () => navigation.navigate('Restore') } : undefined}
    />
  );
}

function ResentCard({ write }: { write: RestoreReply['writes'][number] }): ReactNode {
  const records = useLocal((state) => state.records);
  const { mutation, memberId, madeAt, error } = write;
  const made = [records.get('members', memberId)?.name, showInstant(madeAt)].filter(Boolean).join(' · ');
  return (
    <Card
      icon={iconOf(writeRoutes[mutation].rule.table)}
      title={t(WRITE_WORDS[mutation].title)}
      values={asText(describeRequest(write, records))}
      note={error ? made : `${made}\n${t('Waits for another phone')}`}
      reason={reasonOf(error ?? undefined)}
    />
  );
}

function Progress({ reply, settle }: { reply: RestoreReply; settle: RestoreProgress['settle'] }): ReactNode {
  const members = useRowsById('members');
  const { yetToReturn, waiting, refused, writes } = reply;

  async function stopWaiting(): Promise<void> {
    const message = t(
      'Do this only if a phone will never come back. The waiting changes are then made without its changes, where they can be.',
    );
    if (await confirm({ title: t('Stop waiting?'), message, confirmLabel: t('Stop waiting'), danger: true }))
      await settle({ stopWaiting: true });
  }

  async function discard(): Promise<void> {
    const title = t('Discard {{count}} changes?', { count: refused, one: 'Discard {{count}} change?' });
    const message = t('They cannot be brought back. First enter again any that you still need.');
    if (await confirm({ title, message, confirmLabel: t('Discard'), danger: true })) await settle({ discard: refused });
  }

  return (
    <>
      {yetToReturn.length === 0 ? (
        <Notice icon="cellphone-check" text={t('Every member’s phone has returned.')} />
      ) : (
        <>
          <Heading title={t('Phones yet to return')} trailing={String(yetToReturn.length)} />
          {yetToReturn.map((id) => (
            <ListRow key={id} title={members.get(id)?.name ?? ''} detail={t('Must open the app, with a signal')} />
          ))}
        </>
      )}
      <Notice text={t('Invite again anybody who joined after the backup. Their changes come back when they join.')} />
      {writes.length > 0 && <Heading title={t('Not back yet')} trailing={String(waiting + refused)} />}
      {waiting > 0 && <Button variant="outline" label={t('Stop waiting')} onPress={stopWaiting} />}
      {refused > 0 && <Button variant="outline" label={t('Discard those refused')} onPress={discard} />}
    </>
  );
}

export function Restore(): ReactNode {
  const restore = useSyncStatus((status) => status.restore);
  const { data, problem, retry, settle } = useRestore();
  const header = (
    <>
      <Notice icon="backup-restore" text={restore && t(restoreInWords(restore))} />
      <Notice danger text={problem} action={{ label: t('Try again'), onPress: retry }} />
      {data && <Progress reply={data} settle={settle} />}
    </>
  );
  return (
    <PageBanner value={null}>
      <Page title={t('After the restore')} scroll={false}>
        <RowList
          data={data?.writes ?? []}
          keyOf={({ key }) => key}
          renderRow={(write) => <ResentCard write={write} />}
          onRefresh={retry}
          header={header}
          empty={!data && !problem ? <Blank loading title={t('Loading…')} /> : undefined}
        />
      </Page>
    </PageBanner>
  );
}
