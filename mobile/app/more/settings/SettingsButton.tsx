import { t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '@/components';
import { useWork } from '@/src/hooks/useSession';

/** For staff, who have no More tab. */
export function SettingsButton(): ReactNode {
  const { navigate } = useNavigation();
  const { role } = useWork();
  return (
    role !== 'owner' && <IconButton icon="cog-outline" label={t('Settings')} onPress={() => navigate('Settings')} />
  );
}
