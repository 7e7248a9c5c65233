import type { TicketMessage } from '@lawn/domain/types/ticket';

export type HeardMessage = Pick<TicketMessage, 'id' | 'authorId' | 'body' | 'at'>;

export type ChatListener = {
  /** The whole thread, each time it changes. */
  onMessages(messages: HeardMessage[]): void;
  /** Nothing more will be heard. */
  onEnd(cause: 'denied' | 'failed'): void;
};
