import { memo, useEffect, useRef, type ReactNode, type Ref } from 'react';
import {
  AccessibilityInfo,
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextInstance,
  type TextProps,
} from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import type { Tone } from '../../providers/theme/tokens';
import { restrainedTypography, typography, type TextVariant } from '../../providers/theme/typography';
import { useLayout } from '../../providers/theme/useLayout';

export type TextTone = Tone | 'text' | 'onPrimary' | 'onForest';

type Props = TextProps & {
  ref?: Ref<TextInstance>;
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Screen readers say it when it changes. */
  live?: boolean;
};

const headingLevels: Partial<Record<TextVariant, 1 | 2>> = { title: 1, heading: 2 };

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  align,
  live,
  style,
  ...props
}: Props) {
  const tones = useTones();
  const variants = useLayout().isLargeText ? restrained : regular;
  const level = headingLevels[variant];
  return (
    <>
      <NativeText
        {...(level && { role: 'heading', 'aria-level': level })}
        aria-live={live ? 'polite' : undefined}
        style={[variants[variant], styles.base, tones[tone], align && styles[align], style]}
        {...props}
      />
      {live && Platform.OS === 'ios' && <Announcement>{props.children}</Announcement>}
    </>
  );
});

/** iOS has no live regions. */
function Announcement({ children }: { children: ReactNode }) {
  const words = [children]
    .flat()
    .filter((child) => typeof child === 'string')
    .join('');
  const said = useRef(words);
  useEffect(() => {
    if (words !== said.current) AccessibilityInfo.announceForAccessibility(words);
    said.current = words;
  }, [words]);
  return null;
}

const regular = StyleSheet.create(typography);
const restrained = StyleSheet.create(restrainedTypography);

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useTones = makeStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  primary: { color: colors.primary },
  info: { color: colors.info },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
  onPrimary: { color: colors.onPrimary },
  onForest: { color: colors.onForest },
}));
