import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ActionCard } from '../../../../components/molecules/ActionCard';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { useCountdown } from '../../../../hooks/useCountdown';
import type { ActiveExam } from '../../../../modules/exam/activeExam';
import { formatClock, joinDetails } from '../../../../utils/format';

function RemainingTime({ deadlineMs }: { deadlineMs: number }) {
  return `\n${formatClock(useCountdown(deadlineMs))} left`;
}

function describePosition({ attempt, form, section, progress }: ActiveExam): string {
  const subjectName = SUBJECT_NAMES[section.subject];
  const position = progress
    ? `${subjectName}, ${progress.questionIndex + 1} of ${section.questionIds.length}`
    : `${subjectName} is next`;
  const isPaused = progress !== null && progress.pausedElapsedMs !== null;
  return joinDetails(form.title, position, !attempt.timed && (isPaused ? 'Paused' : 'Untimed'));
}

export function ResumeCard({ exam }: { exam: ActiveExam }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <ActionCard title="Resume exam" onPress={() => navigation.navigate('ExamRunner')}>
      {describePosition(exam)}
      {isFocused && exam.deadlineMs !== null && <RemainingTime deadlineMs={exam.deadlineMs} />}
    </ActionCard>
  );
}
