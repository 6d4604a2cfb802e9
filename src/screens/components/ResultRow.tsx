import { useNavigation } from '@react-navigation/native';
import { TextTile } from '../../components/atoms/TextTile';
import { ListRow } from '../../components/molecules/ListRow';
import { SUBJECT_NAMES } from '../../config/subjects';
import { getEndTime, type ExamResult } from '../../modules/exam/history';
import { describeConditions, getHeadlineScore } from '../../modules/exam/resultSummary';
import { formatDate, joinDetails } from '../../utils/format';

export function ResultRow({ result }: { result: ExamResult }) {
  const navigation = useNavigation();
  const { attempt, form } = result;
  return (
    <ListRow
      leading={
        <TextTile
          text={getHeadlineScore(result) ?? '–'}
          tone={attempt.subject ?? 'selected'}
          size={40}
          variant="heading"
        />
      }
      title={form.title}
      subtitle={joinDetails(
        attempt.subject ? SUBJECT_NAMES[attempt.subject] : 'Full exam',
        formatDate(getEndTime(attempt)),
        describeConditions(result),
      )}
      accessibilityHint="Opens the results"
      onPress={() => navigation.navigate('Results', { attemptId: attempt.id })}
    />
  );
}
