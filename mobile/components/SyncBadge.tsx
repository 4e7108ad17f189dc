import { t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsWaiting } from '@/src/hooks/useRecords';
import { Tag } from './Tag';

/** Shown while the record has a change that the server has not accepted. It opens the sync screen. */
export function SyncBadge({ id }: { id: string | string[] | undefined }): ReactNode {
  const navigation = useNavigation();
  return (
    useIsWaiting(id) && (
      <Tag label={t('waiting to sync')} icon="cloud-upload-outline" onPress={() => navigation.navigate('Sync')} />
    )
  );
}
