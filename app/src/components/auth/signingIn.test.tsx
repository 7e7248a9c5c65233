import { screen } from '@testing-library/react-native';
import { api } from '../../../test/api';
import { phone } from '../../../test/phone';
import { renderApp } from '../../../test/renderApp';

const button = (name: string) => screen.getByRole('button', { name });

test('sign-up says what is wrong beside each field, then signs in and keeps the token in the keychain', async () => {
  const user = await renderApp({ fontScale: 3.6, width: 320 });
  await user.press(button('Sign up'));
  await user.paste(await screen.findByLabelText('Email'), 'not an address');
  await user.paste(screen.getByLabelText('Password'), 'short');
  await user.press(button('Sign up'));

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  expect(screen.getByText('Enter an email like pat@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();

  await user.paste(screen.getByLabelText('Name'), "José O'Neil-Nguyễn");
  await user.paste(screen.getByLabelText('Email'), ` Jose.${Date.now()}@Example.com `);
  await user.paste(screen.getByLabelText('Password'), 'long enough');
  await user.press(button('Sign up'));

  expect(await screen.findByRole('tab', { name: 'Account' })).toBeOnTheScreen();
  expect(JSON.parse(phone.keychain.get('lawn.session')).token).toMatch(/^homeowner\./);
});

test('a session that the server has ended signs the app out', async () => {
  const session = await api.signUp();
  await api.post(session, '/auth/signout');
  await renderApp({ as: session });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(phone.keychain.has('lawn.session')).toBe(false);
});

test("the app speaks the phone's language", async () => {
  await renderApp({ language: 'es', path: '/sign-in' });
  expect(await screen.findByLabelText('Contraseña')).toBeOnTheScreen();
});
