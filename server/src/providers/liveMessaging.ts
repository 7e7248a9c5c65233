import type { Messaging } from '../types/messaging.ts';
import { firestoreChat } from './chat/firestoreChat.ts';
import { lazyFirebaseApp, type FirebaseAccount } from './firebase/lazyFirebaseApp.ts';
import { apnsSender, type ApnsSettings } from './push/apnsSender.ts';
import { fcmSender } from './push/fcmSender.ts';
import { platformPusher } from './push/platformPusher.ts';
import { smtpMailer, type SmtpSettings } from './mail/smtpMailer.ts';

export type MessagingSettings = {
  smtp: SmtpSettings;
  /** The account turns on Android push; with the web API key, it turns on Firestore chat too. */
  firebase: (FirebaseAccount & { webApiKey: string | null }) | null;
  apns: ApnsSettings | null;
};

export function liveMessaging({ smtp, firebase, apns }: MessagingSettings): Messaging {
  const loadApp = firebase && lazyFirebaseApp(firebase);
  return {
    mailer: smtpMailer(smtp),
    pusher: platformPusher({ android: loadApp && fcmSender(loadApp), ios: apns && apnsSender(apns) }),
    chat:
      loadApp && firebase.webApiKey
        ? firestoreChat(loadApp, { projectId: firebase.projectId, apiKey: firebase.webApiKey })
        : null,
  };
}
