import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { api } from './api';
import { phone } from './phone';

configure({ asyncUtilTimeout: 15_000 });

const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) =>
  phone.isConnected && String(url).startsWith(`${api.url}/`)
    ? nodeFetch(url, options)
    : Promise.reject(new TypeError('Network request failed'));

const reportError = console.error;
console.error = (...parts) => {
  // A real server answers when it likes, which is never inside act().
  if (!/not wrapped in act|not configured to support act/.test(String(parts[0]))) reportError(...parts);
};

beforeEach(async () => {
  Object.assign(phone, { isConnected: true, language: 'en' });
  phone.keychain.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await api.setProcessor('approve');
});
