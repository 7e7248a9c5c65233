import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { api } from '../../../test/api';
import { renderApp, renderPart } from '../../../test/renderApp';
import { addTranslations } from '../../services/i18n';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { isStrayTap } from '../ui/isStrayTap';
import { scrollToReveal } from '../ui/scrollToReveal';

const button = (name) => screen.findByRole('button', { name });

afterEach(() => jest.restoreAllMocks());

test('plurals are right without Intl.PluralRules, which Hermes lacks', () => {
  jest.replaceProperty(globalThis, 'Intl', Object.create(Intl, { PluralRules: { value: undefined } }));
  const { es } = addTranslations('plurals', {
    stops_one: { en: '{{count}} stop', es: '{{count}} parada' },
    stops_other: { en: '{{count}} stops', es: '{{count}} paradas' },
  });
  expect([0, 1, 2].map((count) => es('stops', { count }))).toEqual(['0 paradas', '1 parada', '2 paradas']);
});

test('a field that the keyboard covers is scrolled just into view, and one in view is left alone', () => {
  const view = { top: 100, height: 300 };
  expect(scrollToReveal({ top: 600, height: 50 }, view)).toBe(390);
  expect(scrollToReveal({ top: 600, height: 400 }, view)).toBe(560);
  expect(scrollToReveal({ top: 200, height: 50 }, view)).toBeUndefined();
});

test('a double tap does not go on to the control that its first half brought up', () => {
  const tap = (control, timestamp, pageY = 700, options = {}) =>
    isStrayTap({ currentTarget: control, nativeEvent: { pageX: 200, pageY, timestamp } }, options);
  expect([tap('Continue', 0), tap('Confirm', 150), tap('Confirm', 1500)]).toEqual([false, true, false]);
  expect([tap('Remove', 2000), tap('Remove', 2150, 700, { isOnce: true })]).toEqual([false, true]);
  expect([tap('Zoom in', 3000), tap('Zoom in', 3150), tap('Zoom out', 3300, 744)]).toEqual([
    false,
    false,
    false,
  ]);
});

if (Platform.OS === 'android')
  test('Back closes a detail that a link opened, and then is left to the system', async () => {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));
    const order = await api.anOrder(await api.aHomeowner());
    await renderApp({ role: 'agent', path: `/office/orders/${order.id}` });
    await button('Change date');

    expect(await pressBack()).toBe(true);
    expect(await screen.findByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
    expect(await pressBack()).toBe(false);
  });

function OneDialogThenAnother() {
  const [title, setTitle] = useState('First');
  return (
    <Dialog key={title} title={title} onClose={() => {}}>
      <Button label="Next" onPress={() => setTitle('Second')} />
    </Dialog>
  );
}

if (Platform.OS === 'ios')
  test('a dialog waits for the one before it to fade out', async () => {
    await renderPart(<OneDialogThenAnother />);
    const next = await button('Next');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await fireEvent.press(next);
    expect(screen.queryByText('Second')).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(500));
    jest.useRealTimers();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
