import { Section } from '../../../../components/molecules/Section';
import { TwoColumns } from '../../../../components/templates/TwoColumns';
import { useExamHistory } from '../../../../modules/exam/examQueries';
import { isCompleted } from '../../../../modules/exam/history';
import { RecentResults } from '../../../components/RecentResults';
import { SectionScoresCard } from '../../../components/SectionScoresCard';

/** Uses the space that a tablet has below the plan. */
export function LatestScores() {
  const results = (useExamHistory().data ?? []).filter(isCompleted);
  const latestResult = results.at(-1);
  return (
    latestResult && (
      <TwoColumns
        first={
          <Section title="Latest test" detail={latestResult.form.title}>
            <SectionScoresCard report={latestResult} />
          </Section>
        }
        second={<RecentResults results={results} />}
      />
    )
  );
}
