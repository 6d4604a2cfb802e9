import { useNavigation } from '@react-navigation/native';
import { TextButton } from '../../../components/atoms/TextButton';
import { ListCard } from '../../../components/molecules/ListCard';
import { QueryContent } from '../../../components/molecules/QueryContent';
import { Section } from '../../../components/molecules/Section';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { TwoColumns } from '../../../components/templates/TwoColumns';
import { useExamHistory } from '../../../modules/exam/examQueries';
import { isCompleted, type ExamResult } from '../../../modules/exam/history';
import { ResultRow } from '../components/ResultRow';
import { EmptyProgress } from './components/EmptyProgress';
import { MasteryCard } from './components/MasteryCard';
import { ScoresCard } from './components/ScoresCard';
import { SuperscoreCard } from './components/SuperscoreCard';

const RECENT_RESULT_COUNT = 3;

function RecentResults({ results }: { results: ExamResult[] }) {
  const navigation = useNavigation();
  const allButton = results.length > RECENT_RESULT_COUNT && (
    <TextButton
      label={`All ${results.length}`}
      trailingIcon="chevronRight"
      onPress={() => navigation.navigate('History')}
    />
  );
  return (
    <Section title="Test history" accessory={allButton}>
      <ListCard>
        {results
          .slice(-RECENT_RESULT_COUNT)
          .reverse()
          .map(result => (
            <ResultRow key={result.attempt.id} result={result} />
          ))}
      </ListCard>
    </Section>
  );
}

export function ProgressScreen() {
  const query = useExamHistory();
  return (
    <ScrollScreen isTab width="page" header={{ title: 'Progress' }}>
      <QueryContent query={query}>
        {history => {
          const results = history.filter(isCompleted);
          return results.length === 0 ? (
            <EmptyProgress />
          ) : (
            <TwoColumns
              first={
                <>
                  <ScoresCard results={results} />
                  <SuperscoreCard results={results} />
                </>
              }
              second={
                <>
                  <MasteryCard
                    initialSubject={results[results.length - 1].attempt.subject ?? 'english'}
                  />
                  <RecentResults results={results} />
                </>
              }
            />
          );
        }}
      </QueryContent>
    </ScrollScreen>
  );
}
