import type { PushSender } from '../../types/messaging.ts';
import type { LoadFirebaseApp } from '../firebase/lazyFirebaseApp.ts';

export function fcmSender(loadApp: LoadFirebaseApp): PushSender {
  return async ({ token }, { title, body, path }) => {
    const { FirebaseMessagingError, getMessaging } = await import('firebase-admin/messaging');
    try {
      await getMessaging(await loadApp()).send({
        token,
        notification: { title, body },
        data: { path },
        android: { priority: 'high', notification: { channelId: 'updates' } },
      });
      return 'sent';
    } catch (error) {
      // INVALID_ARGUMENT may be the message's fault, so only UNREGISTERED condemns the token.
      if (error instanceof FirebaseMessagingError && error.hasCode('registration-token-not-registered'))
        return 'dead_token';
      throw error;
    }
  };
}
