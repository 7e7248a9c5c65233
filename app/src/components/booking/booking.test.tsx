import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { api } from '../../../test/api';
import { renderApp, setConnected } from '../../../test/renderApp';
import * as choiceRow from '../ui/ChoiceRow';
import * as listItem from '../ui/ListItem';
import * as totalBar from './TotalBar';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  geocodeAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

const findButton = (name) => screen.findByRole('button', { name });
const findService = (name) => screen.findByRole('checkbox', { name: new RegExp(name) });

/** As the card page posts it, or as another page would. */
const postFromPage = (page, message, url = page.props.source.uri) =>
  fireEvent(page, 'message', { nativeEvent: { url, data: JSON.stringify(message) } });

test('a new customer adds a yard, picks services and a date, adds a card and books', async () => {
  // As on Android without location permission, so the server is asked.
  jest.mocked(Location.geocodeAsync).mockRejectedValue(new Error('Not authorized'));
  const owner = await api.signUp();
  const user = await renderApp({ as: owner });
  await user.press(await findButton('Add a yard'));
  const address = { 'Street address': '418 Alder Lane', City: 'Austin', 'ZIP code': '78704' };
  for (const [label, text] of Object.entries(address))
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  await user.press(screen.getByRole('radio', { name: /Small/ }));
  await user.press(await findButton('Continue'));
  await screen.findByText('Drag the pin or tap the map to move it.');
  await user.press(await findButton('Save yard'));

  await user.press(await findService('Mowing'));
  await user.press(await findService('Edging'));
  expect(screen.getByTestId('total')).toHaveTextContent('$43.30');
  await user.press(await findButton('Continue'));
  const [yard] = (await api.get(owner, '/yards')).items;
  const serviceByDate = await api.dayAhead(yard, 2);
  expect(await screen.findByTestId(`day-${await api.dayAhead(yard, 1)}`)).toBeDisabled();
  await user.press(screen.getByTestId(`day-${serviceByDate}`));
  await user.press(await findButton('Review'));

  await user.press(await findButton('Add a card'));
  await postFromPage(await screen.findByLabelText('Secure card form'), {
    type: 'nonce',
    nonce: 'fake-valid-nonce',
  });
  await user.press(await screen.findByRole('button', { name: 'Confirm', disabled: false }));
  await screen.findByRole('heading', { name: "You're booked" });
  expect((await api.get(owner, '/orders')).items).toMatchObject([
    { status: 'scheduled', services: ['mow', 'edge'], serviceByDate, totalCents: 4330 },
  ]);
});

test('a service tap draws its own row and the total once each, and sends no request', async () => {
  const rows = jest.spyOn(choiceRow, 'ChoiceRow');
  const totals = jest.spyOn(totalBar, 'TotalBar');
  const others = jest.spyOn(listItem, 'ListItem');
  const requests = jest.spyOn(global, 'fetch');
  await renderApp({ as: await api.aHomeowner() });
  const edging = await findService('Edging');
  // Lets the screen's first answers all arrive.
  for (let seen = -1; seen < requests.mock.calls.length;) {
    seen = requests.mock.calls.length;
    await act(() =>
      Promise.allSettled(requests.mock.results.map(({ value }) => value)).then(
        () => new Promise((resolve) => setTimeout(resolve, 100)),
      ),
    );
  }
  expect([rows, totals, others].map((spy) => spy.mock.calls.length > 0)).toEqual([true, true, true]);
  jest.clearAllMocks();

  await fireEvent.press(edging);
  expect(screen.getByTestId('total')).toHaveTextContent('$10.00');
  expect(rows.mock.calls.map(([props]) => props.label)).toEqual(['Edging']);
  expect([totals, others, requests].map((spy) => spy.mock.calls.length)).toEqual([1, 0, 0]);
});

test('offline, the review stays readable and Confirm waits for a connection', async () => {
  const owner = await api.aHomeowner();
  await renderApp({ as: owner, path: `/book/${owner.yard.id}/mow/review` });
  await screen.findByRole('radio', { name: /Visa 1111/, checked: true });
  await setConnected(false);
  expect(await findButton('Confirm')).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('the card page is heard, and may go, only on its own origin', async () => {
  const owner = await api.signUp();
  await renderApp({ as: owner, path: '/cards/new' });
  const page = await screen.findByLabelText('Secure card form');
  const lookalike = `${api.url}0/api/card-form`;
  const mayLoad = (url) => page.props.onShouldStartLoadWithRequest({ url, isTopFrame: true });
  expect([page.props.source.uri, lookalike, 'tel:5550123'].map(mayLoad)).toEqual([true, false, false]);

  await postFromPage(page, { type: 'nonce', nonce: 'fake-valid-mastercard-nonce' }, lookalike);
  await postFromPage(page, { type: 'nonce', nonce: 'fake-valid-nonce' });
  await screen.findByText('Visa 1111 saved');
  expect((await api.get(owner, '/payment-methods')).items).toMatchObject([{ last4: '1111' }]);
});

test('with location denied a tap moves the pin, also on Android with no Google key', async () => {
  const owner = await api.aHomeowner();
  const user = await renderApp({ as: owner, path: `/yards/${owner.yard.id}` });
  await user.press(await findButton('Move the pin'));
  await user.press(await findButton('Use my location'));
  await screen.findByText(/location isn't available/);

  const map = screen.getAllByLabelText(/^Map of/).at(-1);
  expect(map.type).toBe(Platform.OS === 'ios' ? 'MapView' : 'View');
  // Each kind of map reads its own part of this: both are a little north of the pin.
  await fireEvent.press(map, {
    nativeEvent: { coordinate: { latitude: 45.4806, longitude: -122.64 }, locationX: 140, locationY: 50 },
  });
  await user.press(screen.getByRole('button', { name: 'Save yard', disabled: false }));
  await waitFor(async () =>
    expect(await api.get(owner, `/yards/${owner.yard.id}`)).toMatchObject({
      lat: expect.closeTo(45.4806, 4),
      lng: -122.64,
    }),
  );
});
