import { randomUUID } from 'expo-crypto';
import { userStorage } from './cache';

export type OpenBooking = { declinedOrderId?: string };

// Storage answers later, and a step's first frame does not wait for it.
const known = new Map<string, OpenBooking | null>();

/**
 * The bookings that may still be confirmed. A browser's history keeps a booking's steps after it is placed, and no page
 * can take them out. It is the open ones that are listed, so that losing the list can never place one twice.
 */
export function openBookings(userId: string) {
  const storage = userStorage(userId);
  const nameOf = (id: string) => `booking.${id}`;
  const open = (id: string, booking: OpenBooking) => {
    known.set(id, booking);
    void storage.set(nameOf(id), booking);
  };
  return {
    open,
    start() {
      const id = randomUUID().slice(0, 8);
      open(id, {});
      return id;
    },
    close(id: string) {
      known.set(id, null);
      void storage.remove(nameOf(id));
    },
    /** Null once it is closed, and undefined for one that is older than this launch and has to be `read`. */
    peek: (id: string) => known.get(id),
    read: (id: string) => storage.get<OpenBooking>(nameOf(id)),
  };
}
