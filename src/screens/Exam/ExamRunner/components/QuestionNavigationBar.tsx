import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Flex';
import { IconButton } from '../../../../components/atoms/IconButton';
import { useServices } from '../../../../context/ServicesContext';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { useBreakpoint } from '../../../../theme';
import { createRange } from '../../../../utils/collections';
import { GridCell } from './GridCell';

interface QuestionNavigationBarProps {
  session: SectionSession;
  onOpenGrid: () => void;
  onSubmit: () => void;
}

const STRIP_LENGTH = 8;

/** The questions around the current one, for wide screens. */
function QuestionStrip({ session }: { session: SectionSession }) {
  const firstIndex = useStore(session, ({ questionIndex, drafts }) =>
    Math.min(questionIndex - (questionIndex % STRIP_LENGTH), drafts.length - STRIP_LENGTH),
  );
  const openQuestion = useCallback(
    (questionIndex: number) => session.openQuestion(questionIndex),
    [session],
  );
  return (
    <Row justify="center" grows style={styles.strip}>
      {createRange(STRIP_LENGTH).map(offset => {
        const index = firstIndex + offset;
        return (
          <GridCell key={index} session={session} questionIndex={index} onSelect={openQuestion} />
        );
      })}
    </Row>
  );
}

export function QuestionNavigationBar({
  session,
  onOpenGrid,
  onSubmit,
}: QuestionNavigationBarProps) {
  const { haptics } = useServices();
  const { isNarrow, isWide } = useBreakpoint();
  const questionIndex = useStore(session, state => state.questionIndex);
  const isFlagged = useStore(session, state => state.drafts[questionIndex].flagged);
  const questionCount = session.exam.items.length;
  const position = `${questionIndex + 1} of ${questionCount}`;

  function toggleFlag() {
    haptics.triggerHaptic('selection');
    session.toggleFlag();
  }

  const forwardProps =
    questionIndex === questionCount - 1
      ? { label: 'Submit', 'aria-label': 'Submit section', onPress: onSubmit }
      : {
          label: 'Next',
          trailingIcon: 'chevronRight' as const,
          onPress: () => session.openQuestion(questionIndex + 1),
        };

  return (
    <Row align="stretch">
      <IconButton
        icon="chevronLeft"
        label="Previous"
        tone="neutral"
        isSquare
        disabled={questionIndex === 0}
        onPress={() => session.openQuestion(questionIndex - 1)}
      />
      <IconButton
        icon="flag"
        label={isFlagged ? 'Remove flag' : 'Flag question'}
        tone={isFlagged ? 'warning' : 'neutral'}
        iconFill={isFlagged ? 'warningFill' : undefined}
        isSquare
        onPress={toggleFlag}
      />
      <Button
        label={isNarrow ? String(questionIndex + 1) : position}
        aria-label={`Question grid, ${position}`}
        icon="grid"
        tone="neutral"
        grows={!isWide}
        onPress={onOpenGrid}
      />
      {isWide && <QuestionStrip session={session} />}
      <Button {...forwardProps} grows={!isWide} style={isWide && styles.wideButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: '4%' },
  wideButton: { minWidth: 140 },
});
