import type { ReactNode, Ref } from 'react';
import type { StyleProp, TextInstance, TextStyle, ViewProps, ViewStyle } from 'react-native';

// Only what means the same to React Native and to a browser, since the web twins hand these on as they are.

type AriaName = Exclude<Extract<keyof ViewProps, `aria-${string}`>, 'aria-live'>;

type Shared = Pick<ViewProps, AriaName | 'role' | 'id' | 'testID'> & {
  'aria-live'?: 'polite';
  children?: ReactNode;
};

export type BoxProps = Shared & {
  style?: StyleProp<ViewStyle>;
  /** A phone's screen reader takes it as one thing. In a browser the role says so. */
  accessible?: boolean;
};

export type BareTextProps = Shared & {
  style?: StyleProp<TextStyle>;
  ref?: Ref<TextInstance>;
  tabIndex?: -1;
  'aria-level'?: 1 | 2;
  /** In a browser all text is. */
  selectable?: boolean;
};

export type TouchableProps = Shared & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  disabled?: boolean;
  /** A double tap presses it once. */
  isOnce?: boolean;
  /** For a phone's screen reader. */
  accessibilityHint?: string;
};
