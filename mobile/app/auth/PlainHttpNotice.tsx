import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Notice } from '@/components';
import { canStartOffline } from '@/src/platform/install';

/** What plain HTTP costs. A browser will not keep the app, and a release build blocks it, which looks like having no signal. */
export function PlainHttpNotice({ address = '' }: { address?: string }): ReactNode {
  const isBlocked = Platform.OS !== 'web' && address.startsWith('http://');
  const text = isBlocked
    ? t(
        'This server address is plain http, which is not encrypted. It works in Expo Go, but an installed app blocks it and stays offline. Use an https:// address there.',
      )
    : canStartOffline()
      ? null
      : t(
          'Here the app cannot start offline. Open it while there is a network, and leave it open. To start offline, it needs an https:// address and a window that is not private.',
        );
  return <Notice icon="lock-open-variant-outline" text={text} />;
}
