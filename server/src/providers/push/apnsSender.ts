import type { ApnsClient } from 'apns2';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PushSender } from '../../types/messaging.ts';

export type ApnsSettings = {
  teamId: string;
  keyId: string;
  privateKey: string;
  bundleId: string;
  /** Development builds get their tokens from Apple's sandbox. */
  sandbox: boolean;
};

/** The SDK would wait five minutes for an answer, and everyone's mail would wait behind it. */
async function giveUpAfter(ms: number): Promise<never> {
  await sleep(ms, undefined, { ref: false });
  throw new Error('APNs did not answer');
}

export function apnsSender(settings: ApnsSettings, timeoutMs = 15_000): PushSender {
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
    const notification = new Notification(token, { alert: { title, body }, sound: 'default', data });
    try {
      await Promise.race([client.send(notification), giveUpAfter(timeoutMs)]);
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
