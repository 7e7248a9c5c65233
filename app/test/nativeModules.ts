// Stand-ins for the phone's native modules. Everything above them is the real app.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../src/services/apiRoot', () => ({ apiRoot: `${jest.requireActual('./api').api.url}/api` }));

jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: jest.requireActual('./phone').phone.language }];
  return { getLocales, useLocales: getLocales };
});

jest.mock('@react-native-community/netinfo', () => {
  const { phone } = jest.requireActual('./phone');
  return {
    configure() {},
    addEventListener(listener) {
      phone.networkListeners.add(listener);
      listener({ isConnected: phone.isConnected });
      return () => phone.networkListeners.delete(listener);
    },
  };
});

jest.mock('react-native-keychain', () => {
  const { keychain } = jest.requireActual('./phone').phone;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) => keychain.has(service) && { password: keychain.get(service) },
    setGenericPassword: async (_name, password, { service }) => keychain.set(service, password),
    resetGenericPassword: async ({ service }) => keychain.delete(service),
  };
});

// These two draw as plain views that keep their props, so a test can fire their events.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion() {} }));
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});
jest.mock('react-native-webview', () => ({ __esModule: true, default: 'WebView', WebView: 'WebView' }));
// The app follows its launch link once a process, and a test file launches many times.
jest.mock('../src/services/launchLink', () => ({ launchLinkOptions: () => ({}) }));

jest.mock('expo-notifications', () => jest.requireActual('./pushModule').pushModule);
