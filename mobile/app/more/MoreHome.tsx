import { msg, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuGroup, Page } from '@/components';
import { useWork } from '@/src/hooks/useSession';

// Not translated: the names of screens.
const GROUPS = [
  {
    title: msg('People'),
    rows: [
      { title: msg('Customers'), icon: 'account-multiple-outline', screen: 'CustomerList' },
      { title: msg('Suppliers'), icon: 'cow', screen: 'SupplierList' },
    ],
  },
  {
    title: msg('Daily work'),
    rows: [
      { title: msg('Deliveries'), icon: 'truck-outline', screen: 'Deliveries' },
      { title: msg('Production'), icon: 'factory', screen: 'Production' },
      { title: msg('Dispatches'), icon: 'tanker-truck', screen: 'Dispatches' },
    ],
  },
  {
    title: msg('Money'),
    rows: [
      { title: msg('Finance'), icon: 'wallet-outline', screen: 'Finance' },
      { title: msg('Pay suppliers'), icon: 'cash-multiple', screen: 'PayDay' },
      { title: msg('Prices'), icon: 'tag-outline', screen: 'Prices' },
    ],
  },
  {
    title: msg('Business'),
    rows: [
      { title: msg('Team'), icon: 'account-key-outline', screen: 'Team' },
      { title: msg('Settings'), icon: 'cog-outline', screen: 'Settings' },
    ],
  },
] as const;

export function MoreHome(): ReactNode {
  const navigation = useNavigation();
  const { business } = useWork();
  return (
    <Page title={t('More')} subtitle={`${business.name} · ${business.city}`}>
      {GROUPS.map(({ title, rows }) => (
        <MenuGroup
          key={title}
          title={t(title)}
          items={rows.map(({ screen, ...row }) => ({
            ...row,
            title: t(row.title),
            onPress: () => navigation.navigate(screen),
          }))}
        />
      ))}
    </Page>
  );
}
