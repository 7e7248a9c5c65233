import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain: this is the origin's local storage. */
export const tokenStore = {
  read: (name: string) => AsyncStorage.getItem(name),
  write: (name: string, secret: string) => AsyncStorage.setItem(name, secret),
  remove: (name: string) => AsyncStorage.removeItem(name),
};
