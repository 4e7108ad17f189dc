import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuGroup, Page } from '@/components';
import { useWork } from '@/src/hooks/useSession';

const GROUPS = [
  {
    title: 'People',
    rows: [
      { title: 'Customers', icon: 'account-multiple-outline', screen: 'CustomerList' },
      { title: 'Suppliers', icon: 'cow', screen: 'SupplierList' },
    ],
  },
  {
    title: 'Daily work',
    rows: [
      { title: 'Deliveries', icon: 'truck-outline', screen: 'Deliveries' },
      { title: 'Production', icon: 'factory', screen: 'Production' },
    ],
  },
  {
    title: 'Money',
    rows: [
      { title: 'Finance', icon: 'wallet-outline', screen: 'Finance' },
      { title: 'Prices', icon: 'tag-outline', screen: 'Prices' },
    ],
  },
  {
    title: 'Business',
    rows: [
      { title: 'Team', icon: 'account-key-outline', screen: 'Team' },
      { title: 'Settings', icon: 'cog-outline', screen: 'Settings' },
    ],
  },
] as const;

export function MoreHome(): ReactNode {
  const navigation = useNavigation();
  const { business } = useWork();
  return (
    <Page title="More" subtitle={`${business.name} · ${business.city}`}>
      {GROUPS.map(({ title, rows }) => (
        <MenuGroup
          key={title}
          title={title}
          items={rows.map(({ screen, ...row }) => ({ ...row, onPress: () => navigation.navigate(screen) }))}
        />
      ))}
    </Page>
  );
}
