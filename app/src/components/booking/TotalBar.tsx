import type { ReactNode } from 'react';
import { useFormats } from '../../providers/language/useFormats';
import { useLayout } from '../../providers/theme/useLayout';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { totalCents: number; note?: string; /** The main button. */ children: ReactNode };

export function TotalBar({ totalCents, note, children }: Props) {
  const amount = useFormats().money(totalCents);
  const { isLargeText } = useLayout();
  return (
    // As tall with a note as without, so that a tap never moves what is under the finger.
    <Row stacks justify="between" style={!isLargeText && { minHeight: 54 }}>
      <Stack gap={0} style={{ flexShrink: 1 }}>
        <Text live variant="figure" testID="total">
          {amount}
        </Text>
        <Note>{note}</Note>
      </Stack>
      {children}
    </Row>
  );
}
