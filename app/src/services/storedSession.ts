import type { Session } from '@lawn/domain/types/user';
import { isApiFailure } from '../types/apiFailure';
import { api } from './api';
import { tokenStore } from './tokenStore';

const sessionName = 'lawn.session';
const endingName = 'lawn.endingSessions';

async function readJson<T>(name: string): Promise<T | null> {
  try {
    return JSON.parse((await tokenStore.read(name)) ?? 'null') as T | null;
  } catch {
    // A keychain restored onto another phone cannot be read, which only means signing in again.
    return null;
  }
}

/** The user is kept beside the token, so that the app opens with no connection. */
export const readSession = () => readJson<Session>(sessionName);
export const writeSession = (session: Session) => tokenStore.write(sessionName, JSON.stringify(session));
export const forgetSession = () => tokenStore.remove(sessionName);

async function changeEnding(change: (tokens: string[]) => string[]) {
  const tokens = change((await readJson<string[]>(endingName)) ?? []);
  await (tokens.length > 0
    ? tokenStore.write(endingName, JSON.stringify(tokens))
    : tokenStore.remove(endingName));
}

/** Tells the server of each sign-out that it has not heard of, which is what stops that account's pushes. */
export async function finishSignOuts() {
  for (const token of (await readJson<string[]>(endingName)) ?? []) {
    const isOver = await api({ path: '/auth/signout', body: {}, token }).then(
      () => true,
      (error) => isApiFailure(error) && error.kind === 'refused' && error.status === 401,
    );
    if (isOver) await changeEnding((tokens) => tokens.filter((other) => other !== token));
  }
}

export async function endOnServer(token: string) {
  await changeEnding((tokens) => [...tokens, token]);
  await finishSignOuts();
}
