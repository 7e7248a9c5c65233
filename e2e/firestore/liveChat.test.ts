import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocsFromServer,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { generateKeyPairSync } from 'node:crypto';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { listenInFirestore } from '../../app/src/services/chat/listenInFirestore.ts';
import { runSignOutTasks } from '../../app/src/services/signOutTasks.ts';
import { firestoreChat } from '../../server/src/providers/chat/firestoreChat.ts';
import { lazyFirebaseApp } from '../../server/src/providers/firebase/lazyFirebaseApp.ts';
import { ok, useTestServer } from '../../server/test/useTestServer.ts';
import { findEmulatorJar, startAuthStandIn, startFirestore } from './startEmulators.ts';

const jar = findEmulatorJar();
const config = { projectId: 'demo-lawn', apiKey: 'unused' };
const soon = { timeout: 15_000 };

describe.skipIf(!jar)(
  'chat in the Firestore emulator (needs Java and `gcloud components install cloud-firestore-emulator`)',
  () => {
    const t = useTestServer();
    let firestore, auth, admin, agent;

    beforeAll(async () => {
      firestore = await startFirestore(jar, join(import.meta.dirname, '../../firestore.rules'));
      auth = await startAuthStandIn(config.projectId);
      vi.stubEnv('FIRESTORE_EMULATOR_HOST', `127.0.0.1:${firestore.port}`);
      vi.stubEnv('FIREBASE_AUTH_EMULATOR_HOST', `127.0.0.1:${auth.port}`);
      setLogLevel('silent');
      const privateKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
        type: 'pkcs8',
        format: 'pem',
      });
      const loadApp = lazyFirebaseApp({
        projectId: config.projectId,
        clientEmail: 'server@example.com',
        privateKey,
      });
      t.deps.chat = firestoreChat(loadApp, config);
      admin = getAdminFirestore(await loadApp());
      agent = await t.anAgent();
    });
    afterEach(async () => {
      vi.restoreAllMocks();
      await runSignOutTasks();
    });
    afterAll(async () => {
      await admin?.terminate();
      firestore?.stop();
      auth?.stop();
    });

    /** The app's own Firebase client, pointed at the emulators before the app first uses it. */
    async function aPhone() {
      await runSignOutTasks();
      const app = initializeApp(config);
      const session = initializeAuth(app, { persistence: inMemoryPersistence });
      connectAuthEmulator(session, `http://127.0.0.1:${auth.port}`, { disableWarnings: true });
      connectFirestoreEmulator(getFirestore(app), '127.0.0.1', firestore.port);
      return { session, db: getFirestore(app) };
    }

    async function passFor(person, chat) {
      // The emulator's first answers can be slower than the server waits.
      return vi.waitUntil(
        async () => (await ok(person.post(`/tickets/${chat.id}/listen`, {}))).firebase,
        soon,
      );
    }

    async function listen(pass, chat) {
      await aPhone();
      const heard = { bodies: [], end: null };
      await listenInFirestore(pass, chat.id, {
        onMessages: (messages) => (heard.bodies = messages.map(({ body }) => body)),
        onEnd: (cause) => (heard.end = cause),
      });
      return () => heard;
    }

    async function aChat() {
      const pat = await t.aHomeowner();
      return { pat, chat: await ok(pat.post('/chat', { body: 'Hello 🌱' })) };
    }

    const storedIn = async (chat) =>
      (await admin.collection(`chats/${chat.id}/messages`).get()).docs.map((stored) => stored.data());

    it.each(['owner', 'agent'])('is heard live by its %s', async (who) => {
      const { pat, chat } = await aChat();
      const heard = await listen(await passFor(who === 'owner' ? pat : agent, chat), chat);
      await expect.poll(heard, soon).toEqual({ bodies: ['Hello 🌱'], end: null });
      await ok(agent.post(`/tickets/${chat.id}/messages`, { body: 'Hi there' }));
      await t.settle();
      await expect.poll(heard, soon).toEqual({ bodies: ['Hello 🌱', 'Hi there'], end: null });
    });

    it('is denied to another customer and to a client that is signed out', async () => {
      const [mine, theirs] = [await aChat(), await aChat()];
      await t.settle();
      const heard = await listen(await passFor(theirs.pat, theirs.chat), mine.chat);
      await expect.poll(heard, soon).toEqual({ bodies: [], end: 'denied' });

      const reading = getDocsFromServer(collection((await aPhone()).db, `chats/${mine.chat.id}/messages`));
      await expect(reading).rejects.toMatchObject({ code: 'permission-denied' });
    });

    it('takes no write from any client, and shows nobody the access list', async () => {
      const { pat, chat } = await aChat();
      for (const person of [pat, agent]) {
        const { session, db } = await aPhone();
        await signInWithCustomToken(session, (await passFor(person, chat)).token);
        const attempts = [
          () => setDoc(doc(db, `chats/${chat.id}/messages/new`), { body: 'Mine' }),
          () => deleteDoc(doc(db, `chats/${chat.id}/messages/${chat.messages[0].id}`)),
          () => setDoc(doc(db, `chats/${chat.id}`), { ownerId: person.id }),
          () => getDoc(doc(db, `access/${person.id}`)),
        ];
        for (const attempt of attempts)
          await expect(attempt()).rejects.toMatchObject({ code: 'permission-denied' });
      }
    });

    it('is denied once the session behind the token has ended, though the account has others', async () => {
      const pat = await t.aHomeowner({ password: 'green grass' });
      const chat = await ok(pat.post('/chat', { body: 'Hello' }));
      await ok(t.anonymous.post('/auth/signin', { email: pat.email, password: 'green grass' }));
      const pass = await passFor(pat, chat);
      await ok(pat.post('/auth/signout'));
      await t.settle();
      await expect.poll(await listen(pass, chat), soon).toEqual({ bodies: [], end: 'denied' });
    });

    it('falls back to the API while Firestore is down, and catches up afterwards', async () => {
      const down = vi.spyOn(t.deps.chat, 'addMessages').mockRejectedValue(new Error('Firestore is down'));
      const { pat, chat } = await aChat();
      await t.settle();
      expect(await ok(pat.post(`/tickets/${chat.id}/listen`, {}))).toEqual({ firebase: null });
      down.mockRestore();
      await t.advanceHours(0.1);
      expect(await storedIn(chat)).toEqual([{ authorId: pat.id, body: 'Hello 🌱', at: expect.anything() }]);
    });

    it('is erased with the account, even if the first try fails and a copy was under way', async () => {
      const { pat, chat } = await aChat();
      await passFor(pat, chat);
      await ok(pat.post('/chat', { body: 'One more thing' }));
      const { addMessages } = t.deps.chat;
      vi.spyOn(t.deps.chat, 'addMessages').mockImplementationOnce(async (...copied) => {
        await ok(pat.delete('/me'));
        await addMessages(...copied);
      });
      const down = vi.spyOn(t.deps.chat, 'eraseUser').mockRejectedValue(new Error('Firestore is down'));
      await t.settle();
      expect(await storedIn(chat)).toHaveLength(2);

      down.mockRestore();
      await t.advanceHours(0.1);
      expect(await storedIn(chat)).toEqual([]);
      const left = await admin.getAll(admin.doc(`chats/${chat.id}`), admin.doc(`access/${pat.id}`));
      expect(left.map(({ exists }) => exists)).toEqual([false, false]);
      expect(auth.deletedUsers).toContain(pat.id);
    });
  },
);
