import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { IconTile } from '../../../components/atoms/IconTile';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { FilterChips } from '../../../components/molecules/FilterChips';
import { Select } from '../../../components/organisms/Select';
import { ListScreen } from '../../../components/templates/ListScreen';
import { QueryScreen } from '../../../components/templates/QueryScreen';
import { SUBJECT_FILTER_OPTIONS } from '../../../config/subjects';
import {
  useAttemptReview,
  type AttemptReview,
  type ReviewEntry,
} from '../../../modules/exam/examQueries';
import type { ScreenProps } from '../../../navigation/types';
import { useBreakpoint } from '../../../theme';
import type { Subject } from '../../../types/content';
import { removeDuplicates, toggleItem } from '../../../utils/collections';
import { joinDetails } from '../../../utils/format';
import { ReviewCard } from './components/ReviewCard';

const FILTERS = {
  All: () => true,
  Wrong: (entry: ReviewEntry) => !entry.response.isCorrect,
  Flagged: (entry: ReviewEntry) => entry.response.flagged,
};

type FilterName = keyof typeof FILTERS;

function ReviewList({
  review,
  initialQuestionId,
}: {
  review: AttemptReview;
  initialQuestionId?: string;
}) {
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoint();
  const [filterName, setFilterName] = useState<FilterName>('All');
  const [subject, setSubject] = useState<Subject | null>(null);
  const [expandedIds, setExpandedIds] = useState(initialQuestionId ? [initialQuestionId] : []);

  const subjectEntries = review.entries.filter(
    entry => !subject || entry.response.subject === subject,
  );
  const entries = subjectEntries.filter(FILTERS[filterName]);
  const subjects = removeDuplicates(review.entries.map(entry => entry.response.subject));
  const correctCount = subjectEntries.filter(entry => entry.response.isCorrect).length;
  const unscoredCount = subjectEntries.filter(entry => !entry.isScored).length;
  const filterOptions = (Object.keys(FILTERS) as FilterName[]).map(name => ({
    value: name,
    label: name,
    detail: String(subjectEntries.filter(FILTERS[name]).length),
  }));
  const subjectOptions = SUBJECT_FILTER_OPTIONS.filter(
    option => !option.value || subjects.includes(option.value),
  );

  const emptyState = (
    <EmptyState
      illustration={
        <IconTile
          icon={filterName === 'Wrong' ? 'trophy' : 'flag'}
          tone="accentLight"
          size={72}
          isRound
        />
      }
      title={filterName === 'Wrong' ? 'No wrong answers' : 'No flagged questions'}
      message={
        filterName === 'Wrong'
          ? 'You got every one of these right.'
          : 'Flag a question during a test to find it here afterward.'
      }
    >
      <Button label="Show all questions" tone="neutral" onPress={() => setFilterName('All')} />
    </EmptyState>
  );

  return (
    <ListScreen
      header={{
        title: 'Review',
        subtitle: joinDetails(
          `${correctCount} of ${subjectEntries.length} correct`,
          unscoredCount > 0 &&
            !(isNarrow && subjects.length > 1) &&
            `${unscoredCount}\u00A0unscored`,
        ),
        onBack: navigation.goBack,
        actions: subjects.length > 1 && (
          <Select label="Section" options={subjectOptions} value={subject} onChange={setSubject} />
        ),
      }}
      toolbar={
        <FilterChips
          label="Filter"
          options={filterOptions}
          value={filterName}
          onChange={setFilterName}
        />
      }
      listKey={`${filterName}/${subject}`}
      items={entries}
      initialScrollIndex={Math.max(
        0,
        entries.findIndex(entry => entry.question.id === initialQuestionId),
      )}
      getKey={entry => entry.question.id}
      renderItem={entry => (
        <ReviewCard
          entry={entry}
          isExpanded={expandedIds.includes(entry.question.id)}
          onToggle={() => setExpandedIds(toggleItem(expandedIds, entry.question.id))}
        />
      )}
      emptyState={emptyState}
    />
  );
}

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { attemptId, questionId } = route.params;
  return (
    <QueryScreen
      query={useAttemptReview(attemptId)}
      header={{ title: 'Review', onBack: navigation.goBack }}
    >
      {review => <ReviewList review={review} initialQuestionId={questionId} />}
    </QueryScreen>
  );
}
