import {
  findSuppliers,
  msg,
  showSupplier,
  showSuppliers,
  supplierTable,
  t,
  tableXlsx,
  XLSX_TYPE,
  type Supplier,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useMemo, useState, type ReactNode } from 'react';
import { SettingsButton } from '@/app/more/settings/SettingsButton';
import { Blank, Button, Heading, Inline, NoneYet, Page, RowList, SearchField, SyncBadge, toast } from '@/components';
import { useIsWaiting, useRow, useRows } from '@/src/hooks/useRecords';
import { useRestoreSupplier } from '@/src/hooks/useRestoreSupplier';
import { useWork } from '@/src/hooks/useSession';
import { shareFile } from '@/src/platform/share';
import { SupplierRow } from './SupplierRow';

const ARCHIVE_HEADING = msg('Archived');

export function SupplierList(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const suppliers = useRows('suppliers');
  const [query, setQuery] = useState('');
  const lines = useMemo((): (Supplier | string)[] => {
    const [archived, active] = partition(findSuppliers(suppliers, query), 'archived');
    return archived.length > 0 ? [...active, ARCHIVE_HEADING, ...archived] : active;
  }, [suppliers, query]);
  const count = suppliers.filter(({ archived }) => !archived).length;
  const importing = { label: t('Import a list'), onPress: () => navigation.navigate('ImportSuppliers') };

  async function exportList(): Promise<void> {
    try {
      const bytes = await tableXlsx(supplierTable(suppliers), t('Suppliers'));
      await shareFile({ fileName: `${t('Suppliers')}.xlsx`, mimeType: XLSX_TYPE, bytes });
    } catch {
      toast(t('The list could not be shared. Try again.'));
    }
  }

  return (
    <Page
      title={t('Suppliers')}
      subtitle={showSuppliers(count)}
      actions={<SettingsButton />}
      above={
        suppliers.length > 0 && (
          <SearchField value={query} onChange={setQuery} placeholder={t('Number, name or village')} />
        )
      }
      scroll={false}
      add={{ label: t('Add supplier'), onPress: () => navigation.navigate('SupplierForm') }}
    >
      <RowList
        data={lines}
        keyOf={(line) => (typeof line === 'string' ? line : line.id)}
        typeOf={(line) => typeof line}
        renderRow={(line) =>
          typeof line === 'string' ? <Heading title={t(line)} /> : <ListedSupplier supplier={line} />
        }
        onRefresh={syncNow}
        header={
          suppliers.length > 0 &&
          !query && (
            <Inline spread wrap>
              <Button variant="link" {...importing} />
              <Button variant="link" label={t('Export the list')} onPress={exportList} />
            </Inline>
          )
        }
        empty={
          suppliers.length > 0 ? (
            <Blank
              icon="magnify"
              title={t('Nobody matches')}
              message={t('Check the spelling, or try fewer letters.')}
            />
          ) : (
            <NoneYet
              icon="cow"
              title={t('No suppliers yet')}
              message={t('Press + to add the first farmer, or bring them all from a spreadsheet.')}
              action={importing}
            />
          )
        }
      />
    </Page>
  );
}

function ListedSupplier({ supplier }: { supplier: Supplier }): ReactNode {
  const navigation = useNavigation();
  const restore = useRestoreSupplier();
  const { id, archived } = supplier;
  const waiting = useIsWaiting(id);
  const first = useRow('suppliers', supplier.paidWith);
  return (
    <SupplierRow
      testID="supplier"
      supplier={supplier}
      note={first && t('Paid with number {{number}}', { number: first.number })}
      tags={waiting && <SyncBadge id={id} />}
      chevron={!archived}
      trailing={
        archived && (
          <Button
            variant="link"
            label={t('Restore')}
            accessibilityLabel={t('Restore {{supplier}}', { supplier: showSupplier(supplier) })}
            onPress={() => restore(supplier)}
          />
        )
      }
      onPress={() => navigation.navigate('SupplierForm', { supplierId: id })}
    />
  );
}
