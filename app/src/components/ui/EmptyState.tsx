import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Box } from './base/Box';
import { Button, type ButtonProps } from './Button';
import { Illustration, type Art } from './Illustration';
import { Text } from './Text';

type Props = {
  art: Art;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
  testID?: string;
};

export function EmptyState({ art, title, message, action, children, testID }: Props) {
  const { isLargeText } = useLayout();
  return (
    <Box style={styles.frame} testID={testID}>
      <Illustration art={art} size={isLargeText ? 96 : 152} />
      <Box style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Box>
      {action && <Button {...action} />}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: space.lg, paddingVertical: space.xxl },
  words: { gap: space.xs, width: '100%', maxWidth: 360 },
});
