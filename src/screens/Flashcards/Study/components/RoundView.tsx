import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Column, Row } from '../../../../components/atoms/Flex';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ErrorState } from '../../../../components/molecules/ErrorState';
import { PageColumn } from '../../../../components/templates/PageColumn';
import { ScreenFrame } from '../../../../components/templates/ScreenFrame';
import { getCurrentCardId, summarizeRound } from '../../../../modules/study/studyRound';
import { sizes, spacing, useBreakpoint } from '../../../../theme';
import { formatNumber } from '../../../../utils/format';
import { AudioClip } from '../../components/AudioClip';
import { useStudyRound } from '../hooks/useStudyRound';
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
  const { isShort } = useBreakpoint();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { round, cardQuery, isFlipped, flipCard, gradeCard, undoGrade, shuffleCards } =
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
  const visibleSide = isFlipped ? cardQuery.data?.back : cardQuery.data?.front;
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
          <CardStack round={round} isFlipped={isFlipped} onFlip={flipCard} onGrade={gradeCard} />
        )}
        <Column justify="center" style={!isShort && styles.hint}>
          {visibleSide?.audioUri ? (
            <AudioClip
              key={round.grades.length}
              fileName={visibleSide.audioUri}
              durationSec={visibleSide.audioSec ?? 1}
              playsOnMount
            />
          ) : (
            !isShort && (
              <AppText variant="label" color="textSecondary" isCentered>
                Swipe right if you knew it, left to see it again.
              </AppText>
            )
          )}
        </Column>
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
  hint: { minHeight: sizes.button },
  gradeButton: { flexBasis: 0 },
});
