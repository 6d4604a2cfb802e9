import { memo, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import { useServices } from '../../../../context/ServicesContext';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { createStylesHook, radii, spacing } from '../../../../theme';
import { formatClock, formatCount } from '../../../../utils/format';
import { useIsTimeLow } from '../hooks/useIsTimeLow';

/** Vibrates and announces once when the remaining time falls to five minutes. */
function useLowTimeWarning(session: SectionSession, isLow: boolean) {
  const { haptics } = useServices();
  useEffect(() => {
    const remainingMin = Math.ceil(session.getState().clockSec / 60);
    if (isLow && remainingMin > 0) {
      haptics.triggerHaptic('warning');
      AccessibilityInfo.announceForAccessibility(
        `${formatCount(remainingMin, 'minute')} left in this section`,
      );
    }
  }, [haptics, isLow, session]);
}

export const SectionTimer = memo(({ session }: { session: SectionSession }) => {
  const styles = useStyles();
  const clockSec = useStore(session, state => state.clockSec);
  const [prefersHidden, setPrefersHidden] = useState(false);
  const { timed } = session.exam.attempt;
  const isLow = useIsTimeLow(session);
  const isHidden = prefersHidden && !isLow;
  useLowTimeWarning(session, isLow);

  return (
    <Touchable
      aria-label={
        isHidden ? 'Show timer' : `Timer, ${formatClock(clockSec)} ${timed ? 'left' : 'elapsed'}`
      }
      accessibilityHint={isHidden || isLow ? undefined : 'Hides the timer'}
      disabled={isLow}
      onPress={() => setPrefersHidden(!prefersHidden)}
      style={[styles.timer, isLow && styles.lowTimer]}
    >
      <Icon
        name={isHidden ? 'timerHidden' : 'timer'}
        size={18}
        color={isLow ? 'warning' : 'accentLight'}
      />
      <AppText
        variant={isHidden ? 'label' : 'heading'}
        font="bold"
        color={isLow ? 'warning' : 'onBrand'}
        isTabular
      >
        {isHidden ? 'Hidden' : formatClock(clockSec)}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.brandMuted,
  },
  lowTimer: { backgroundColor: colors.warningSubtle },
}));
