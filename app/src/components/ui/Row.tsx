import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayout } from '../../providers/theme/useLayout';
import { gaps, type Gap } from './gaps';

type Props = ViewProps & {
  gap?: Gap;
  justify?: 'between';
  align?: 'start' | 'center' | 'end' | 'stretch';
  wrap?: boolean;
  /** Becomes a column at large text. */
  stacks?: boolean;
};

const wideGaps: Gap[] = ['md', 'lg', 'xl'];

export function Row({ gap = 'md', justify, align = 'center', wrap, stacks, style, ...props }: Props) {
  const { isLargeText } = useLayout();
  const layout =
    stacks && isLargeText
      ? gaps[wideGaps.includes(gap) ? 'sm' : gap]
      : [styles.row, gaps[gap], styles[align], justify && styles[justify], wrap && styles.wrapping];
  return <View style={[layout, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});
