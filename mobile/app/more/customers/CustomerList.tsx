import { balanceLabel, showMoney, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, ListRow, NamedList, NoneYet, SyncBadge } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { customerTexts } from './CustomerField';

export function CustomerList(): ReactNode {
  const navigation = useNavigation();
  const customers = useRows('customers');
  const importing = { label: t('Import a list'), onPress: () => navigation.navigate('ImportCustomers') };
  return (
    <NamedList
      title={t('Customers')}
      items={customers}
      moreWords={(customer) => customerTexts(customer).more!}
      add={{ label: t('Add a customer'), onPress: () => navigation.navigate('CustomerForm') }}
      header={customers.length > 0 && <Button variant="link" {...importing} />}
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
          action={importing}
        />
      }
    />
  );
}
