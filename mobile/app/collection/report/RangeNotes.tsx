import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice, type IconName } from '@/components';
import { space } from '@/constants/tokens';
import type { RangeNote } from '@/src/hooks/useRangeNotes';

const noteIcons: Record<RangeNote['kind'], IconName> = {
  loading: 'cloud-download-outline',
  short: 'alert-circle-outline',
  stale: 'cloud-off-outline',
  unsynced: 'cloud-upload-outline',
  attention: 'alert-circle-outline',
};

export function RangeNotes({ notes }: { notes: readonly RangeNote[] }): ReactNode {
  if (notes.length === 0) return null;
  return (
    <View testID="range-notes" style={{ gap: space.sm }}>
      {notes.map(({ kind, say, retry }) => (
        <Notice
          key={say()}
          text={say()}
          icon={noteIcons[kind]}
          danger={kind === 'short' || kind === 'attention'}
          action={retry && { label: t('Retry'), onPress: retry }}
        />
      ))}
    </View>
  );
}
