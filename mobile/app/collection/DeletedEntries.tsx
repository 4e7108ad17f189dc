import type { ReactNode } from 'react';
import { Blank, Notice, Page, RowList } from '@/components';
import { useEntryChanges } from '@/src/hooks/useEntry';
import { ChangeRow } from './ChangeRow';

export function DeletedEntries(): ReactNode {
  const { changes, incomplete, retry } = useEntryChanges({ kind: 'delete' });
  return (
    <Page title="Deleted entries" subtitle="Newest first" scroll={false}>
      <RowList
        data={changes}
        keyOf={({ id }) => id}
        renderRow={(change) => <ChangeRow change={change} />}
        onRefresh={retry}
        header={incomplete && <Notice text={incomplete} action={{ label: 'Try again', onPress: retry }} />}
        empty={incomplete ? undefined : <Blank icon="delete-outline" title="No entry has been deleted" />}
      />
    </Page>
  );
}
