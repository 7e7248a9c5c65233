import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string; value: ReactNode; strong?: boolean; tone?: Tone };

export function ValueRow({ label, value, strong, tone }: Props) {
  const { isLargeText } = useLayout();
  const variant = strong ? 'strong' : 'body';
  const isShort = typeof value === 'string' && value.length < 14;
  return (
    <Row justify="between" align="start" wrap={isLargeText} style={styles.row}>
      <Text variant={variant} tone={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          variant={variant}
          tone={tone}
          align={isLargeText ? 'left' : 'right'}
          style={isShort && styles.whole}
        >
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, whole: { flexShrink: 0 } });
