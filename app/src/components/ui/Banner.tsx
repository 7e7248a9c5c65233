import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useTints } from './useTints';

type Props = {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconSource;
  action?: ButtonProps;
  children?: ReactNode;
};

const icons = { muted: Info, info: Info, primary: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

export function Banner({ tone = 'info', title, message, icon = icons[tone], action, children }: Props) {
  const tints = useTints();
  const { isLargeText } = useLayout();
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, tints[tone]]}>
      {!isLargeText && <Icon icon={icon} tone={tone} size={22} />}
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text tone={tone}>{message}</Text> : null}
        {children}
        {action && (
          <View style={styles.action}>
            <Button variant="secondary" size="small" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginTop: space.sm },
});
