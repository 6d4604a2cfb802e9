import { useCallback, useState } from 'react';
import { getCurrentCardId } from '../../../../modules/study/studyRound';
import { useStudyRound } from '../hooks/useStudyRound';
import { ActiveRound } from './ActiveRound';
import { StudySummary } from './StudySummary';

interface RoundViewProps {
  title: string;
  cardIds: string[];
  onStartRound: (cardIds: string[]) => void;
}

/** One round of study, and then its summary. */
export function RoundView({ title, cardIds, onStartRound }: RoundViewProps) {
  const study = useStudyRound(cardIds);
  const [isEnded, setIsEnded] = useState(false);
  const [startedAtMs] = useState(Date.now);
  const endRound = useCallback(() => setIsEnded(true), []);
  const { round } = study;

  if (isEnded || getCurrentCardId(round) === undefined) {
    return (
      <StudySummary
        title={title}
        round={round}
        startedAtMs={startedAtMs}
        onUndo={isEnded || round.grades.length === 0 ? undefined : study.onUndo}
        onStudyCards={onStartRound}
        onStudyAgain={() => onStartRound(cardIds)}
      />
    );
  }
  return <ActiveRound {...study} title={title} onEnd={endRound} />;
}
