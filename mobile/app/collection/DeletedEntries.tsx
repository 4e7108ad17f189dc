import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Blank, Notice, Page, RowList } from '@/components';
import { useEntryChanges } from '@/src/hooks/useEntry';
import { ChangeRow } from './ChangeRow';

export function DeletedEntries(): ReactNode {
  const { changes, incomplete, retry } = useEntryChanges({ kind: 'delete' });
  return (
    <Page title={t('Deleted entries')} subtitle={t('Newest first')} scroll={false}>
      <RowList
        data={changes}
        keyOf={({ id }) => id}
        renderRow={(change) => <ChangeRow change={change} />}
        onRefresh={retry}
        header={incomplete && <Notice text={incomplete} action={{ label: t('Try again'), onPress: retry }} />}
        empty={incomplete ? undefined : <Blank icon="delete-outline" title={t('No entry has been deleted')} />}
      />
    </Page>
  );
}
