import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = { title: string; action?: ReactNode; children?: ReactNode };

export function Section({ title, action, children }: Props) {
  const { isLargeText } = useLayout();
  return (
    <Stack style={styles.section}>
      <Row wrap gap="sm" justify="between" style={styles.header}>
        <Text variant="heading">{title}</Text>
        {action ? <View style={[styles.action, !isLargeText && styles.overhanging]}>{action}</View> : null}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.md },
  header: { rowGap: space.md },
  action: { maxWidth: '100%' },
  // A button is taller than the title, which keeps its distance from the content with or without one.
  overhanging: { marginVertical: -space.md },
});
