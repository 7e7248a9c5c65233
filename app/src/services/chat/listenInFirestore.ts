import type { ChatPass } from '@lawn/domain/types/ticket';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { collection, getFirestore, onSnapshot, orderBy, query, type Timestamp } from 'firebase/firestore';
import type { ChatListener } from '../../types/chat';
import { onSignOut } from '../signOutTasks';

type StoredMessage = { authorId: string; body: string; at: Timestamp };

// The Firebase session and Firestore's cache live in memory, so they go with the app object.
onSignOut(() => Promise.all(getApps().map(deleteApp)));

export async function listenInFirestore(
  { config, token }: NonNullable<ChatPass['firebase']>,
  ticketId: string,
  listener: ChatListener,
) {
  const app = initializeApp(config);
  await signInWithCustomToken(initializeAuth(app, { persistence: inMemoryPersistence }), token);
  return onSnapshot(
    query(collection(getFirestore(app), 'chats', ticketId, 'messages'), orderBy('at')),
    { includeMetadataChanges: true },
    (snapshot) => {
      // An answer from the cache does not show that Firestore is in reach.
      if (snapshot.metadata.fromCache) return;
      listener.onMessages(
        snapshot.docs.map((doc) => {
          const { authorId, body, at } = doc.data() as StoredMessage;
          return { id: doc.id, authorId, body, at: at.toDate().toISOString() };
        }),
      );
    },
    (error) => listener.onEnd(error.code === 'permission-denied' ? 'denied' : 'failed'),
  );
}
