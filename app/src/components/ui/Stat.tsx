import type { Tone } from '../../providers/theme/tokens';
import { Card } from './Card';
import { Note } from './Note';
import { Text } from './Text';

type Props = { label: string; value: string; note?: string; tone?: Tone };

export function Stat({ label, value, note, tone }: Props) {
  return (
    <Card gap={2} style={{ flexGrow: 1 }}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      <Note>{note}</Note>
    </Card>
  );
}
