import type { ReactNode } from 'react';
import { space } from '../../providers/theme/tokens';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = { title: string; action?: ReactNode; children?: ReactNode };

export function Section({ title, action, children }: Props) {
  return (
    <Stack style={{ marginTop: space.sm }}>
      <Row wrap gap="sm" justify="between">
        <Text variant="heading">{title}</Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
