import type { FirebaseWebConfig } from '@lawn/domain/types/ticket';
import type { ChatMirror } from '../../types/messaging.ts';
import type { LoadFirebaseApp } from '../firebase/lazyFirebaseApp.ts';

/** Writes the documents that `firestore.rules` guards. */
export function firestoreChat(loadApp: LoadFirebaseApp, webConfig: FirebaseWebConfig): ChatMirror {
  const firestore = async () => (await import('firebase-admin/firestore')).getFirestore(await loadApp());
  const auth = async () => (await import('firebase-admin/auth')).getAuth(await loadApp());

  const setAccess: ChatMirror['setAccess'] = async (userId, sessions) => {
    const access = (await firestore()).doc(`access/${userId}`);
    await (sessions.length > 0 ? access.set({ sessions }) : access.delete());
  };

  return {
    webConfig,
    setAccess,
    createToken: async (userId, claims) => (await auth()).createCustomToken(userId, claims),

    async addMessages({ id, ownerId }, messages) {
      const db = await firestore();
      const chat = db.doc(`chats/${id}`);
      const batch = db.batch().set(chat, { ownerId });
      for (const { id, ...message } of messages) batch.set(chat.collection('messages').doc(id), message);
      await batch.commit();
    },

    async eraseUser(userId) {
      await setAccess(userId, []);
      const db = await firestore();
      const chats = await db.collection('chats').where('ownerId', '==', userId).get();
      for (const { ref } of chats.docs) {
        // Messages first: the chat's own document is how another try finds what is left.
        await db.recursiveDelete(ref.collection('messages'));
        await ref.delete();
      }
      await (await auth()).deleteUser(userId).catch((error: { code?: string }) => {
        if (error.code !== 'auth/user-not-found') throw error;
      });
    },
  };
}
