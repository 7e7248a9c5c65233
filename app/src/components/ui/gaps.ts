import { StyleSheet } from 'react-native';
import { space } from '../../providers/theme/tokens';

// The kit's styles are sheets because the web draws a sheet as a class, and anything else property by property.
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
