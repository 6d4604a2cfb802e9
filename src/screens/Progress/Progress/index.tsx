import { QueryContent } from '../../../components/molecules/QueryContent';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { TwoColumns } from '../../../components/templates/TwoColumns';
import { useExamHistory } from '../../../modules/exam/examQueries';
import { isCompleted } from '../../../modules/exam/history';
import { RecentResults } from '../../components/RecentResults';
import { EmptyProgress } from './components/EmptyProgress';
import { MasteryCard } from './components/MasteryCard';
import { ScoresCard } from './components/ScoresCard';
import { SuperscoreCard } from './components/SuperscoreCard';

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
