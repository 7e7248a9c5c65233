import { getRandomValues } from 'expo-crypto';

/** 128 random bits, in hex. Not `randomUUID`, which a browser withholds from plain http, as on a demo opened from a phone. */
export const randomId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
