import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Row } from '../../../../components/atoms/Flex';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Notice } from '../../../../components/molecules/Notice';
import { Section } from '../../../../components/molecules/Section';
import { useCurrentUser } from '../../../../modules/account/UserContext';
import type { UserGoals } from '../../../../modules/account/users';
import { getForm } from '../../../../modules/content/contentPack';
import { selectSections } from '../../../../modules/exam/attempts';
import { useStartExam } from '../../../../modules/exam/useStartExam';
import { buildDailyPlan } from '../../../../modules/plan/dailyPlan';
import type { PlanInput, PlanTask } from '../../../../modules/plan/planTypes';
import type { ExamForm } from '../../../../types/content';
import type { Attempt } from '../../../../types/records';
import { sumBy } from '../../../../utils/collections';
import { formatDuration, joinDetails } from '../../../../utils/format';
import { describeTask } from '../describeTask';

interface TodayPlanProps {
  planInput: Omit<PlanInput, keyof UserGoals>;
  streakDayCount: number;
  activeAttempt?: Attempt;
}

export function TodayPlan({ planInput, streakDayCount, activeAttempt }: TodayPlanProps) {
  const navigation = useNavigation();
  const { targetScore, testDate } = useCurrentUser();
  const { buildExamOptions, startExam, isStarting } = useStartExam(() =>
    navigation.navigate('ExamRunner'),
  );
  const tasks = useMemo(
    () => buildDailyPlan({ ...planInput, targetScore, testDate }),
    [planInput, targetScore, testDate],
  );
  const completedCount = tasks.filter(task => task.isComplete).length;

  function openExam(form: ExamForm) {
    if (!activeAttempt) {
      startExam(buildExamOptions(form));
    } else if (activeAttempt.kind === 'full') {
      navigation.navigate('ExamRunner');
    } else {
      // Setup asks before it discards the subject test in progress.
      navigation.navigate('ExamSetup');
    }
  }

  /** An exam's length depends on the student's settings, and on the sections that remain. */
  function getDurationSec(task: PlanTask): number {
    if (task.kind !== 'exam') {
      return task.estimatedMin * 60;
    }
    const sections =
      activeAttempt?.kind === 'full'
        ? selectSections(getForm(activeAttempt.formId), activeAttempt).slice(
            activeAttempt.currentSection,
          )
        : selectSections(task.form, buildExamOptions(task.form));
    return sumBy(sections, section => section.timeLimitSec);
  }

  function startTask(task: PlanTask) {
    switch (task.kind) {
      case 'exam':
        return openExam(task.form);
      case 'mistakes':
        return navigation.navigate('Drill', { conceptId: null });
      case 'drill':
        return navigation.navigate('Drill', { conceptId: task.mastery.concept.id });
      case 'cards':
        return navigation.navigate('Study', {
          title: 'Due cards',
          isDueOnly: true,
          plannedCardCount: task.cardCount,
        });
    }
  }

  const status = (
    <Row wraps style={styles.status}>
      {streakDayCount > 0 && (
        <Badge label={`${streakDayCount}-day streak`} icon="flame" tone="warning" />
      )}
      <AppText
        variant="label"
        color="textSecondary"
      >{`${completedCount} of ${tasks.length} done`}</AppText>
    </Row>
  );

  return (
    <Section title="Today" accessory={status}>
      {completedCount === tasks.length && (
        <Notice
          tone="success"
          icon="trophy"
          message="That’s today’s plan done. Tomorrow brings a new one."
        />
      )}
      <ListCard>
        {tasks.map(task => {
          const { title, reason, icon, tone } = describeTask(task, activeAttempt);
          const rowProps = { title, leading: <IconTile icon={icon} tone={tone} /> };
          return task.isComplete ? (
            <ListRow
              key={task.kind}
              {...rowProps}
              subtitle="Done"
              accessory={<IconTile icon="check" tone="correct" size={26} isRound />}
            />
          ) : (
            <ListRow
              key={task.kind}
              {...rowProps}
              subtitle={joinDetails(formatDuration(getDurationSec(task)), reason)}
              disabled={isStarting}
              onPress={() => startTask(task)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 1 } });
