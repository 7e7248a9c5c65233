import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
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
    <View style={styles.frame} testID={testID}>
      <Illustration art={art} size={isLargeText ? 96 : 152} />
      <View style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: space.lg, paddingVertical: space.xxl },
  words: { gap: space.xs, width: '100%', maxWidth: 360 },
});
