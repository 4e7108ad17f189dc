import type { Supplier } from '@dairy/domain';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { CounterForm } from '@/src/counter/form';
import { nextId } from '@/src/services/ids';

export type AddSupplier = (start: Partial<Supplier>) => void;

/** Opens the supplier form from the counter, and chooses the new supplier on coming back. */
export function useNewSupplier(form: CounterForm): AddSupplier {
  const navigation = useNavigation();
  const awaited = useRef<string>(undefined);
  useFocusEffect(
    useCallback(() => {
      const added = form.view.suppliers.find(({ id }) => id === awaited.current);
      awaited.current = undefined;
      if (added) form.choose(added);
    }, [form]),
  );
  return (start) => {
    awaited.current = nextId();
    navigation.navigate('SupplierForm', { start: { ...start, id: awaited.current } });
  };
}
