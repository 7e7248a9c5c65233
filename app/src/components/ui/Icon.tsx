import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../providers/theme/useColors';
import { useLayout } from '../../providers/theme/useLayout';
import type { TextTone } from './Text';

export type IconSource = LucideIcon;

type Props = { icon: IconSource; tone?: TextTone; size?: number; strokeWidth?: number };

// Icons grow with the text, though less, since the words need the room.
const maxScale = 1.3;

/** Always beside words or inside a labelled control, so screen readers skip it. */
export const Icon = memo(function Icon({ icon: Glyph, tone = 'text', size = 20, strokeWidth = 2 }: Props) {
  const color = useColors()[tone];
  const scaled = Math.round(size * Math.min(useLayout().fontScale, maxScale));
  return <Glyph aria-hidden color={color} size={scaled} strokeWidth={strokeWidth} style={styles.icon} />;
});

// A View's own defaults, which a bare drawing lacks on the web.
const styles = StyleSheet.create({ icon: { position: 'relative', flexShrink: 0 } });
