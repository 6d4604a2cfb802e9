import { createStylesHook, radii, spacing } from '../../../theme';

/** The cells of the question grid, which its legend and the footer's strip share. */
export const useStyles = createStylesHook(colors => ({
  cell: {
    flex: 1,
    maxWidth: 72,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.input,
  },
  swatch: { width: 16, height: 16, borderRadius: 5 },
  blank: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.background },
  answered: { borderColor: colors.selected, backgroundColor: colors.selected },
  current: {
    boxShadow: `0 0 0 1px ${colors.text}`,
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.highlight,
  },
  flagBadge: {
    position: 'absolute',
    top: -4,
    right: -4,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningSubtle,
  },
  grid: { flex: 1, marginHorizontal: -spacing.xs },
  gridRow: { padding: spacing.xs },
}));
