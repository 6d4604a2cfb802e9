import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Flex';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ErrorState } from '../../../../components/molecules/ErrorState';
import { PageColumn } from '../../../../components/templates/PageColumn';
import { ScreenFrame } from '../../../../components/templates/ScreenFrame';
import { getCurrentCardId, summarizeRound } from '../../../../modules/study/studyRound';
import { spacing } from '../../../../theme';
import { formatNumber } from '../../../../utils/format';
import { useStudyRound } from '../hooks/useStudyRound';
import { CardAudioBar } from './CardAudioBar';
import { CardStack } from './CardStack';
import { RoundProgress } from './RoundProgress';
import { StudySummary } from './StudySummary';

interface RoundViewProps {
  title: string;
  cardIds: string[];
  onStartRound: (cardIds: string[]) => void;
}

export function RoundView({ title, cardIds, onStartRound }: RoundViewProps) {
  const navigation = useNavigation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { round, cardQuery, flipStore, flipCard, gradeCard, undoGrade, shuffleCards } =
    useStudyRound(cardIds);
  const [isEnded, setIsEnded] = useState(false);
  const [startedAtMs] = useState(Date.now);
  const hasGrades = round.grades.length > 0;

  if (isEnded || getCurrentCardId(round) === undefined) {
    return (
      <StudySummary
        title={title}
        round={round}
        startedAtMs={startedAtMs}
        onUndo={isEnded || !hasGrades ? undefined : undoGrade}
        onStudyCards={onStartRound}
        onStudyAgain={() => onStartRound(cardIds)}
      />
    );
  }

  const summary = summarizeRound(round);
  const isRepeat = summary.missedCardIds.includes(getCurrentCardId(round) ?? '');
  const header = {
    title,
    subtitle: isRepeat
      ? 'Another look'
      : `Card ${formatNumber(summary.results.length + 1)} of ${formatNumber(round.cardCount)}`,
    backIcon: 'close' as const,
    backLabel: 'End round',
    onBack: hasGrades ? () => setIsEnded(true) : navigation.goBack,
    actions: (
      <>
        <IconButton icon="shuffle" label="Shuffle" onPress={shuffleCards} />
        <IconButton icon="undo" label="Undo" disabled={!hasGrades} onPress={undoGrade} />
      </>
    ),
  };

  return (
    <ScreenFrame header={header} width="form">
      <PageColumn width="form" gap="sm" grows style={{ paddingBottom }}>
        <RoundProgress results={summary.results} cardCount={round.cardCount} />
        {cardQuery.isError ? (
          <ErrorState onRetry={cardQuery.refetch} />
        ) : (
          <CardStack round={round} flipStore={flipStore} onFlip={flipCard} onGrade={gradeCard} />
        )}
        <CardAudioBar key={round.grades.length} card={cardQuery.data} flipStore={flipStore} />
        <Row align="stretch">
          <Button
            label="Still learning"
            icon="retry"
            tone="warning"
            grows
            style={styles.gradeButton}
            onPress={() => gradeCard('learning')}
          />
          <Button
            label="Knew it"
            icon="check"
            grows
            style={styles.gradeButton}
            onPress={() => gradeCard('knew')}
          />
        </Row>
      </PageColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  gradeButton: { flexBasis: 0 },
});
