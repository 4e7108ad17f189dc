import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/src/theme';
import { useSinglePress } from './useSinglePress';

/** The spinner stays until the promise from `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [refresh, refreshing] = useSinglePress(async () => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={palette.muted}
        colors={[palette.text]}
        progressBackgroundColor={palette.tile}
      />
    )
  );
}
