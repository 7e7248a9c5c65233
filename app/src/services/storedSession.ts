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

/** A keychain that refuses, or storage that is full, costs only signing in again at the next launch. */
const write = (name: string, value: unknown) =>
  tokenStore.write(name, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
const remove = (name: string) => tokenStore.remove(name).catch(() => undefined);

/** The user is kept beside the token, so that the app opens with no connection. */
export const readSession = () => readJson<Session>(sessionName);
export const writeSession = (session: Session) => write(sessionName, session);
export const forgetSession = () => remove(sessionName);

/** Another tab may since have stored a session of its own, which is not this one's to change. */
export async function ifStillStored({ token }: Session, change: () => Promise<unknown>) {
  if ((await readSession())?.token === token) await change();
}

async function changeEnding(change: (tokens: string[]) => string[]) {
  const tokens = change((await readJson<string[]>(endingName)) ?? []);
  await (tokens.length > 0 ? write(endingName, tokens) : remove(endingName));
}

async function finishSignOut(token: string) {
  const isOver = await api('POST /auth/signout', { token }).then(
    () => true,
    (error) => isApiFailure(error) && error.kind === 'refused' && error.status === 401,
  );
  if (isOver) await changeEnding((tokens) => tokens.filter((other) => other !== token));
}

/** Tells the server of each sign-out that it has not heard of, which is what stops that account's pushes. */
export async function finishSignOuts() {
  for (const token of (await readJson<string[]>(endingName)) ?? []) await finishSignOut(token);
}

export async function endOnServer(token: string) {
  await changeEnding((tokens) => [...tokens, token]);
  await finishSignOut(token);
}
