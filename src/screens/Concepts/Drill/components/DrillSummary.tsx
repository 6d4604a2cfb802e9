import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/atoms/Button';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { Notice } from '../../../../components/molecules/Notice';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { RoundSummary } from '../../../../components/organisms/RoundSummary';
import { useMastery } from '../../../../modules/concepts/conceptQueries';
import { getMasteryPercent } from '../../../../modules/concepts/mastery';
import type { Response } from '../../../../types/records';
import { sumBy } from '../../../../utils/collections';
import { formatCount, formatMinutes, joinDetails } from '../../../../utils/format';
import { computePercent } from '../../../../utils/numbers';

interface DrillSummaryProps {
  title: string;
  conceptId: string | null;
  responses: Response[];
  onRestart: () => void;
}

export function DrillSummary({ title, conceptId, responses, onRestart }: DrillSummaryProps) {
  const navigation = useNavigation();
  const mastery = useMastery().data?.find(({ concept }) => concept.id === conceptId);
  const correctCount = responses.filter(response => response.isCorrect).length;
  const wrongCount = responses.length - correctCount;
  const percent = computePercent(correctCount, responses.length);
  const totalSec = Math.round(sumBy(responses, response => response.timeSpentMs) / 1000);
  return (
    <RoundSummary
      header={{
        title,
        subtitle: joinDetails(formatCount(responses.length, 'question'), formatMinutes(totalSec)),
        onBack: navigation.goBack,
      }}
      title={wrongCount === 0 ? 'All correct' : 'Drill complete'}
      message={`You got ${percent}% right.`}
      correct={{ label: 'Right', count: correctCount }}
      missed={{ label: 'Wrong', count: wrongCount }}
      footer={
        <>
          <Button label="Keep practicing" icon="retry" onPress={onRestart} />
          <Button label="Done" tone="neutral" onPress={navigation.goBack} />
        </>
      }
    >
      {mastery && (
        <SurfaceCard>
          <SectionHeading
            title={`${getMasteryPercent(mastery)}% mastery`}
            detail={`${mastery.correctCount} of your last ${formatCount(mastery.answeredCount, 'answer')}`}
          />
          <ProgressBar
            fraction={getMasteryPercent(mastery) / 100}
            color={mastery.concept.subject}
          />
        </SurfaceCard>
      )}
      {wrongCount > 0 && (
        <Notice
          tone="neutral"
          icon="checklist"
          message="What you missed comes back tomorrow in Mistakes."
        />
      )}
    </RoundSummary>
  );
}
