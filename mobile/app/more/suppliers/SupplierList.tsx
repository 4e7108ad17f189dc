import { findSuppliers, showCount, showSupplier, type Supplier } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useMemo, useState, type ReactNode } from 'react';
import { SettingsButton } from '@/app/more/settings/SettingsButton';
import { Blank, Button, Heading, Page, RowList, SearchField, SyncBadge, toast } from '@/components';
import { useHasSynced, useIsWaiting, useRows } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';
import { SupplierRow } from './SupplierRow';

const ARCHIVE_HEADING = 'Archived';

export function SupplierList(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const hasSynced = useHasSynced();
  const suppliers = useRows('suppliers');
  const [query, setQuery] = useState('');
  const lines = useMemo((): (Supplier | string)[] => {
    const [archived, active] = partition(findSuppliers(suppliers, query), 'archived');
    return archived.length > 0 ? [...active, ARCHIVE_HEADING, ...archived] : active;
  }, [suppliers, query]);

  return (
    <Page
      title="Suppliers"
      subtitle={showCount(suppliers.filter(({ archived }) => !archived).length, 'supplier')}
      actions={<SettingsButton />}
      above={
        suppliers.length > 0 && <SearchField value={query} onChange={setQuery} placeholder="Number, name or village" />
      }
      scroll={false}
      fab={{ label: 'Add supplier', onPress: () => navigation.navigate('SupplierForm') }}
    >
      <RowList
        data={lines}
        keyOf={(line) => (typeof line === 'string' ? line : line.id)}
        typeOf={(line) => typeof line}
        renderRow={(line) => (typeof line === 'string' ? <Heading title={line} /> : <ListedSupplier supplier={line} />)}
        onRefresh={syncNow}
        empty={
          suppliers.length > 0 ? (
            <Blank icon="magnify" title="Nobody matches" message="Check the spelling, or try fewer letters." />
          ) : hasSynced ? (
            <Blank icon="cow" title="No suppliers yet" message="Press + to add the first farmer." />
          ) : (
            <Blank loading title="Fetching suppliers" />
          )
        }
      />
    </Page>
  );
}

function ListedSupplier({ supplier }: { supplier: Supplier }): ReactNode {
  const navigation = useNavigation();
  const write = useWrite();
  const { id, rev, archived } = supplier;
  const waiting = useIsWaiting(id);

  async function restore(): Promise<void> {
    if (await write('editSupplier', { archived: false, ifRev: rev }, { targetId: id }))
      toast(`${showSupplier(supplier)} is restored`);
  }

  return (
    <SupplierRow
      testID="supplier"
      supplier={supplier}
      tags={waiting && <SyncBadge id={id} />}
      chevron={!archived}
      trailing={
        archived && (
          <Button
            variant="link"
            label="Restore"
            accessibilityLabel={`Restore ${showSupplier(supplier)}`}
            onPress={restore}
          />
        )
      }
      onPress={() => navigation.navigate('SupplierForm', { supplierId: id })}
    />
  );
}
