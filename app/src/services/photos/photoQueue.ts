import type { PhotoKind } from '@lawn/domain/types/photo';
import { onlineManager } from '@tanstack/react-query';
import { isApiFailure } from '../../types/apiFailure';
import { api } from '../api';
import { mayPassLater } from '../apiFailures';
import { unsentWorkNames, userStorage } from '../cache';
import { randomId } from '../randomId';
import { onSignOut } from '../signOutTasks';
import { photoFiles } from './photoFiles';

export type UnsentPhoto = {
  /** Also its Idempotency-Key, so that an upload whose answer was lost is not stored twice. */
  id: string;
  orderId: string;
  kind: PhotoKind;
  /** `waiting` is tried again by itself. `refused` and `lost` need the Mower. */
  state: 'waiting' | 'sending' | 'refused' | 'lost';
  refusal?: string;
};

const storageName = unsentWorkNames.photos;
const retryEveryMs = 15_000;

type Session = { storage: ReturnType<typeof userStorage>; onSent(orderId: string): Promise<unknown> };
let session: Session | null = null;
let unsent: UnsentPhoto[] = [];
let isSending = false;
const listeners = new Set<() => void>();

function show(next: UnsentPhoto[]) {
  unsent = next;
  listeners.forEach((listener) => listener());
}

async function store(next: UnsentPhoto[]) {
  show(next);
  return session?.storage.set(storageName, next);
}

const mark = (id: string, state: UnsentPhoto['state'], refusal?: string) =>
  show(unsent.map((photo) => (photo.id === id ? { ...photo, state, refusal } : photo)));

async function remove(id: string) {
  await store(unsent.filter((photo) => photo.id !== id));
  await photoFiles.discard(id);
}

async function send({ id, orderId, kind }: UnsentPhoto) {
  const sentIn = session;
  mark(id, 'sending');
  try {
    const body = await photoFiles.bytes(id);
    await api('POST /orders/:id/photos', {
      params: { id: orderId },
      query: { kind },
      body,
      idempotencyKey: id,
    });
  } catch (error) {
    if (!isApiFailure(error)) return mark(id, 'lost');
    return mayPassLater(error) ? mark(id, 'waiting') : mark(id, 'refused', error.message);
  }
  await session?.onSent(orderId);
  // If the session ended meanwhile, the photo stays in its stored queue. The server ignores the repeated upload.
  if (session === sentIn) await remove(id);
}

/** Uploads one photo at a time, which suits a weak signal. Each is tried once a pass, so a bad one blocks no other. */
async function sendWaiting() {
  if (isSending) return;
  isSending = true;
  const tried = new Set<string>();
  const next = () => unsent.find(({ id, state }) => state === 'waiting' && !tried.has(id));
  try {
    for (let photo = next(); photo && onlineManager.isOnline(); photo = next()) {
      tried.add(photo.id);
      await send(photo);
    }
  } finally {
    isSending = false;
  }
}

/** A Mower's photos, kept on the device until the server has them. */
export const photoQueue = {
  /** Sends in the background until the returned function is called. */
  start(userId: string, onSent: Session['onSent']) {
    const started = (session = { storage: userStorage(userId), onSent });
    void started.storage.get<UnsentPhoto[]>(storageName).then((kept) => {
      if (session !== started) return;
      show([...(kept ?? []).map((photo) => ({ ...photo, state: 'waiting' as const })), ...unsent]);
      return sendWaiting();
    });
    const timer = setInterval(() => void sendWaiting(), retryEveryMs);
    const stopWatching = onlineManager.subscribe(() => void sendWaiting());
    return () => {
      clearInterval(timer);
      stopWatching();
      session = null;
      show([]);
    };
  },

  async add(orderId: string, kind: PhotoKind, uri: string) {
    const id = randomId();
    await photoFiles.keep(id, uri);
    const isKept = await store([...unsent, { id, orderId, kind, state: 'waiting' }]);
    // Offline and not stored, the photo would be lost at a restart, so the Mower is told now.
    if (!isKept && !onlineManager.isOnline()) {
      await remove(id);
      throw new Error('Storage is full');
    }
    void sendWaiting();
  },

  /** Tries a job's refused photos again, since there may be room for them now. */
  retry(orderId: string) {
    for (const photo of unsent)
      if (photo.orderId === orderId && photo.state === 'refused') mark(photo.id, 'waiting');
    void sendWaiting();
  },

  sendWaiting,
  remove,
  list: () => unsent,
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

// Only this Mower's: another's may be waiting on the same phone.
onSignOut(
  ({ keepsUnsentWork }) => keepsUnsentWork || Promise.all(unsent.map(({ id }) => photoFiles.discard(id))),
);
