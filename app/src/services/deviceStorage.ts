import AsyncStorage from '@react-native-async-storage/async-storage';

const succeeds = (change: Promise<unknown>) =>
  change.then(
    () => true,
    () => false,
  );

/** Storage may be full, or blocked by the browser. The app works without it, so nothing here throws. */
export const deviceStorage = {
  read: (key: string) => AsyncStorage.getItem(key).catch(() => null),
  /** Answers whether it was kept. */
  write: (key: string, text: string) => succeeds(AsyncStorage.setItem(key, text)),
  remove: async (key: string) => void (await succeeds(AsyncStorage.removeItem(key))),
  removeAll: async (keys: string[]) => void (await succeeds(AsyncStorage.multiRemove(keys))),
  keysStarting: async (prefix: string) =>
    (await AsyncStorage.getAllKeys().catch(() => [])).filter((key) => key.startsWith(prefix)),
};
