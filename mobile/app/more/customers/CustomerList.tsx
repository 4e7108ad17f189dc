import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, NamedList, NoneYet, SyncBadge } from '@/components';
import { useRows } from '@/src/hooks/useRecords';

export function CustomerList(): ReactNode {
  const navigation = useNavigation();
  return (
    <NamedList
      title="Customers"
      items={useRows('customers')}
      moreWords={({ address, phone }) => `${address} ${phone ?? ''}`}
      fab={{ label: 'Add a customer', onPress: () => navigation.navigate('CustomerForm') }}
      renderRow={({ id, name, address }) => (
        <ListRow
          testID="customer"
          avatar={{ name }}
          title={name}
          detail={address}
          tags={<SyncBadge id={id} />}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
        />
      )}
      empty={
        <NoneYet
          icon="account-multiple-outline"
          title="No customers yet"
          message="Tap + to add someone who buys from you."
        />
      }
    />
  );
}
