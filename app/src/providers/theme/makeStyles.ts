import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import type { Colors } from './tokens';
import { useColors } from './useColors';

/** A hook for a style sheet that follows light and dark. Each of the two is built once. */
export function makeStyles<const T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => T,
) {
  const sheets = new Map<Colors, T>();
  const sheetFor = (colors: Colors) => {
    const sheet = sheets.get(colors) ?? (StyleSheet.create(build(colors) as never) as T);
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}
