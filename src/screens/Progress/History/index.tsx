import { ListCard } from '../../../components/molecules/ListCard';
import { QueryPlaceholder } from '../../../components/molecules/QueryContent';
import { ListScreen } from '../../../components/templates/ListScreen';
import { useExamHistory } from '../../../modules/exam/examQueries';
import { isCompleted } from '../../../modules/exam/history';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/format';
import { ResultRow } from '../../components/ResultRow';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const query = useExamHistory();
  const results = (query.data ?? []).filter(isCompleted).reverse();
  return (
    <ListScreen
      header={{
        title: 'Test history',
        subtitle: query.data && formatCount(results.length, 'test'),
        onBack: navigation.goBack,
      }}
      items={results}
      getKey={result => result.attempt.id}
      renderItem={result => (
        <ListCard>
          <ResultRow result={result} />
        </ListCard>
      )}
      emptyState={<QueryPlaceholder query={query} />}
    />
  );
}
