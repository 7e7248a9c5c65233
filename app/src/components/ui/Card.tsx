import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space, type Tone } from '../../providers/theme/tokens';
import { gaps, type Gap } from './gaps';
import { Touchable } from './Touchable';
import { useTints } from './useTints';

type Props = ViewProps & {
  onPress?: () => void;
  disabled?: boolean;
  selected?: boolean;
  tone?: Tone;
  gap?: Gap;
  /** No padding: its content runs to the edge. */
  flush?: boolean;
};

export function Card({ onPress, disabled, selected, tone, gap = 'sm', flush, style, ...props }: Props) {
  const styles = useStyles();
  const tints = useTints();
  const look = [
    styles.card,
    flush ? styles.flush : [styles.padded, gaps[gap]],
    tone && [tints[tone], styles.edgeless],
    selected && styles.selected,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  padded: { padding: space.lg },
  flush: { overflow: 'hidden' },
  edgeless: { borderColor: 'transparent' },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
}));
