import type { ComponentProps } from 'react';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space, touchTarget } from '../../providers/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'children'> & { label: string; checked: boolean };

/** One of a row of choices. The chosen one has a heavier edge as well as a tint. */
export function Segment({ label, checked, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={checked}
      style={[styles.segment, checked && styles.chosen, props.disabled && styles.off, style]}
      {...props}
    >
      <Text variant="strong" tone={checked ? 'primary' : 'muted'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  chosen: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  off: { opacity: 0.55 },
}));
