import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';

interface ActionCardProps {
  title: string;
  /** The line of text below the title. */
  children: ReactNode;
  onPress: () => void;
}

/** A screen's main action as a large accent card with a play button. */
export function ActionCard({ title, children, onPress }: ActionCardProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Column grows>
        <AppText variant="title2" color="onAccent">
          {title}
        </AppText>
        <AppText variant="label" font="semiBold" color="onAccent">
          {children}
        </AppText>
      </Column>
      <View style={styles.playButton}>
        <Icon name="play" color="accentLight" fill="accentLight" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  playButton: { padding: 14, borderRadius: radii.pill, backgroundColor: colors.onAccent },
}));
