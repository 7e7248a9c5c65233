import AsyncStorage from '@react-native-async-storage/async-storage';

const prefixOf = (userId: string) => `lawn.user.${userId}.`;

let ownerId: string | null = null;

/** Only this user's storage takes writes, so that a late one cannot outlive a sign-out. */
export function openUserStorage(userId: string) {
  ownerId = userId;
}

export async function eraseUserStorage(userId: string) {
  if (ownerId === userId) ownerId = null;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefixOf(userId))));
}

/** What is kept on the device for one user, until they sign out. */
export function userStorage(userId: string) {
  const getText = (name: string) => AsyncStorage.getItem(prefixOf(userId) + name);
  const setText = async (name: string, text: string) => {
    if (ownerId === userId) await AsyncStorage.setItem(prefixOf(userId) + name, text);
  };
  return {
    getText,
    setText,
    get: async <T>(name: string) => JSON.parse((await getText(name)) ?? 'null') as T | null,
    set: (name: string, value: unknown) => setText(name, JSON.stringify(value)),
    remove: (name: string) => AsyncStorage.removeItem(prefixOf(userId) + name),
  };
}
