import { View } from 'react-native';
import { Note } from '../Note';
import { Row } from '../Row';

export type Series = { label: string; color: string };

export function Legend({ series }: { series: Series[] }) {
  if (series.length < 2) return null;
  return (
    <Row wrap gap="lg" style={{ rowGap: 0 }}>
      {series.map(({ label, color }) => (
        <Row key={label} gap="sm" style={{ maxWidth: '100%' }}>
          <View style={{ width: 12, height: 12, borderRadius: 3, backgroundColor: color }} />
          <Note>{label}</Note>
        </Row>
      ))}
    </Row>
  );
}
