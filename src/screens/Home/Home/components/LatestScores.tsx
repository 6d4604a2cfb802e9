import { Section } from '../../../../components/molecules/Section';
import { useExamHistory } from '../../../../modules/exam/examQueries';
import { isCompleted, type ExamResult } from '../../../../modules/exam/history';
import { RecentResults } from '../../../components/RecentResults';
import { SectionScoresCard } from '../../../components/SectionScoresCard';

// These fill the space that a tablet has below the score card and the plan.

function useCompletedResults(): ExamResult[] {
  return (useExamHistory().data ?? []).filter(isCompleted);
}

export function LatestTest() {
  const result = useCompletedResults().at(-1);
  return (
    result && (
      <Section title="Latest test" detail={result.form.title}>
        <SectionScoresCard report={result} />
      </Section>
    )
  );
}

export function LatestResults() {
  const results = useCompletedResults();
  return results.length > 0 && <RecentResults results={results} />;
}
