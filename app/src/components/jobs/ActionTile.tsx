import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space } from '../../providers/theme/tokens';
import { useColors } from '../../providers/theme/useColors';
import { useLayout } from '../../providers/theme/useLayout';
import type { ButtonProps } from '../ui/Button';
import { Icon, type IconSource } from '../ui/Icon';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useFocusReturn } from '../ui/useFocusReturn';

type Props = Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'disabled' | 'writes'> & { icon: IconSource };

/** A square target for a gloved thumb, known by its picture in the glare. Put a few in an `ActionTiles`. */
export function ActionTile({ icon, label, onPress, busy, disabled, writes }: Props) {
  const common = useCommonText();
  const styles = useStyles();
  const colors = useColors();
  const { isLargeText } = useLayout();
  const needsConnection = !useIsOnline() && writes === true && !disabled;
  const isOff = disabled === true || needsConnection;
  useFocusReturn(busy === true);
  const tone = isOff ? 'muted' : 'primary';
  return (
    <Touchable
      onPress={onPress}
      disabled={isOff || busy}
      aria-busy={busy}
      style={[styles.tile, !isLargeText && styles.sharing, isOff && styles.off]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} style={styles.spinner} />
      ) : (
        <Icon icon={icon} tone={tone} size={26} />
      )}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
      {needsConnection && <Note align="center">{common('needsConnection')}</Note>}
    </Touchable>
  );
}

export const ActionTiles = ({ children }: { children: ReactNode }) => (
  <Row stacks wrap gap="sm" align="stretch">
    {children}
  </Row>
);

const useStyles = makeStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 80,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sharing: { flexGrow: 1, flexBasis: 92 },
  spinner: { height: 26 },
  off: { backgroundColor: colors.sunken, borderColor: colors.divider },
}));
