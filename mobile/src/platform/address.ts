import Constants from 'expo-constants';

/** Empty when the build names no server, and the user has to type one. */
export function defaultServerAddress(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const expoHost = __DEV__ ? Constants.expoConfig?.hostUri : undefined;
  return expoHost ? `http://${new URL(`http://${expoHost}`).hostname}:4000` : '';
}
