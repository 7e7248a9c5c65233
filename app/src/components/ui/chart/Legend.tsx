import { View } from 'react-native';
import { Row } from '../Row';
import { Text } from '../Text';

export type Series = { label: string; color: string };

export function Legend({ series }: { series: Series[] }) {
  if (series.length < 2) return null;
  return (
    <Row wrap gap="lg" style={{ rowGap: 0 }}>
      {series.map(({ label, color }) => (
        <Row key={label} gap="sm" style={{ maxWidth: '100%' }}>
          <View style={{ width: 12, height: 12, borderRadius: 3, backgroundColor: color }} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
