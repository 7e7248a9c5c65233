import { Platform } from 'react-native';

/** A phone's touch has a `timestamp`, and a browser's click a `detail`. */
type Press = {
  currentTarget: unknown;
  nativeEvent: { pageX: number; pageY: number; timestamp?: number; detail?: number };
};

const doubleTapMs = 350;
const doubleTapPoints = 24;

let last: { control: unknown; x: number; y: number; atMs: number } | undefined;

/**
 * True for the second half of a double tap that lands on another control than the first half did. The first half
 * brought that control up, so nobody has read it yet: Continue would go on to Confirm, and Review to Refund.
 * With `isOnce`, it is true on the same control too.
 */
export function isStrayTap(event: Press | undefined, { isOnce = false } = {}) {
  // A key or a screen reader presses at no place.
  if (!event?.nativeEvent?.pageX) return false;
  const { pageX: x, pageY: y, timestamp: atMs = 0, detail = 0 } = event.nativeEvent;
  const before = last;
  last = { control: event.currentTarget, x, y, atMs };
  if (!before || (before.control === last.control && !isOnce)) return false;
  // A browser counts clicks by the user's own setting.
  if (Platform.OS === 'web') return detail > 1;
  return atMs - before.atMs < doubleTapMs && Math.hypot(x - before.x, y - before.y) < doubleTapPoints;
}
