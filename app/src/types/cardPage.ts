import type { Ref } from 'react';

export type CardPageHandle = { send(message: string): void };

export type CardPageProps = {
  ref: Ref<CardPageHandle>;
  url: string;
  label: string;
  height: number;
  /** Gets whatever was posted, with its sender's address. */
  onMessage: (senderUrl: string, data: unknown) => void;
};
