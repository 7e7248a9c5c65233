import type { Platform } from '@lawn/domain/types/user';
import type { Pusher, PushSender } from '../../types/messaging.ts';

/** An iPhone's token is one that FCM does not accept, so each platform has a sender of its own, or none. */
export function platformPusher(senders: Record<Platform, PushSender | null>): Pusher {
  return {
    reachable: (registered) => registered.filter(({ platform }) => senders[platform]),
    async send(device, message) {
      const send = senders[device.platform];
      if (!send) throw new Error(`Push is not set up for ${device.platform}`);
      return send(device, message);
    },
  };
}
