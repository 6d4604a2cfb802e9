import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Flex';
import { FontScaleLimit } from '../../../../components/atoms/FontScaleLimit';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ErrorState } from '../../../../components/molecules/ErrorState';
import { FillingScrollView } from '../../../../components/templates/FillingScrollView';
import { PageColumn } from '../../../../components/templates/PageColumn';
import { ScreenFrame } from '../../../../components/templates/ScreenFrame';
import { getCurrentCardId, summarizeRound } from '../../../../modules/study/studyRound';
import { spacing } from '../../../../theme';
import { formatNumber } from '../../../../utils/format';
import type { useStudyRound } from '../hooks/useStudyRound';
import { CardAudioBar } from './CardAudioBar';
import { CardStack } from './CardStack';
import { RoundProgress } from './RoundProgress';

interface ActiveRoundProps extends ReturnType<typeof useStudyRound> {
  title: string;
  onEnd: () => void;
}

const GradeButtons = memo(({ onGrade }: Pick<ActiveRoundProps, 'onGrade'>) => (
  <FontScaleLimit>
    <Row align="stretch">
      <Button
        label="Still learning"
        icon="retry"
        tone="warning"
        grows
        style={styles.gradeButton}
        onPress={() => onGrade('learning')}
      />
      <Button
        label="Knew it"
        icon="check"
        grows
        style={styles.gradeButton}
        onPress={() => onGrade('knew')}
      />
    </Row>
  </FontScaleLimit>
));

export const ActiveRound = memo((props: ActiveRoundProps) => {
  const { title, round, card, flipStore, onFlip, onGrade } = props;
  const navigation = useNavigation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const hasGrades = round.grades.length > 0;
  const summary = summarizeRound(round);
  const isRepeat = summary.missedCardIds.includes(getCurrentCardId(round) ?? '');
  const header = {
    title,
    subtitle: isRepeat
      ? 'Another look'
      : `Card ${formatNumber(summary.results.length + 1)} of ${formatNumber(round.cardCount)}`,
    backIcon: 'close' as const,
    backLabel: 'End round',
    onBack: hasGrades ? props.onEnd : navigation.goBack,
    actions: (
      <>
        <IconButton icon="shuffle" label="Shuffle" onPress={props.onShuffle} />
        <IconButton icon="undo" label="Undo" disabled={!hasGrades} onPress={props.onUndo} />
      </>
    ),
  };

  return (
    <ScreenFrame header={header} width="form">
      <PageColumn width="form" gap="sm" grows style={{ paddingBottom }}>
        <RoundProgress results={summary.results} cardCount={round.cardCount} />
        {props.hasLoadError ? (
          <FillingScrollView>
            <ErrorState onRetry={props.onRetryLoad} />
          </FillingScrollView>
        ) : (
          <CardStack round={round} flipStore={flipStore} onFlip={onFlip} onGrade={onGrade} />
        )}
        <CardAudioBar key={round.grades.length} card={card} flipStore={flipStore} />
        <GradeButtons onGrade={onGrade} />
      </PageColumn>
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  gradeButton: { flexBasis: 0 },
});
