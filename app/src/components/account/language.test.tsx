import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { api } from '../../../test/api';
import { renderApp } from '../../../test/renderApp';

const languageOf = async (session) => (await api.get(session, '/me')).language;
const settingShared = () =>
  waitFor(async () => expect(await AsyncStorage.getItem('lawn.languageShared')).not.toBeNull());

test('a second phone in English leaves her choice of Español alone, until she picks English on it', async () => {
  const pat = await api.signUp();
  const onFirstPhone = await renderApp({ as: pat, path: '/account' });
  await onFirstPhone.press(await screen.findByRole('radio', { name: 'Español' }));
  await waitFor(async () => expect(await languageOf(pat)).toBe('es'));
  await screen.unmount();
  const firstPhone = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  await AsyncStorage.clear();
  const onSecondPhone = await renderApp({ as: pat, path: '/account' });
  await settingShared();
  expect(await languageOf(pat)).toBe('es');
  await onSecondPhone.press(await screen.findByRole('radio', { name: 'English' }));
  await waitFor(async () => expect(await languageOf(pat)).toBe('en'));
  await screen.unmount();

  await AsyncStorage.multiSet(firstPhone);
  await renderApp({ as: pat, path: '/orders' });
  await screen.findByText(/^Aún no/);
  expect(await languageOf(pat)).toBe('en');
});

test('a phone in Spanish makes her mail Spanish without being asked', async () => {
  const pat = await api.signUp();
  await renderApp({ as: pat, language: 'es' });
  await waitFor(async () => expect(await languageOf(pat)).toBe('es'));
});
