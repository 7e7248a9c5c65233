import type { Role, Session } from '@lawn/domain/types/user';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions, Linking } from 'react-native';
import { App, Providers } from '../src/App';
import { writeSession } from '../src/services/storedSession';
import { api } from './api';
import { phone } from './phone';

type Options = {
  /** Signed in to the demo's account for that role. */
  role?: Role;
  /** Or as this user, from one of `api`'s builders. */
  as?: Session;
  /** Opened by a link to this screen. */
  path?: string;
  offline?: boolean;
  fontScale?: number;
  width?: number;
  language?: 'en' | 'es';
};

async function setUpPhone({
  role,
  as,
  path,
  offline = false,
  fontScale = 1,
  width = 390,
  language = 'en',
}: Options) {
  const session = as ?? (role && (await api.signIn(role)));
  if (session) await writeSession({ token: session.token, user: session.user });
  Object.assign(phone, { isConnected: !offline, language });
  const size = { width, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `lawncare:/${path}` : null);
}

/** Launches the whole app against a real server. After `screen.unmount()`, launching again is a restart. */
export async function renderApp(options: Options = {}) {
  await setUpPhone(options);
  await render(<App />);
  await screen.findAllByRole('heading');
  return userEvent.setup();
}

/** Draws one component inside the app's providers, with no navigator. */
export async function renderPart(part: ReactElement, options: Options = {}) {
  await setUpPhone(options);
  await render(part, { wrapper: Providers });
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  return userEvent.setup();
}

export const setConnected = (isConnected: boolean) =>
  act(() => {
    phone.isConnected = isConnected;
    phone.networkListeners.forEach((listener) => listener({ isConnected }));
  });
