import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useLayout } from '../../providers/theme/useLayout';
import { gapOf, type Gap } from './Stack';

const edges = { start: 'flex-start', end: 'flex-end' } as const;
const justifications = { ...edges, between: 'space-between' } as const;

type Props = ViewProps & {
  gap?: Gap;
  justify?: ViewStyle['justifyContent'] | keyof typeof justifications;
  align?: ViewStyle['alignItems'] | keyof typeof edges;
  wrap?: boolean;
  /** Becomes a column at large text. */
  stacks?: boolean;
};

const named = <T,>(names: Record<string, unknown>, value: string) => (names[value] ?? value) as T;

export function Row({
  gap = 'md',
  justify = 'start',
  align = 'center',
  wrap,
  stacks,
  style,
  ...props
}: Props) {
  const { isLargeText } = useLayout();
  const layout: ViewStyle =
    stacks && isLargeText
      ? { gap: Math.min(gapOf(gap), 8) }
      : {
          flexDirection: 'row',
          flexWrap: wrap ? 'wrap' : 'nowrap',
          gap: gapOf(gap),
          justifyContent: named(justifications, justify),
          alignItems: named(edges, align),
        };
  return <View style={[layout, style]} {...props} />;
}
