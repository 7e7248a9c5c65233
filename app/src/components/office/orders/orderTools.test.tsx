import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { api } from '../../../../test/api';
import { renderApp, setConnected } from '../../../../test/renderApp';
import { changedPrices, gridOf } from '../prices/priceGrid';

const button = (name) => screen.findByRole('button', { name });

test('on a phone, an agent completes a job for its Mower, and only what was done is charged', async () => {
  const owner = await api.aHomeowner();
  const order = await api.anOrder(owner, { services: ['mow', 'edge'] });
  await api.post(await api.signIn('mower'), `/orders/${order.id}/start`);
  const user = await renderApp({ role: 'agent', path: `/orders/${order.id}` });

  await user.press(await button('Complete for Mower'));
  expect(screen.queryByRole('button', { name: 'Change date' })).toBeNull();
  await user.press(screen.getByRole('checkbox', { name: /Edging/ }));
  await user.press(await button('Complete and charge $30.00'));
  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  await user.type(screen.getByLabelText('Why not?'), 'Car parked');
  await user.press(await button('Complete and charge $30.00'));

  expect(await button('Refund')).toBeEnabled();
  expect(await api.get(owner, `/orders/${order.id}`)).toMatchObject({
    billedTotalCents: 3000,
    undone: [{ serviceCode: 'edge', reason: 'Car parked' }],
  });
  await setConnected(false);
  await waitFor(async () => expect(await button('Refund')).toBeDisabled());
});

test('in Spanish, a date alone starts with a capital, and a device that cannot call says so', async () => {
  const owner = await api.aHomeowner();
  await api.call(owner, 'PATCH', '/me', { phone: '512 555 0142' });
  const order = await api.anOrder(owner);
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No app for tel:'));
  const user = await renderApp({ role: 'agent', language: 'es', path: `/orders/${order.id}` });
  expect(await screen.findAllByText(/^[A-Z]\S\S, \d+ de \w+$/)).not.toEqual([]);
  expect(screen.queryAllByText(/^[a-z]\S\S, \d+ de /)).toEqual([]);

  await user.press(await button(new RegExp(owner.user.name)));
  await user.press(await button(/^Llamar/));
  expect(await screen.findByText(/no puede llamar.*\(512\) 555-0142/)).toBeOnTheScreen();
});

test('the price form sends only what was edited, and an emptied price is no longer offered', () => {
  const mow = { serviceCode: 'mow', sizeTier: 'small', priceCents: 3000, active: true, minutes: 20 };
  const before = [mow, { ...mow, sizeTier: 'large' }, { ...mow, serviceCode: 'edge', active: false }];
  const grid = gridOf(before);
  expect(changedPrices(before, grid)).toEqual([]);

  grid.mow.small.minutes = 25;
  grid.mow.large.priceCents = null;
  grid.edge.small.priceCents = 3000;
  grid.blow = { small: { priceCents: 800 }, large: { minutes: 9 } };
  expect(changedPrices(before, grid)).toEqual([
    { serviceCode: 'mow', sizeTier: 'small', minutes: 25 },
    { serviceCode: 'mow', sizeTier: 'large', active: false },
    { serviceCode: 'edge', sizeTier: 'small', priceCents: 3000, active: true },
    { serviceCode: 'blow', sizeTier: 'small', priceCents: 800, active: true },
  ]);
});
