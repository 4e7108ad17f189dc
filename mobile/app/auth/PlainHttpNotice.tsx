import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Notice } from '@/components';

/** A release build blocks plain HTTP, which looks just like having no signal. */
export function PlainHttpNotice({ address = '' }: { address?: string }): ReactNode {
  if (Platform.OS === 'web' || !address.startsWith('http://')) return null;
  return (
    <Notice
      icon="lock-open-variant-outline"
      text="This server address is plain http, which is not encrypted. It works in Expo Go, but an installed app blocks it and stays offline. Use an https:// address there."
    />
  );
}
