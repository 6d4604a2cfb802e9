import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import type { IconName } from '../../../../components/atoms/icons';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { Touchable } from '../../../../components/atoms/Touchable';
import { createStylesHook, radii, spacing, useBreakpoint } from '../../../../theme';

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { isNarrow } = useBreakpoint();
  return (
    <Touchable onPress={onPress} style={[styles.shortcut, isNarrow && styles.halfWidth]}>
      <View style={styles.iconPill}>
        <Icon name={icon} />
      </View>
      <AppText variant="label" font="semiBold" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function Shortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <SurfaceCard style={styles.card}>
      <Shortcut icon="exam" label="Full Exam" onPress={() => navigation.navigate('ExamSetup')} />
      <Shortcut
        icon="timer"
        label="Subject Test"
        onPress={() => navigation.navigate('ExamSetup', { subject: 'english' })}
      />
      <Shortcut
        icon="concepts"
        label="Concepts"
        onPress={() => navigation.navigate('Tabs', { screen: 'Concepts' })}
      />
      <Shortcut
        icon="decks"
        label="Decks"
        onPress={() => navigation.navigate('Tabs', { screen: 'Decks' })}
      />
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  halfWidth: { width: '50%' },
  iconPill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
