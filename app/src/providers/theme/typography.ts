import { Platform, type TextStyle } from 'react-native';

const webFonts = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, Helvetica, Arial, sans-serif';

export const fontFamily = Platform.OS === 'web' ? webFonts : undefined;

// A phone scales points by the user's text size. In a browser only rems follow it.
const scalable = (points: number) =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

export const font = (
  size: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'] = '400',
): TextStyle => ({
  fontFamily,
  fontSize: scalable(size),
  lineHeight: scalable(lineHeight),
  fontWeight,
});

export const typography = {
  title: { ...font(28, 34, '700'), letterSpacing: -0.5 },
  figure: { ...font(28, 34, '700'), letterSpacing: -0.5 },
  heading: { ...font(18, 24, '700'), letterSpacing: -0.2 },
  large: font(18, 24, '600'),
  body: font(16, 22),
  strong: font(16, 22, '600'),
  caption: font(14, 20),
  label: font(14, 20, '600'),
} satisfies Record<string, TextStyle>;

/** These start large, so at large text they grow less: a word or an amount must still fit across a small phone. */
export const restrainedTypography = {
  ...typography,
  title: font(20, 25, '700'),
  figure: font(17, 23, '700'),
};

export type TextVariant = keyof typeof typography;
