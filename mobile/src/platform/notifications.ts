import { t } from '@dairy/domain';
import { Platform } from 'react-native';

type Library = typeof import('expo-notifications');

const channelId = 'low-stock';

/** Loaded at first use, since the import itself can throw in Expo Go on Android. */
async function library(): Promise<Library> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const loaded: Library = require('expo-notifications');
  // Without a handler, nothing shows while the app is open.
  loaded.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // Android 13 does not ask for permission until a channel exists.
  if (Platform.OS === 'android')
    await loaded.setNotificationChannelAsync(channelId, {
      name: t('Low stock'),
      importance: loaded.AndroidImportance.HIGH,
    });
  return loaded;
}

export async function mayNotify(): Promise<boolean> {
  return (await (await library()).getPermissionsAsync()).granted;
}

export async function askToNotify(): Promise<boolean> {
  return (await (await library()).requestPermissionsAsync()).granted;
}

export async function showNotification(id: string, title: string, body: string): Promise<void> {
  const trigger = Platform.OS === 'android' ? { channelId } : null;
  await (await library()).scheduleNotificationAsync({ identifier: id, content: { title, body }, trigger });
}
