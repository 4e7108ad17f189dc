import { showMoney, t, type Customer, type Product } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { confirm, toast } from '@/src/dialogs';
import { useWrite } from '@/src/hooks/useWrite';
import { Button } from './Button';

function warningFor(record: Customer | Product): string {
  if (!('balance' in record)) return t('A product with records is archived instead, and can be restored.');
  const params = { name: record.name, amount: showMoney(Math.abs(record.balance)) };
  if (record.balance > 0)
    return t('{{name}} still owes {{amount}}. They will be archived, and the debt stays in Finance.', params);
  if (record.balance < 0)
    return t('{{name}} has paid {{amount}} ahead. They will be archived, and keep that credit.', params);
  return t('A customer with records is archived instead, and can be restored.');
}

/** Deletes a record, which archives it if it has a history, or restores an archived one. */
export function ArchiveButton({ record }: { record: Customer | Product }): ReactNode {
  const isCustomer = 'balance' in record;
  const { id, name, rev, archived } = record;
  const navigation = useNavigation();
  const write = useWrite();

  async function restore(): Promise<void> {
    if (await write(isCustomer ? 'editCustomer' : 'editProduct', { archived: false, ifRev: rev }, { targetId: id }))
      toast(t('Restored'));
  }

  async function remove(): Promise<void> {
    const question = { title: t('Delete {{name}}?', { name }), message: warningFor(record), confirmLabel: t('Delete') };
    if (!(await confirm({ danger: true, ...question }))) return;
    const removed = await write(isCustomer ? 'deleteCustomer' : 'deleteProduct', { ifRev: rev }, { targetId: id });
    if (!removed) return;
    toast(removed.deleted ? t('Deleted') : t('Archived'));
    navigation.goBack();
  }

  return archived ? (
    <Button variant="outline" label={t('Restore')} onPress={restore} />
  ) : (
    <Button variant="link" label={t('Delete or archive')} onPress={remove} />
  );
}
