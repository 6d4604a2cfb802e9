import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ListCard } from '../../../../components/molecules/ListCard';
import { Section } from '../../../../components/molecules/Section';
import { RoundSummary } from '../../../../components/organisms/RoundSummary';
import { MessageScreen } from '../../../../components/templates/MessageScreen';
import { useDisplayCard } from '../../../../modules/decks/deckQueries';
import { summarizeRound, type StudyRound } from '../../../../modules/study/studyRound';
import { formatCount, formatMinutes, joinDetails } from '../../../../utils/format';
import { computePercent } from '../../../../utils/numbers';
import { CardPreviewRow } from '../../components/CardRow';

interface StudySummaryProps {
  title: string;
  round: StudyRound;
  startedAtMs: number;
  onUndo?: () => void;
  onStudyCards: (cardIds: string[]) => void;
  onStudyAgain: () => void;
}

const MAX_LISTED_CARD_COUNT = 20;
const GOOD_ROUND_PERCENT = 60;

function MissedCardRow({ cardId }: { cardId: string }) {
  const { data: card } = useDisplayCard(cardId);
  return card && <CardPreviewRow card={card} />;
}

function getRoundTitle(missedCount: number, knewPercent: number): string {
  if (missedCount === 0) {
    return 'None missed';
  }
  return knewPercent >= GOOD_ROUND_PERCENT ? 'Good round' : 'Keep at it';
}

export function StudySummary({
  title,
  round,
  startedAtMs,
  onUndo,
  onStudyCards,
  onStudyAgain,
}: StudySummaryProps) {
  const navigation = useNavigation();
  const [elapsedSec] = useState(() => Math.round((Date.now() - startedAtMs) / 1000));
  const { results, knewCount, missedCardIds } = summarizeRound(round);
  const missedCount = missedCardIds.length;
  const knewPercent = computePercent(knewCount, results.length);
  const header = { title, onBack: navigation.goBack };

  if (results.length === 0) {
    return (
      <MessageScreen
        header={header}
        icon="decks"
        title="These cards are gone"
        message="They were deleted on another device."
      />
    );
  }

  const footer = (
    <>
      {missedCount > 0 ? (
        <Button
          label="Study missed cards"
          icon="retry"
          onPress={() => onStudyCards(missedCardIds)}
        />
      ) : (
        <Button label="Study again" icon="retry" tone="neutral" onPress={onStudyAgain} />
      )}
      <Button
        label="Done"
        tone={missedCount > 0 ? 'neutral' : 'accent'}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <RoundSummary
      header={{
        ...header,
        subtitle: joinDetails(formatCount(results.length, 'card'), formatMinutes(elapsedSec)),
        actions: onUndo && <IconButton icon="undo" label="Undo" tone="brand" onPress={onUndo} />,
      }}
      title={getRoundTitle(missedCount, knewPercent)}
      message={`You knew ${knewPercent}% on the first try.`}
      correct={{ label: 'Knew it', count: knewCount }}
      missed={{ label: 'Still learning', count: missedCount }}
      footer={footer}
    >
      {missedCount > 0 && (
        <Section
          title="Missed cards"
          detail={
            missedCount > MAX_LISTED_CARD_COUNT ? `First ${MAX_LISTED_CARD_COUNT}` : undefined
          }
        >
          <ListCard>
            {missedCardIds.slice(0, MAX_LISTED_CARD_COUNT).map(cardId => (
              <MissedCardRow key={cardId} cardId={cardId} />
            ))}
          </ListCard>
        </Section>
      )}
    </RoundSummary>
  );
}
