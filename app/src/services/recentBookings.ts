import { userStorage } from './cache';
import { randomId } from './randomId';

/** How far a booking has come: the Idempotency-Key of its last try, and the unpaid order which that try made. */
export type BookingProgress = { key?: string; orderId?: string; isClosed?: boolean };

type Entry = [id: string, progress: BookingProgress];

const storageName = 'bookings';
const keptCount = 50;

// A copy in memory, so that a booking step can draw without waiting for storage.
const known = new Map<string, BookingProgress>();

export function newBookingId() {
  const id = randomId();
  known.set(id, {});
  return id;
}

/**
 * The bookings last confirmed on this device. A browser's Back can return to a finished booking's steps, and this
 * tells them that it is over. Losing it is safe: the Idempotency-Key still prevents a second order.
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
    /** From memory. Undefined for a booking begun before this launch, which needs `read`. */
    peek: (id: string) => known.get(id),
    read: async (id: string) => new Map(await readAll()).get(id) ?? {},
  };
}
