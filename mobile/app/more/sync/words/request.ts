import {
  SHIFT_NAMES,
  showDay,
  showQuantity,
  t,
  toApi,
  toWhole,
  writeRoutes,
  type RestoreReply,
  type Rule,
  type Shift,
} from '@dairy/domain';
import type { RecordSet } from '@/src/hooks/queuedWrites';
import { tidy, type Described } from './index';
import { showRupees, supplierName } from './kinds';

/** A write from another phone. Only its request is known, so this gives the fields that most kinds of write share. */
export function describeRequest(
  { mutation, targetId, body }: RestoreReply['writes'][number],
  records: RecordSet,
): Described {
  const { table }: Rule = writeRoutes[mutation].rule;
  const target = table && records.get(table, targetId);
  const values = { ...(target && toApi(table, target)), ...(body as object) } as Record<string, string | undefined>;
  const { name, supplierId, customerId, productId, date, from, to, shift, litres, fatPct, snfPct } = values;
  const rupees = values.amount ?? values.total ?? values.net ?? values.price;
  return tidy([
    name,
    supplierId && supplierName(records, supplierId),
    customerId && records.get('customers', customerId)?.name,
    productId && records.get('products', productId)?.name,
    [...[date, from, to].map((day) => day && showDay(day)), shift && t(SHIFT_NAMES[shift as Shift])],
    [
      litres && showQuantity(toWhole(litres, 2)),
      fatPct && t('fat {{fat}}', { fat: `${fatPct}%` }),
      snfPct && t('SNF {{snf}}', { snf: `${snfPct}%` }),
    ],
    rupees && showRupees(rupees),
  ]);
}
