import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps, type Gap } from './gaps';

type Props = ViewProps & {
  gap?: Gap;
  align?: 'start';
  /** Takes the rest of its Row. */
  grow?: boolean;
};

export function Stack({ gap = 'md', align, grow, style, ...props }: Props) {
  return <View style={[gaps[gap], align && styles[align], grow && styles.growing, style]} {...props} />;
}

const styles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  growing: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
