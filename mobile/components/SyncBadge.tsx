import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsWaiting } from '@/src/hooks/useRecords';
import { Tag } from './Tag';

interface SyncBadgeProps {
  id: string | string[] | undefined;
  /** Only a label, for a row that it would otherwise take taps from. */
  plain?: boolean;
}

/** Shown while the record has a change that the server has not accepted. It opens the sync screen. */
export function SyncBadge({ id, plain }: SyncBadgeProps): ReactNode {
  const navigation = useNavigation();
  return (
    useIsWaiting(id) && (
      <Tag
        label="waiting to sync"
        icon="cloud-upload-outline"
        onPress={plain ? undefined : () => navigation.navigate('Sync')}
      />
    )
  );
}
