import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** Secrets by name, in the phone's keychain. */
export const tokenStore = {
  async read(service: string) {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(service: string, secret: string) {
    await setGenericPassword(service, secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async remove(service: string) {
    await resetGenericPassword({ service });
  },
};
