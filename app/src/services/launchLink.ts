import { Linking } from 'react-native';

let isUsed = false;

/** The link that opened the app waits through signing in, and is then followed once. */
export function launchLinkOptions(isSignedIn: boolean): { getInitialURL?: () => Promise<string | null> } {
  return {
    async getInitialURL() {
      if (isUsed) return null;
      isUsed = isSignedIn;
      return (await Linking.getInitialURL()) ?? null;
    },
  };
}
