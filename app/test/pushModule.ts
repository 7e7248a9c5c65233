const listeners = { token: new Set(), arrival: new Set(), tap: new Set() };

const subscribing = (set) => (listener) => {
  set.add(listener);
  return { remove: () => set.delete(listener) };
};

const responseTo = (path: string) => ({ notification: { request: { content: { data: { path } } } } });

/** What a test sets and reads of the phone's notifications. */
export const pushes = {
  /** What the person will answer when asked for permission. */
  answer: 'denied',
  isRegistered: false,
  launchedBy: null as string | null,
  tap: (path: string) => listeners.tap.forEach((listener) => listener(responseTo(path))),
};

/** Stands in for expo-notifications. */
export const pushModule = {
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ status: pushes.answer, granted: pushes.answer === 'granted' }),
  async getDevicePushTokenAsync() {
    pushes.isRegistered = true;
    return { data: 'token-of-this-phone' };
  },
  unregisterForNotificationsAsync: async () => void (pushes.isRegistered = false),
  dismissAllNotificationsAsync: async () => undefined,
  addPushTokenListener: subscribing(listeners.token),
  addNotificationReceivedListener: subscribing(listeners.arrival),
  addNotificationResponseReceivedListener: subscribing(listeners.tap),
  getLastNotificationResponse: () => pushes.launchedBy && responseTo(pushes.launchedBy),
  clearLastNotificationResponse: () => void (pushes.launchedBy = null),
};
