import { StyleSheet } from 'react-native';
import type { BoxProps } from './base/baseProps';
import { Box } from './base/Box';
import { gaps, type Gap } from './gaps';

type Props = BoxProps & {
  gap?: Gap;
  align?: 'start';
  /** Takes the rest of its Row. */
  grow?: boolean;
};

export function Stack({ gap = 'md', align, grow, style, ...props }: Props) {
  return <Box style={[gaps[gap], align && styles[align], grow && styles.growing, style]} {...props} />;
}

const styles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  growing: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
