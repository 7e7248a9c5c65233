import type { ChatPass } from '@lawn/domain/types/ticket';
import type { ChatListener } from '../../types/chat';
import { api } from '../api';

/** Resolves with the way to stop, or with nothing where the server has no Firebase to offer. */
export async function listenToChat(ticketId: string, listener: ChatListener) {
  const { firebase } = await api<ChatPass>({ method: 'POST', path: `/tickets/${ticketId}/listen`, body: {} });
  if (!firebase) return undefined;
  const { listenInFirestore } = await import('./listenInFirestore');
  return listenInFirestore(firebase, ticketId, listener);
}
