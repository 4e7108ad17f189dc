import AsyncStorage from '@react-native-async-storage/async-storage';

/** Errors reach the caller: a write that was not stored must never look saved. */
export const deviceStorage = {
  getAllKeys: (): Promise<readonly string[]> => AsyncStorage.getAllKeys(),
  multiGet: (keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]> =>
    AsyncStorage.multiGet(keys),
  setItem: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
  multiRemove: async (keys: readonly string[]): Promise<void> => {
    // AsyncStorage refuses an empty list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
