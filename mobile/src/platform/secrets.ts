import * as SecureStore from 'expo-secure-store';

/** Keys may hold letters, digits, `.`, `-` and `_`. Keep values under 2,048 bytes. */
export const secretStore = {
  get: (key: string): Promise<string | null> => SecureStore.getItemAsync(key),
  set: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
