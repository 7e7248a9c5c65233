import { screen, waitFor, within } from '@testing-library/react-native';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { api } from '../../../test/api';
import { phoneFiles } from '../../../test/photoModules';
import { renderApp, setConnected } from '../../../test/renderApp';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/photoModules').fileSystem);
jest.mock('expo-image-manipulator', () => jest.requireActual('../../../test/photoModules').imageManipulator);
jest.mock('expo-image-picker', () => jest.requireActual('../../../test/photoModules').imagePicker);

const button = (name) => screen.findByRole('button', { name });

async function aJob(yard = {}) {
  const owner = await api.aHomeowner({ region: 'TX', ...yard }, { phone: '512 555 0123' });
  const order = await api.anOrder(owner, { services: ['mow', 'edge'] });
  return { ...order, yard: owner.yard, read: () => api.get(owner, `/orders/${order.id}`) };
}

test("a Mower drives to a job with the phone's maps, starts it, leaves a service and completes it", async () => {
  const job = await aJob({ gateNotes: 'Side gate', hasDog: true });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const user = await renderApp({ role: 'mower', path: `/route?day=${job.plannedDate}` });
  await user.press(await button(new RegExp(`${job.yard.line1}.*Mowing, edging`)));
  expect(within(await screen.findByLabelText('Gate notes')).getByText('Side gate')).toBeOnTheScreen();

  await user.press(await button('Directions'));
  await user.press(await button('Call'));
  const maps =
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr='
      : 'https://www.google.com/maps/dir/?api=1&destination=';
  expect(openUrl.mock.calls).toEqual([
    [expect.stringContaining(`${maps}45.48,-122.64`)],
    ['tel:+15125550123'],
  ]);

  await user.press(await button('Start'));
  await user.press(await button('Start anyway'));
  await user.press(await screen.findByRole('checkbox', { name: 'Edging' }));
  await user.paste(screen.getByLabelText('Edging: why was it left?'), 'Fresh concrete');
  await user.press(screen.getByRole('checkbox', { name: /Gate closed/ }));
  await user.press(await button('Complete'));
  expect(await screen.findByText("Pat's card is charged $32.48.")).toBeOnTheScreen();
  await user.press(await button('Complete job'));

  expect(await screen.findByText('Job done')).toBeOnTheScreen();
  expect(await job.read()).toMatchObject({
    gateClosed: true,
    payments: [{ status: 'captured', amountCents: 3248 }],
  });
});

test('a weather delay reschedules the job', async () => {
  const job = await aJob();
  const user = await renderApp({ role: 'mower', path: `/jobs/${job.id}` });
  await user.press(await button('Weather delay'));
  await user.press(await button('Delay job'));
  expect(await screen.findByText('Delayed by weather')).toBeOnTheScreen();
  expect(await job.read()).toMatchObject({ status: 'rescheduled', rescheduleCount: 1 });
});

test("an iPhone's photo taken with no signal outlives a restart, and arrives as a JPEG", async () => {
  const job = await aJob();
  const user = await renderApp({ role: 'mower', path: `/jobs/${job.id}` });
  const addPhoto = await button('Before photo');
  await setConnected(false);
  await user.press(addPhoto);

  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await user.press(await button('Take a photo'));
  expect(await screen.findByText(/The camera is off for this app/)).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await user.press(await button('Take a photo'));
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  expect([...phoneFiles.keys()]).toEqual([expect.stringMatching(/^documents\/unsent-photos\/.+\.jpg$/)]);

  await screen.unmount();
  await renderApp();
  await waitFor(async () => expect((await job.read()).photos).toMatchObject([{ kind: 'before' }]));
  await waitFor(() => expect(phoneFiles.size).toBe(0));
});
