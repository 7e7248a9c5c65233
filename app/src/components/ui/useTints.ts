import { makeStyles } from '../../providers/theme/makeStyles';

/** Each tone's pale background. */
export const useTints = makeStyles((colors) => ({
  muted: { backgroundColor: colors.mutedTint },
  primary: { backgroundColor: colors.primaryTint },
  info: { backgroundColor: colors.infoTint },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
}));
