import { msg, reasonOf, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  Button,
  Choice,
  LanguageChoice,
  ListRow,
  MenuGroup,
  optionsOf,
  Page,
  toast,
  type MenuItem,
} from '@/components';
import { explainFailure } from '@/src/hooks/useForm';
import { useGiveUp } from '@/src/hooks/useGiveUp';
import { useLocal } from '@/src/hooks/useRecords';
import { useSessionState, useWork } from '@/src/hooks/useSession';
import { useSignOut } from '@/src/hooks/useSignOut';
import { installOffer } from '@/src/platform/install';
import { useAppearance } from '@/src/theme';
import { PlainHttpNotice } from '../../auth/PlainHttpNotice';
import { useQueueLine } from '../sync/SyncState';
import { ROLE_NAMES } from '../team/roles';
import { Backups } from './Backups';

const THEME_NAMES = { system: msg('Automatic'), light: msg('Light'), dark: msg('Dark') };

export function Settings(): ReactNode {
  const { navigate } = useNavigation();
  const { business, role } = useWork();
  const { me, address } = useSessionState((state) => state);
  const { appearance, setAppearance } = useAppearance();
  const { install } = useStore(installOffer);
  const queueLine = useQueueLine();
  const signOut = useSignOut();
  const giveUp = useGiveUp();
  const isNew = useLocal(({ records }) => records.all('suppliers').length + records.all('customers').length === 0);
  const name = me?.member?.name ?? '';
  const isOwner = role === 'owner';

  const items: (MenuItem | false | undefined)[] = [
    install && { icon: 'cellphone-arrow-down', title: t('Install on this phone'), onPress: install },
    { icon: 'sync', title: t('Sync'), detail: queueLine, onPress: () => navigate('Sync') },
    role === 'operator' && { icon: 'tag-outline', title: t('Milk rates'), onPress: () => navigate('MilkRates') },
    isOwner && {
      icon: 'store-outline',
      title: t('Business'),
      detail: `${business.name} · ${business.city}`,
      onPress: () => navigate('EditBusiness'),
    },
    isOwner &&
      isNew && {
        icon: 'account-key-outline',
        title: t('Join another dairy'),
        detail: t('If you were invited, and made this one by mistake'),
        onPress: () => giveUp().catch((failure: unknown) => toast(reasonOf(explainFailure(failure)))),
      },
    { icon: 'server-network', title: t('Server'), detail: address, onPress: () => navigate('ServerAddress') },
    { icon: 'lock-outline', title: t('Change password'), onPress: () => navigate('ChangePassword') },
  ];
  return (
    <Page title={t('Settings')} subtitle={business.name}>
      <ListRow
        avatar={{ name }}
        title={name}
        detail={`${t(ROLE_NAMES[role])} · ${me?.user.login}`}
        onPress={() => navigate('EditMyName')}
      />
      <PlainHttpNotice />
      <LanguageChoice of="screens" label={t('Language')} />
      {role !== 'delivery' && <LanguageChoice of="documents" label={t('Language of slips and statements')} />}
      <Choice
        label={t('Theme')}
        options={optionsOf(THEME_NAMES)}
        value={appearance}
        onChange={(choice) =>
          setAppearance(choice).catch(() => toast(t('The theme could not be stored for next time.')))
        }
      />
      <MenuGroup items={items.filter((item) => !!item)} />
      {isOwner && <Backups />}
      <Button variant="outline" icon="logout" label={t('Sign out')} onPress={() => signOut()} />
    </Page>
  );
}
