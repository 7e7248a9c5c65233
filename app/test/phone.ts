/** The state of the phone that the stand-ins for its native modules report. */
export const phone = {
  isConnected: true,
  language: 'en',
  keychain: new Map<string, string>(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
};
