import { cardFormMessageSchema, type CardFormQuery } from '@lawn/domain/types/cardForm';
import { apiUrl } from './api';
import { apiRoot } from './apiRoot';

export const cardPageUrl = (look: CardFormQuery) => apiUrl('/card-form', look);

export const cardPageOrigin = new URL(apiRoot).origin;

export const isOnCardPageOrigin = (url: string) =>
  url === cardPageOrigin || url.startsWith(`${cardPageOrigin}/`);

export const retryMessage = JSON.stringify({ type: 'retry' });

/** Undefined for anything that the card page did not send, or that is not one of its messages. */
export function readCardPageMessage(senderUrl: string, data: unknown) {
  if (!isOnCardPageOrigin(senderUrl) || typeof data !== 'string') return undefined;
  try {
    return cardFormMessageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}
