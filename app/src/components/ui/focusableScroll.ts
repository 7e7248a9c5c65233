import { Platform } from 'react-native';

/** A keyboard can only scroll what it can focus, and some pages hold no control. */
export const focusableScroll = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};
