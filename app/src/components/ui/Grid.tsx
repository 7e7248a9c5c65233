import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../providers/theme/useLayout';
import { Row } from './Row';
import type { Gap } from './gaps';

type Props = { minWidth?: number; gap?: Gap; children: ReactNode };

/** As many equal columns as fit. They widen with the text. */
export function Grid({ minWidth = 150, gap = 'md', children }: Props) {
  const cell = { flexBasis: minWidth * useLayout().fontScale, flexGrow: 1, flexShrink: 1, minWidth: 0 };
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={cell}>
          {child}
        </View>
      ))}
    </Row>
  );
}
