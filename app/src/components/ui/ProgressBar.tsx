import { View } from 'react-native';
import { useColors } from '../../providers/theme/useColors';

type Props = { /** From 0 to 1. */ value: number; label: string; color?: string };

export function ProgressBar({ value, label, color }: Props) {
  const colors = useColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  const bar = { height: 8, borderRadius: 4 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.divider }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: color ?? colors.primary }]} />
    </View>
  );
}
