import { act, screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { api } from '../../../test/api';
import { pushes } from '../../../test/pushModule';
import { renderApp, setConnected } from '../../../test/renderApp';
import { listenToChat } from '../../services/chat/listenToChat';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///receipt.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Firestore itself is tested against its emulator. Here a test plays what it would report.
jest.mock('../../services/chat/listenToChat', () => ({ listenToChat: jest.fn(async () => undefined) }));

const button = (name: string | RegExp) => screen.findByRole('button', { name });
const aTicket = (owner) =>
  api.post(owner, '/tickets', { subject: 'Missed strip', category: 'quality', message: 'By the fence' });

beforeEach(() => void Object.assign(pushes, { answer: 'denied', isRegistered: false, launchedBy: null }));

test('a phone that allows pushes is registered, opens what is tapped, and is unregistered at sign-out', async () => {
  const pat = await api.aHomeowner();
  const [order, ticket] = [await api.anOrder(pat), await aTicket(pat)];
  Object.assign(pushes, { answer: 'granted', launchedBy: `/support/${ticket.id}` });
  const user = await renderApp({ as: pat });

  expect(await screen.findByRole('heading', { name: 'Missed strip' })).toBeOnTheScreen();
  await waitFor(async () => expect((await api.get(pat, '/me')).pushToken).toBe('token-of-this-phone'));
  await act(() => pushes.tap(`/orders/${order.id}`));
  expect(await button('Get help')).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Account' }));
  await user.press(await button('Sign out'));
  await waitFor(() => expect(pushes.isRegistered).toBe(false));
});

test('with pushes denied nothing is said, and offline a reply is kept but not sent', async () => {
  const pat = await api.signUp();
  const ticket = await aTicket(pat);
  const user = await renderApp({ as: pat, path: `/support/${ticket.id}` });
  await user.paste(await screen.findByLabelText('Message'), 'Any news?');
  expect([pushes.isRegistered, screen.queryByRole('alert')]).toEqual([false, null]);

  await setConnected(false);
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(await button('Send')).toBeDisabled();

  await screen.unmount();
  const relaunched = await renderApp({ as: pat, path: `/support/${ticket.id}` });
  await screen.findByDisplayValue('Any news?');
  await relaunched.press(await button('Send'));
  expect(await screen.findByText('Any news?')).toBeOnTheScreen();
});

test('a chat shows what Firestore delivers, and is hidden when Firestore denies it', async () => {
  const pat = await api.signUp();
  const chat = await api.post(pat, '/chat', { body: 'Hello' });
  await renderApp({ as: pat, path: '/support/chat' });
  await screen.findByText('Hello');
  const [, listener] = jest.mocked(listenToChat).mock.lastCall;

  await act(() =>
    listener.onMessages([
      ...chat.messages,
      { id: 'new', authorId: 'agent', body: 'Heard first', at: chat.createdAt },
    ]),
  );
  expect(screen.getByText('Heard first')).toBeOnTheScreen();
  await act(() => listener.onEnd('denied'));
  expect(screen.getByText("Chat isn't available")).toBeOnTheScreen();
  expect([screen.queryByText('Hello'), screen.queryByLabelText('Message')]).toEqual([null, null]);
});

test("a receipt goes to the phone's print and share sheets", async () => {
  const pat = await api.aHomeowner();
  const { id } = await api.aCompletedOrder(pat);
  const user = await renderApp({ as: pat, path: `/orders/${id}/receipt` });
  await user.press(await button('Print'));
  await user.press(await button('Share'));

  const page = { html: expect.stringContaining('Charged to Visa ending in 1111') };
  expect(printAsync).toHaveBeenCalledWith(page);
  expect(printToFileAsync).toHaveBeenCalledWith(page);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///receipt.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
