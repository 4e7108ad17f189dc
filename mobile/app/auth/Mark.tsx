import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { Column, Txt } from '@/components';
import { useColourMode } from '@/src/theme';

const CANS = { light: require('../../assets/splash.png'), dark: require('../../assets/splash-dark.png') };

/** The milk can and the app's name. */
export function Mark(): ReactNode {
  return (
    <Column gap={0} style={{ alignItems: 'center' }}>
      <Image aria-hidden source={CANS[useColourMode()]} style={{ width: 120, height: 120, marginVertical: -12 }} />
      <Txt role="heading" size={26} semibold align="center">
        {t('Dairy Management')}
      </Txt>
    </Column>
  );
}
