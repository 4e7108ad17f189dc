import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Blank } from '@/components';
import type { RangeNote } from '@/src/hooks/useRangeNotes';

/** It says that no milk came only when the whole range is known. */
export function NoEntries({ notes }: { notes: readonly RangeNote[] }): ReactNode {
  if (notes.some(({ kind }) => kind === 'loading')) return <Blank loading title={t('Loading these days')} />;
  if (notes.some(({ kind }) => kind === 'short'))
    return (
      <Blank icon="cloud-off-outline" title={t('Nothing to show yet')} message={t('These days need the network.')} />
    );
  return <Blank icon="file-chart-outline" title={t('No milk in these days')} message={t('Choose other dates.')} />;
}
