import { deviceStorage } from './deviceStorage';
import type { SessionEnd } from './signOutTasks';

const prefixOf = (userId: string) => `lawn.user.${userId}.`;

let ownerId: string | null = null;

/** Allows writes for this user alone, so that a write that finishes after a sign-out stores nothing. */
export function openUserStorage(userId: string) {
  ownerId = userId;
}

/** The key prefixes of a Mower's unsent work. Phones hold data under them, so they must not change. */
export const unsentWorkNames = { drafts: 'finish.', photos: 'unsentPhotos' };

export async function eraseUserStorage(userId: string, { keepsUnsentWork }: SessionEnd) {
  if (ownerId === userId) ownerId = null;
  const isKept = (key: string) =>
    keepsUnsentWork && Object.values(unsentWorkNames).some((name) => key.startsWith(prefixOf(userId) + name));
  const keys = await deviceStorage.keysStarting(prefixOf(userId));
  await deviceStorage.removeAll(keys.filter((key) => !isKept(key)));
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
    namesStarting: async (start: string) =>
      (await deviceStorage.keysStarting(prefixOf(userId) + start)).map((key) =>
        key.slice(prefixOf(userId).length),
      ),
    remove: (name: string) => deviceStorage.remove(prefixOf(userId) + name),
  };
}
