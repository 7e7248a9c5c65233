import type { ApnsClient } from 'apns2';
import type { PushSender } from '../../types/messaging.ts';

export type ApnsSettings = {
  teamId: string;
  keyId: string;
  privateKey: string;
  bundleId: string;
  /** Development builds get their tokens from Apple's sandbox. */
  sandbox: boolean;
};

export function apnsSender(settings: ApnsSettings): PushSender {
  let client: ApnsClient | undefined;
  return async ({ token }, { title, body, path }) => {
    const { ApnsClient, ApnsError, Host, Notification } = await import('apns2');
    client ??= new ApnsClient({
      team: settings.teamId,
      keyId: settings.keyId,
      signingKey: settings.privateKey,
      defaultTopic: settings.bundleId,
      host: settings.sandbox ? Host.development : Host.production,
    });
    // On iOS, expo-notifications hands the app only what lies under `body`.
    const data = { body: { path } };
    try {
      await client.send(new Notification(token, { alert: { title, body }, sound: 'default', data }));
      return 'sent';
    } catch (error) {
      if (!(error instanceof ApnsError)) throw error;
      // Only 410 condemns the token: BadDeviceToken also answers a server set to the wrong environment.
      if (error.statusCode === 410) return 'dead_token';
      // The SDK's error holds the token and the message, which must stay out of the log.
      throw new Error(`APNs answered ${error.statusCode} ${error.reason}`);
    }
  };
}
