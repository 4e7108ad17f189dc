import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice, type IconName } from '@/components';
import type { RangeNote } from '@/src/hooks/useRangeNotes';

const noteIcons: Record<RangeNote['kind'], IconName> = {
  loading: 'cloud-download-outline',
  short: 'alert-circle-outline',
  stale: 'cloud-off-outline',
  unsynced: 'cloud-upload-outline',
  attention: 'alert-circle-outline',
};

export function RangeNotes({ notes }: { notes: readonly RangeNote[] }): ReactNode {
  const navigation = useNavigation();
  const review = { label: 'Review', onPress: () => navigation.navigate('Sync') };
  return notes.map(({ kind, text, retry }) => (
    <Notice
      key={text}
      text={text}
      icon={noteIcons[kind]}
      danger={kind === 'short' || kind === 'attention'}
      action={retry ? { label: 'Retry', onPress: retry } : kind === 'attention' ? review : undefined}
    />
  ));
}
