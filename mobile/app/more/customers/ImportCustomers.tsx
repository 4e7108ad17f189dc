import { CUSTOMER_COLUMNS, isOnSale, planCustomers, t, type CustomerKey, type ListRow } from '@dairy/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { ImportList } from '@/app/more/imports/ImportList';
import { ProductField } from '@/components';
import { useRows } from '@/src/hooks/useRecords';

export function ImportCustomers(): ReactNode {
  const [customers, members, products] = [useRows('customers'), useRows('members'), useRows('products')];
  const [productId, setProductId] = useState<string>();
  const milks = products.filter((each) => isOnSale(each) && each.unit === 'litre');
  const product = products.find(({ id }) => id === productId) ?? (milks.length === 1 ? milks[0] : undefined);
  const plan = useCallback(
    (rows: ListRow<CustomerKey>[]) => planCustomers(rows, { customers, members, product }),
    [customers, members, product],
  );
  return (
    <ImportList
      title={t('Import customers')}
      help={t(
        'Copy it from a spreadsheet, or pick an .xlsx, .xls or CSV file. It needs names, and may have phones, addresses, standing quantities, drivers, stops and opening balances.',
      )}
      columns={CUSTOMER_COLUMNS}
      plan={plan}
      fields={(rows) =>
        rows.some(({ cells }) => cells.qty) && (
          <ProductField
            onSaleOnly
            label={t('Product of the standing quantities')}
            value={product?.id ?? ''}
            onChange={setProductId}
          />
        )
      }
    />
  );
}
