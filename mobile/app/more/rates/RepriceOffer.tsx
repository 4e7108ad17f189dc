import { t, type DayRange } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components';
import { useRepricing } from '@/src/hooks/useRepricing';
import { useWork } from '@/src/hooks/useSession';

/** Tells the owner of a range's entries whose rate has been replaced. With none, it draws nothing. */
export function RepriceOffer({ range }: { range: DayRange }): ReactNode {
  return useWork().role === 'owner' && <OwnersOffer range={range} />;
}

function OwnersOffer({ range }: { range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const { entries, unpriced } = useRepricing(range);
  const onPress = (): void => navigation.navigate('Reprice', { range });
  return (
    <>
      {entries > 0 && (
        <Notice
          text={t('{{count}} entries are priced by a rate that has been replaced.', {
            count: entries,
            one: '{{count}} entry is priced by a rate that has been replaced.',
          })}
          action={{ label: t('Re-price'), onPress }}
        />
      )}
      {unpriced > 0 && <Notice text={showUnpriced(unpriced)} action={{ label: t('See them'), onPress }} />}
    </>
  );
}

export function showUnpriced(count: number): string {
  return t('{{count}} entries keep their old rate, since the new one cannot price them.', {
    count,
    one: '{{count}} entry keeps its old rate, since the new one cannot price it.',
  });
}
