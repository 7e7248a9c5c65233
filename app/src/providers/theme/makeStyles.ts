import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { palettes, type Colors } from './tokens';
import { useColors } from './useColors';

/**
 * A hook for a style sheet that follows light and dark. Both are built as the module loads: a rule that is
 * added later makes a browser index all its rules again, in the frame that opens a screen.
 */
export function makeStyles<const T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => T,
) {
  const sheetFor = (colors: Colors) => StyleSheet.create(build(colors) as never) as T;
  const light = sheetFor(palettes.light);
  const dark = sheetFor(palettes.dark);
  return function useStyles() {
    return useColors() === palettes.dark ? dark : light;
  };
}
