import type { Platform } from '@lawn/domain/types/user';

export type PushListener = {
  onToken(device: { pushToken: string; platform: Platform }): void;
  onArrival(): void;
  /** `path` is the URL of the screen that the push is about. */
  onTap(path: string): void;
};
