import { showSupplier, t, type Supplier } from '@dairy/domain';
import { toast } from '@/src/dialogs';
import { useWrite } from './useWrite';

/** Brings an archived supplier back to the counter, and says so. A refusal gives undefined. */
export function useRestoreSupplier(): (supplier: Supplier) => Promise<Supplier | undefined> {
  const write = useWrite();
  return async ({ id, rev }) => {
    const restored = await write('editSupplier', { archived: false, ifRev: rev }, { targetId: id });
    if (restored) toast(t('{{supplier}} is restored', { supplier: showSupplier(restored) }));
    return restored;
  };
}
