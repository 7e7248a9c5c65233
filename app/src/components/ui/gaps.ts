import { StyleSheet } from 'react-native';
import { space } from '../../providers/theme/tokens';

// Made with StyleSheet, which the web turns into classes. A plain object would become a slower inline style.
export const gaps = StyleSheet.create({
  0: { gap: 0 },
  2: { gap: 2 },
  3: { gap: 3 },
  6: { gap: 6 },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

export type Gap = keyof typeof gaps;
