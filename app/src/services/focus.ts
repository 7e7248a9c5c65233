import { AccessibilityInfo, type TextInputInstance, type TextInstance } from 'react-native';

/** A phone's screen reader keeps its place by itself, but is not told of a screen that JavaScript has drawn. */
export const focus = {
  note: () => () => {},
  toField: (field: TextInputInstance | null) => field?.focus(),
  toTitle(title: TextInstance, _isEager: boolean) {
    const frame = requestAnimationFrame(() => AccessibilityInfo.sendAccessibilityEvent(title, 'focus'));
    return () => cancelAnimationFrame(frame);
  },
};
