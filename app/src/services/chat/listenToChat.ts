import type { ChatListener } from '../../types/chat';
import { api } from '../api';

/** Resolves with the way to stop, or with nothing where the server has no Firebase to offer. */
export async function listenToChat(ticketId: string, listener: ChatListener) {
  const { firebase } = await api('POST /tickets/:id/listen', { params: { id: ticketId } });
  if (!firebase) return undefined;
  const { listenInFirestore } = await import('./listenInFirestore');
  return listenInFirestore(firebase, ticketId, listener);
}
