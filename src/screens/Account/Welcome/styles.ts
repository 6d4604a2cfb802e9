import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(colors => ({
  screen: { backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  page: { flexGrow: 1, paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  illustration: { flexGrow: 1, minHeight: 110, maxHeight: 420 },
}));
