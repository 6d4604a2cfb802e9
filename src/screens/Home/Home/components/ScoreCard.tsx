import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Flex';
import { FontScaleLimit } from '../../../../components/atoms/FontScaleLimit';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Separator } from '../../../../components/atoms/Separator';
import { Touchable } from '../../../../components/atoms/Touchable';
import { ScoreRing } from '../../../../components/molecules/ScoreRing';
import { MAX_SCALED_SCORE, MIN_SCALED_SCORE } from '../../../../config/limits';
import { useServices } from '../../../../context/ServicesContext';
import { useCurrentUser } from '../../../../modules/account/UserContext';
import { useUserGoals } from '../../../../modules/account/useUserGoals';
import { getEndTime } from '../../../../modules/exam/history';
import { describeTargetDistance } from '../../../../modules/exam/resultSummary';
import { countDaysUntilTest, describeCountdown } from '../../../../modules/plan/testDate';
import { radii, spacing, useBreakpoint, useColors } from '../../../../theme';
import type { Attempt } from '../../../../types/records';
import { formatDate } from '../../../../utils/format';
import { clampNumber } from '../../../../utils/numbers';

function TargetStepper() {
  const { haptics } = useServices();
  const { targetScore, updateGoals } = useUserGoals();

  function changeTarget(change: number) {
    haptics.triggerHaptic('selection');
    AccessibilityInfo.announceForAccessibility(`Target ${targetScore + change}`);
    updateGoals(goals => ({
      targetScore: clampNumber(goals.targetScore + change, MIN_SCALED_SCORE, MAX_SCALED_SCORE),
    }));
  }

  return (
    <Row gap="xxs" justify="space-between" style={styles.stepper}>
      <IconButton
        icon="minus"
        label="Lower target"
        tone="brand"
        disabled={targetScore === MIN_SCALED_SCORE}
        onPress={() => changeTarget(-1)}
      />
      <Column align="center" accessible aria-label={`Target ${targetScore}`}>
        <AppText variant="title1" color="onBrand">
          {targetScore}
        </AppText>
        <AppText variant="label" color="onBrandSecondary">
          Target
        </AppText>
      </Column>
      <IconButton
        icon="plus"
        label="Raise target"
        tone="brand"
        disabled={targetScore === MAX_SCALED_SCORE}
        onPress={() => changeTarget(1)}
      />
    </Row>
  );
}

function describeTestDate(testDate: string | null, daysUntilTest: number | null): string {
  if (daysUntilTest === null) {
    return testDate ? 'Add your next test date' : 'Add your test date';
  }
  return describeCountdown(daysUntilTest);
}

function TestDateRow() {
  const navigation = useNavigation();
  const { testDate } = useCurrentUser();
  const { isNarrow } = useBreakpoint();
  const daysUntilTest = countDaysUntilTest(testDate, Date.now());
  return (
    <Touchable onPress={() => navigation.navigate('TestDate')} style={styles.row}>
      <Row>
        <Icon name="calendar" size={18} color="accentLight" />
        <AppText font="semiBold" color="onBrand" grows>
          {describeTestDate(testDate, daysUntilTest)}
        </AppText>
        {daysUntilTest !== null && !isNarrow && (
          <AppText variant="label" color="onBrandSecondary">
            {dayjs(testDate).format('ddd, MMM D')}
          </AppText>
        )}
        <Icon name="chevronRight" size={18} color="onBrandSecondary" />
      </Row>
    </Touchable>
  );
}

export function ScoreCard({ lastExam }: { lastExam: Attempt | null }) {
  const colors = useColors();
  const { targetScore } = useCurrentUser();
  const { isNarrow, isVeryNarrow } = useBreakpoint();
  const Container = isVeryNarrow ? Column : Row;
  const score = lastExam?.compositeScore ?? null;
  return (
    <View style={[styles.card, { backgroundColor: colors.brand }]}>
      <Container gap={isNarrow ? 'sm' : 'lg'} style={styles.row}>
        <ScoreRing score={score} targetScore={targetScore} />
        <Column gap="md" grows={!isVeryNarrow}>
          <Column>
            <AppText variant="label" color="onBrandSecondary">
              {lastExam
                ? `Last composite${isNarrow ? '\n' : ' · '}${formatDate(getEndTime(lastExam))}`
                : 'Scored from 1 to 36'}
            </AppText>
            <AppText variant="heading" color="onBrand">
              {score === null ? 'Pick a target' : describeTargetDistance(score, targetScore)}
            </AppText>
          </Column>
          <FontScaleLimit>
            <TargetStepper />
          </FontScaleLimit>
        </Column>
      </Container>
      <Separator color="brandMuted" />
      <TestDateRow />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, borderRadius: radii.sheet },
  row: { paddingVertical: spacing.md },
  stepper: { maxWidth: 200 },
});
