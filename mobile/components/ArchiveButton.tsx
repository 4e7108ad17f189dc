import type { Customer, Product } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { confirm, toast } from '@/src/dialogs';
import { useWrite } from '@/src/hooks/useWrite';
import { Button } from './Button';

type ArchiveButtonProps = { kind: 'Customer'; record: Customer } | { kind: 'Product'; record: Product };

/** Deletes a record, which archives it if it has a history, or restores an archived one. */
export function ArchiveButton({ kind, record: { id, name, rev, archived } }: ArchiveButtonProps): ReactNode {
  const navigation = useNavigation();
  const write = useWrite();

  async function restore(): Promise<void> {
    if (await write(`edit${kind}`, { archived: false, ifRev: rev }, { targetId: id })) toast('Restored');
  }

  async function remove(): Promise<void> {
    const message = `A ${kind.toLowerCase()} with records is archived instead, and can be restored.`;
    if (!(await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', danger: true }))) return;
    const removed = await write(`delete${kind}`, { ifRev: rev }, { targetId: id });
    if (!removed) return;
    toast(removed.deleted ? 'Deleted' : 'Archived');
    navigation.goBack();
  }

  return archived ? (
    <Button variant="outline" label="Restore" onPress={restore} />
  ) : (
    <Button variant="link" label="Delete or archive" onPress={remove} />
  );
}
