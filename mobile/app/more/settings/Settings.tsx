import { t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Choice, LanguageChoice, ListRow, MenuGroup, Page, toast, type MenuItem } from '@/components';
import { useSessionState, useWork } from '@/src/hooks/useSession';
import { useSignOut } from '@/src/hooks/useSignOut';
import { useAppearance } from '@/src/theme';
import { useQueueLine } from '../sync/SyncState';
import { ROLE_WORDS } from '../team/roles';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function Settings(): ReactNode {
  const { navigate } = useNavigation();
  const { business, role } = useWork();
  const { me, address } = useSessionState((state) => state);
  const { appearance, setAppearance } = useAppearance();
  const queueLine = useQueueLine();
  const signOut = useSignOut();
  const name = me?.member?.name ?? '';
  const rates: MenuItem = { icon: 'tag-outline', title: 'Milk rates', onPress: () => navigate('MilkRates') };
  return (
    <Page title="Settings" subtitle={business.name}>
      <ListRow avatar={{ name }} title={name} detail={`${ROLE_WORDS[role].name} · ${me?.user.login}`} />
      <LanguageChoice of="screens" label={t('Language')} />
      {role !== 'delivery' && <LanguageChoice of="documents" label={t('Language of slips and statements')} />}
      <Choice
        label="Theme"
        options={THEME_OPTIONS}
        value={appearance}
        onChange={(choice) => setAppearance(choice).catch(() => toast('The theme could not be stored for next time.'))}
      />
      <MenuGroup
        items={[
          { icon: 'sync', title: 'Sync', detail: queueLine, onPress: () => navigate('Sync') },
          ...(role === 'operator' ? [rates] : []),
          { icon: 'server-network', title: 'Server', detail: address, onPress: () => navigate('ServerAddress') },
          { icon: 'lock-outline', title: 'Change password', onPress: () => navigate('ChangePassword') },
        ]}
      />
      <Button variant="outline" icon="logout" label="Sign out" onPress={() => signOut()} />
    </Page>
  );
}
