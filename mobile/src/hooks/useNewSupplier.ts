import type { Supplier } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { nextId } from '@/src/services/ids';
import type { CounterForm } from './useCounter';

export type AddSupplier = (start: Partial<Supplier>) => void;

/** Opens the supplier form from the counter, and chooses the new supplier on coming back. */
export function useNewSupplier({ suppliers, choose }: CounterForm): AddSupplier {
  const navigation = useNavigation();
  const awaited = useRef<string>(undefined);
  useEffect(() => {
    const added = awaited.current && suppliers.find(({ id }) => id === awaited.current);
    if (!added) return;
    awaited.current = undefined;
    choose(added);
  }, [suppliers, choose]);
  return (start) => {
    awaited.current = nextId();
    navigation.navigate('SupplierForm', { start: { ...start, id: awaited.current } });
  };
}
