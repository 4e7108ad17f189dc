import { balanceLabel, showMoney, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, NamedList, NoneYet, SyncBadge } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { customerTexts } from './CustomerField';

export function CustomerList(): ReactNode {
  const navigation = useNavigation();
  return (
    <NamedList
      title={t('Customers')}
      items={useRows('customers')}
      moreWords={(customer) => customerTexts(customer).more!}
      fab={{ label: t('Add a customer'), onPress: () => navigation.navigate('CustomerForm') }}
      renderRow={({ id, name, address, balance }) => (
        <ListRow
          testID="customer"
          avatar={{ name }}
          title={name}
          detail={address}
          value={balance ? showMoney(Math.abs(balance)) : undefined}
          subValue={balance ? balanceLabel(balance) : undefined}
          tags={<SyncBadge id={id} />}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
        />
      )}
      empty={
        <NoneYet
          icon="account-multiple-outline"
          title={t('No customers yet')}
          message={t('Tap + to add someone who buys from you.')}
        />
      }
    />
  );
}
