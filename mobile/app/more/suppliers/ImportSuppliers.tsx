import {
  MILK_TYPE_NAMES,
  MONEY_COLUMNS,
  moneyPlanner,
  planSuppliers,
  SUPPLIER_COLUMNS,
  t,
  type ListRow,
  type MilkType,
  type MoneyKey,
  type SupplierKey,
} from '@dairy/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { ImportList } from '@/app/more/imports/ImportList';
import { Choice, Notice, optionsOf } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { nextId } from '@/src/services/ids';

const OWNERS_COLUMNS = { ...SUPPLIER_COLUMNS, ...MONEY_COLUMNS };

export function ImportSuppliers(): ReactNode {
  const suppliers = useRows('suppliers');
  const [accounts, bankDetails] = [useRows('accounts'), useRows('bankDetails')];
  const isOwner = useWork().role === 'owner';
  const today = useToday();
  const [milkType, setMilkType] = useState<MilkType>('cow');
  const plan = useCallback(
    (rows: ListRow<SupplierKey | MoneyKey>[]) => {
      const more = isOwner ? moneyPlanner({ accounts, bankDetails, today, newId: nextId }) : undefined;
      return planSuppliers(rows, { suppliers, milkType, more });
    },
    [suppliers, milkType, isOwner, accounts, bankDetails, today],
  );
  return (
    <ImportList
      title={t('Import suppliers')}
      help={[
        t(
          'Copy it from a spreadsheet, or pick an .xlsx, .xls or CSV file. It needs names, and may have numbers, phones, villages and milk types.',
        ),
        isOwner && t('Bank details, opening advances and opening dues come in too.'),
      ]
        .filter(Boolean)
        .join(' ')}
      columns={isOwner ? OWNERS_COLUMNS : (SUPPLIER_COLUMNS as typeof OWNERS_COLUMNS)}
      plan={plan}
      fields={(rows) => (
        <>
          {rows.every(({ cells, isRemark }) => isRemark || !cells.number) && (
            <Notice
              text={t(
                'No column of farmers’ numbers was found, so they get new ones. If the list has one, change the columns.',
              )}
            />
          )}
          {rows.some(({ cells, isRemark }) => !isRemark && !cells.milkType) && (
            <Choice
              label={t('Milk type, where a row has none')}
              options={optionsOf(MILK_TYPE_NAMES)}
              value={milkType}
              onChange={setMilkType}
            />
          )}
        </>
      )}
    />
  );
}
