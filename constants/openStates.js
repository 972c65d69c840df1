import { colors } from '../styles';

/** Keyed by the result of getOpenState. */
export const OPEN_STATE_COLORS = {
  open: colors.success,
  closingSoon: colors.warning,
  closed: colors.textMuted,
  unknown: colors.textMuted,
};
