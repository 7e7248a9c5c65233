import type { ReactNode } from 'react';
import { View, type Role } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space } from '../../providers/theme/tokens';
import { gaps } from './gaps';
import { Text } from './Text';

export type FieldProps = { label: string; hideLabel?: boolean; hint?: string; error?: string };

type Props = FieldProps & { noteId?: string; role?: Role; children: ReactNode };

/** A control with its label above, and its hint or error. */
export function Field({ label, hideLabel, hint, error, noteId, role, children }: Props) {
  const words = error ?? hint;
  const note = words ? (
    <Text id={noteId} variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
      {words}
    </Text>
  ) : null;
  // A group of choices may be taller than the window.
  const isNoteAbove = role !== undefined && error !== undefined;
  return (
    <View role={role} aria-label={role && label} style={gaps[6]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {isNoteAbove && note}
      {children}
      {!isNoteAbove && note}
    </View>
  );
}

/** The box around whatever is typed in or picked from. */
export const useBoxStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  off: { backgroundColor: colors.sunken, borderColor: colors.divider },
}));
