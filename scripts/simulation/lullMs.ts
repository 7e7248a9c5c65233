const minuteMs = 60_000;
const hourMs = 60 * minuteMs;

/**
 * Moves of the clock after which nothing may be left: past a lease, a sale's patience, the latest late request,
 * a settlement and a refund's patience, and the last search.
 */
export const lullMs = [6 * minuteMs, 35 * minuteMs, 21 * hourMs, 4 * hourMs, 25 * hourMs];
