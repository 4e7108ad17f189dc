import {
  MILK_TYPE_NAMES,
  planSuppliers,
  SUPPLIER_COLUMNS,
  t,
  type ListRow,
  type MilkType,
  type SupplierKey,
} from '@dairy/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { ImportList } from '@/app/more/imports/ImportList';
import { Choice, optionsOf } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { nextId } from '@/src/services/ids';

export function ImportSuppliers(): ReactNode {
  const suppliers = useRows('suppliers');
  const [milkType, setMilkType] = useState<MilkType>('cow');
  const plan = useCallback(
    (rows: ListRow<SupplierKey>[]) => planSuppliers(rows, { suppliers, milkType, newId: nextId }),
    [suppliers, milkType],
  );
  return (
    <ImportList
      title={t('Import suppliers')}
      help={t(
        'Copy it from a spreadsheet, or pick an .xlsx, .xls or CSV file. It needs names, and may have numbers, phones, villages and milk types.',
      )}
      columns={SUPPLIER_COLUMNS}
      plan={plan}
      fields={(rows) =>
        rows.some(({ cells, isRemark }) => !isRemark && !cells.milkType) && (
          <Choice
            label={t('Milk type, where a row has none')}
            options={optionsOf(MILK_TYPE_NAMES)}
            value={milkType}
            onChange={setMilkType}
          />
        )
      }
    />
  );
}
