import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { api } from '../../../test/api';
import { imageManipulator, phoneFiles } from '../../../test/photoModules';
import { renderApp, setConnected } from '../../../test/renderApp';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/photoModules').fileSystem);
jest.mock('expo-image-manipulator', () => jest.requireActual('../../../test/photoModules').imageManipulator);
jest.mock('expo-image-picker', () => jest.requireActual('../../../test/photoModules').imagePicker);

const button = (name) => screen.findByRole('button', { name });

let mower;
beforeEach(async () => {
  phoneFiles.clear();
  mower = await api.signIn('mower');
});

async function aJobUnderWay() {
  const owner = await api.aHomeowner({ gateNotes: 'Side gate' });
  const { id } = await api.anOrder(owner, { services: ['mow', 'edge'] });
  await api.post(mower, `/orders/${id}/start`);
  return { id, read: () => api.get(owner, `/orders/${id}`) };
}

async function aJpeg() {
  const image = await imageManipulator.ImageManipulator.manipulate().renderAsync();
  const { uri } = await image.saveAsync({ format: 'jpeg' });
  const bytes = phoneFiles.get(uri);
  phoneFiles.delete(uri);
  return bytes;
}

/** Leaves a draft and a photo on the phone, byte for byte as version 1.0.0 stored them. */
async function leaveWorkOf100(job) {
  const photoId = randomUUID();
  phoneFiles.set(`documents/unsent-photos/${photoId}.jpg`, await aJpeg());
  await AsyncStorage.multiSet([
    [
      `lawn.user.${mower.user.id}.finish.${job.id}.0`,
      '{"note":"Watered the roses","gateClosed":true,"reasons":{"edge":"Fresh concrete"}}',
    ],
    [
      `lawn.user.${mower.user.id}.unsentPhotos`,
      `[{"id":"${photoId}","orderId":"${job.id}","kind":"after","state":"waiting"}]`,
    ],
  ]);
}

test('what 1.0.0 kept outlives an ended session, and waits for the same Mower alone', async () => {
  const job = await aJobUnderWay();
  await leaveWorkOf100(job);
  await api.post(mower, '/auth/signout');
  await renderApp({ as: mower });
  await button('Sign up');
  await screen.unmount();

  const agent = await api.signIn('agent');
  const email = `sam.${randomUUID()}@example.com`;
  const { id: otherId } = await api.post(agent, '/mowers', { name: 'Sam Other', email });
  await api.post(null, '/auth/otp', { email });
  const code = (await api.outbox(email)).map(({ text }) => /\b\d{6}\b/.exec(text)?.[0]).find(Boolean);
  const other = await renderApp({ as: await api.post(null, '/auth/otp', { email, code }), path: '/account' });
  await other.press(await button('Sign out'));
  await button('Sign up');
  await screen.unmount();
  await api.post(agent, `/mowers/${otherId}/deactivate`);
  expect((await job.read()).photos).toEqual([]);

  await renderApp({ role: 'mower', path: `/jobs/${job.id}` });
  expect(await screen.findByDisplayValue('Fresh concrete')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Watered the roses')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Gate closed/ })).toBeChecked();
  await waitFor(async () => expect((await job.read()).photos).toMatchObject([{ kind: 'after' }]));
});

test('signing out asks first while notes are unsent, and then deletes them', async () => {
  await leaveWorkOf100(await aJobUnderWay());
  const user = await renderApp({ as: mower, path: '/account', offline: true });
  await user.press(await button('Sign out'));
  expect(await screen.findByText("Your work on 1 job hasn't been sent")).toBeOnTheScreen();
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await button('Sign up');
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain(mower.user.id));
  expect(phoneFiles.size).toBe(0);
});

test("a note goes with the Mower's own delay, and follows the office's", async () => {
  const [own, offices] = [await aJobUnderWay(), await aJobUnderWay()];
  await leaveWorkOf100(offices);
  await api.post(await api.signIn('agent'), `/orders/${offices.id}/weather-delay`);
  const notesOn = async (job) => (await job.read()).events.flatMap(({ reason }) => reason ?? []);

  const user = await renderApp({ as: mower, path: `/jobs/${own.id}` });
  await user.paste(await screen.findByLabelText(/Note for the customer/), 'The front is cut');
  await user.press(await button('Weather delay'));
  await user.press(await button('Delay job'));
  await screen.findByText('Delayed by weather');

  expect(await notesOn(own)).toEqual(['The front is cut']);
  await waitFor(async () => expect(await notesOn(offices)).toEqual(['Watered the roses']));
});

test('a photo that was refused at the limit can be sent again', async () => {
  const job = await aJobUnderWay();
  const upload = { method: 'POST', headers: { Authorization: `Bearer ${mower.token}` }, body: await aJpeg() };
  for (let count = 0; count < 6; count++)
    await fetch(`${api.url}/api/orders/${job.id}/photos?kind=before`, upload);
  await leaveWorkOf100(job);
  const user = await renderApp({ as: mower, path: `/jobs/${job.id}` });
  await screen.findByText('An order can have 6 photos at most');

  await api.call(mower, 'DELETE', `/orders/${job.id}/photos/${(await job.read()).photos[0].id}`);
  await user.press(await button('Send again'));
  await waitFor(async () => expect((await job.read()).photos.at(-1)).toMatchObject({ kind: 'after' }));
});

test('a stop is marked done with no signal, and sent with one tap', async () => {
  const job = await aJobUnderWay();
  const user = await renderApp({ as: mower, path: `/jobs/${job.id}` });
  await user.press(await screen.findByRole('checkbox', { name: /Gate closed/ }));
  await setConnected(false);
  expect(await button('Complete')).toBeDisabled();
  await user.press(await button(/Done at \d+:\d\d/));
  await screen.findByText('1 stop is marked done');

  await setConnected(true);
  const send = await button('Send 1 stop');
  expect((await job.read()).status).toBe('in_progress');
  await user.press(send);
  expect(await screen.findByText('Job done')).toBeOnTheScreen();
  expect(await job.read()).toMatchObject({ gateClosed: true, payments: [{ status: 'captured' }] });
});
