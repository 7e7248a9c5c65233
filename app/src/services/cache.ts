import { deviceStorage } from './deviceStorage';

const prefixOf = (userId: string) => `lawn.user.${userId}.`;

let ownerId: string | null = null;

/** Only this user's storage takes writes, so that a late one cannot outlive a sign-out. */
export function openUserStorage(userId: string) {
  ownerId = userId;
}

export async function eraseUserStorage(userId: string) {
  if (ownerId === userId) ownerId = null;
  await deviceStorage.removeAll(prefixOf(userId));
}

/** What is kept on the device for one user, until they sign out. */
export function userStorage(userId: string) {
  const getText = (name: string) => deviceStorage.read(prefixOf(userId) + name);
  const setText = async (name: string, text: string) =>
    ownerId === userId && deviceStorage.write(prefixOf(userId) + name, text);
  return {
    getText,
    setText,
    get: async <T>(name: string) => JSON.parse((await getText(name)) ?? 'null') as T | null,
    set: (name: string, value: unknown) => setText(name, JSON.stringify(value)),
    remove: (name: string) => deviceStorage.remove(prefixOf(userId) + name),
  };
}
