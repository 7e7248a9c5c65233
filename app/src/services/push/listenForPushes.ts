import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushListener } from '../../types/push';
import { onSignOut } from '../signOutTasks';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

let unregistering: Promise<unknown> = Promise.resolve();

// The server drops the token with the session. This also covers a sign-out that has yet to reach it.
onSignOut(
  () =>
    (unregistering = Promise.allSettled([
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ])),
);

async function askForToken(channelName: string) {
  await unregistering;
  // Android 13 shows its question only once a channel exists. The server names this one in each push.
  await Notifications.setNotificationChannelAsync('updates', {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const known = await Notifications.getPermissionsAsync();
  // Android reports "denied" before it has ever asked, so the status alone cannot decide.
  const { granted } =
    !known.granted && known.canAskAgain ? await Notifications.requestPermissionsAsync() : known;
  return granted ? Notifications.getDevicePushTokenAsync() : null;
}

/** Asks for permission if the system allows that, and returns the way to stop. Without permission or a token, nothing happens. */
export function listenForPushes(channelName: string, listener: PushListener) {
  let isListening = true;
  const onToken = (token: Notifications.DevicePushToken | null) => {
    if (isListening && token) listener.onToken({ pushToken: String(token.data), platform });
  };
  const onResponse = (response: Notifications.NotificationResponse | null) => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener.onTap(path);
  };

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  const subscriptions = [
    Notifications.addPushTokenListener(onToken),
    Notifications.addNotificationReceivedListener(() => listener.onArrival()),
    Notifications.addNotificationResponseReceivedListener(onResponse),
  ];
  // The tap that launched the app came before anyone listened.
  onResponse(Notifications.getLastNotificationResponse());
  askForToken(channelName).then(onToken, () => undefined);

  return () => {
    isListening = false;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
