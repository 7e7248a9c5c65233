const minuteMs = 60_000;

let offsetMs = 0;
let isKnown = false;
const listeners = new Set<() => void>();

/** The server's time, kept from its replies, so that a phone set wrong still knows the day. */
export const serverClock = {
  nowMs: () => Date.now() + offsetMs,

  /** False after a launch with no signal, when there is only the phone's own time. */
  isKnown: () => isKnown,

  sync(serverTime: string | null) {
    const measuredMs = Date.parse(serverTime ?? '') - Date.now();
    isKnown ||= !Number.isNaN(measuredMs);
    // A small difference is network delay, not a wrong clock.
    if (!(Math.abs(measuredMs - offsetMs) > minuteMs / 4)) return;
    offsetMs = measuredMs;
    listeners.forEach((listener) => listener());
  },

  /** Calls back each minute, and when the clock jumps. */
  subscribe(listener: () => void) {
    const timer = setInterval(listener, minuteMs);
    listeners.add(listener);
    return () => {
      clearInterval(timer);
      listeners.delete(listener);
    };
  },
};
