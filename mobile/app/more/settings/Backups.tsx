import { msg, showInstant, t, type BackupsReply } from '@dairy/domain';
import type { ReactNode } from 'react';
import { MenuGroup, Notice } from '@/components';
import { useBackups } from '@/src/hooks/useBackups';

const FAILURES = {
  disk_full: msg('The server’s backup failed on {{time}}, because its disk is full. Tell whoever runs the server.'),
  other: msg('The server’s backup failed on {{time}}. Tell whoever runs the server: its log says why.'),
};

function showLast({ daily, lastAt }: BackupsReply): string {
  if (!daily) return t('Taken by whoever runs the server’s database');
  return lastAt ? t('Last one: {{time}}', { time: showInstant(Date.parse(lastAt)) }) : t('None yet');
}

/** For the owner. It draws nothing while backups succeed. */
export function BackupFailure(): ReactNode {
  const failure = useBackups().data?.failure;
  return failure && <Notice danger text={t(FAILURES[failure.cause], { time: showInstant(Date.parse(failure.at)) })} />;
}

/** For the owner. */
export function Backups(): ReactNode {
  const { data, loading } = useBackups();
  const unknown = loading ? t('Asking the server…') : t('Connect to the server to see the last one');
  const detail = data ? showLast(data) : unknown;
  return (
    <>
      <MenuGroup items={[{ icon: 'database-check-outline', title: t('Server backups'), detail }]} />
      <BackupFailure />
    </>
  );
}
