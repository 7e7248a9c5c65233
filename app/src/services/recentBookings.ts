import { userStorage } from './cache';
import { randomId } from './randomId';

/** How far a booking has come: the Idempotency-Key of its last try, and the unpaid order which that try made. */
export type BookingProgress = { key?: string; orderId?: string; isClosed?: boolean };

type Entry = [id: string, progress: BookingProgress];

const storageName = 'bookings';
const keptCount = 50;

// Storage answers later, and a step's first frame does not wait for it.
const known = new Map<string, BookingProgress>();

export function newBookingId() {
  const id = randomId();
  known.set(id, {});
  return id;
}

/**
 * The bookings that were last confirmed here, since a browser's history keeps their steps and no page can take those out.
 * Storage may fail or be wiped: it is the key that has the server place a booking only once.
 */
export function recentBookings(userId: string) {
  const storage = userStorage(userId);
  const readAll = async () => (await storage.get<Entry[]>(storageName)) ?? [];
  return {
    async note(id: string, progress: BookingProgress) {
      known.set(id, progress);
      const others = (await readAll()).filter(([otherId]) => otherId !== id);
      await storage.set(storageName, [...others, [id, progress]].slice(-keptCount));
    },
    /** Undefined for one that is older than this launch and has to be `read`. */
    peek: (id: string) => known.get(id),
    read: async (id: string) => new Map(await readAll()).get(id) ?? {},
  };
}
