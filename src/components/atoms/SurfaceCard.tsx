import { createStylesHook, radii, spacing } from '../../theme';
import { Column, type FlexProps } from './Flex';

export function SurfaceCard({ gap = 'md', style, ...flexProps }: FlexProps) {
  const styles = useStyles();
  return <Column {...flexProps} gap={gap} style={[styles.card, style]} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
