import { t, type Customer, type SearchTexts } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { inNameOrder, PickerField } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useWrite } from '@/src/hooks/useWrite';

export const customerTexts = ({ name, address, phone }: Customer): SearchTexts => ({
  name,
  more: `${address} ${phone ?? ''}`,
});

interface CustomerFieldProps {
  label?: string;
  value: string;
  onChange: (customerId: string) => void;
  error?: string;
}

export function CustomerField({ label = t('Customer'), ...field }: CustomerFieldProps): ReactNode {
  const navigation = useNavigation();
  const write = useWrite();
  const customers = useRows('customers');
  const options = useMemo(
    () =>
      inNameOrder(customers).map(({ id, name, address, archived, rev }) => ({
        value: id,
        title: name,
        detail: address,
        restore:
          archived && id !== field.value
            ? () => write('editCustomer', { archived: false, ifRev: rev }, { targetId: id })
            : undefined,
      })),
    [customers, field.value, write],
  );
  return (
    <PickerField
      label={label}
      options={options}
      onAdd={(name) => navigation.navigate('CustomerForm', { name })}
      {...field}
    />
  );
}
