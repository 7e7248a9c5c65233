import { createContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { page } from '../../services/page';
import { palettes } from './tokens';

const wideFrom = 900;
const largeTextFrom = 1.35;

export const ColorsContext = createContext(palettes.light);
export const LayoutContext = createContext({ isLargeText: false, isWide: false, fontScale: 1, width: 390 });

export function ThemeProvider({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const { width, fontScale: deviceFontScale } = useWindowDimensions();
  const fontScale = page.fontScale ?? deviceFontScale;
  const layout = useMemo(
    () => ({
      width,
      fontScale,
      isLargeText: fontScale >= largeTextFrom,
      isWide: width / Math.max(1, fontScale) >= wideFrom,
    }),
    [width, fontScale],
  );
  return (
    <ColorsContext value={colors}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </ColorsContext>
  );
}
