import { useEffect } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Flex';
import { Notice } from '../../../components/molecules/Notice';
import { QueryScreen } from '../../../components/templates/QueryScreen';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { TwoColumns } from '../../../components/templates/TwoColumns';
import { useServices } from '../../../context/ServicesContext';
import { useAttemptReport } from '../../../modules/exam/examQueries';
import { getEndTime } from '../../../modules/exam/history';
import { describeConditions } from '../../../modules/exam/resultSummary';
import type { ScreenProps } from '../../../navigation/types';
import { formatDate, joinDetails } from '../../../utils/format';
import { SectionScoresCard } from '../../components/SectionScoresCard';
import { ConceptAccuracyCard } from './components/ConceptAccuracyCard';
import { PacingCard } from './components/PacingCard';
import { ScoreSummary } from './components/ScoreSummary';

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>) {
  const { attemptId, submission } = route.params;
  const { haptics } = useServices();
  const header = { title: 'Your results', backIcon: 'close', onBack: navigation.goBack } as const;

  useEffect(() => {
    if (submission) {
      haptics.triggerHaptic('success');
    }
  }, [haptics, submission]);

  const footer = (
    <Row>
      <Button
        label="Home"
        icon="home"
        tone="neutral"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      <Button
        label="Review answers"
        grows
        onPress={() => navigation.navigate('Review', { attemptId })}
      />
    </Row>
  );

  return (
    <QueryScreen query={useAttemptReport(attemptId)} header={header}>
      {report => (
        <ScrollScreen
          width="page"
          header={{
            ...header,
            subtitle: joinDetails(
              report.form.title,
              formatDate(getEndTime(report.attempt)),
              describeConditions(report),
            ),
          }}
          hero={<ScoreSummary report={report} isAnimated={submission !== undefined} />}
          footer={footer}
        >
          {submission === 'automatic' && (
            <Notice icon="timer" message="Time’s up. Your answers were submitted automatically." />
          )}
          <TwoColumns
            first={
              <>
                <SectionScoresCard report={report} />
                <ConceptAccuracyCard responses={report.responses} />
              </>
            }
            second={<PacingCard report={report} />}
          />
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
