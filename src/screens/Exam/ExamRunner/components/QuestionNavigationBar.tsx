import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Flex';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ScreenFooter } from '../../../../components/templates/ScreenFooter';
import { useServices } from '../../../../context/ServicesContext';
import { useOverlay } from '../../../../hooks/useOverlay';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { useBreakpoint } from '../../../../theme';
import { createRange } from '../../../../utils/collections';
import { GridCell } from './GridCell';
import { QuestionGridSheet } from './QuestionGridSheet';
import { SubmitDialog } from './SubmitDialog';

const STRIP_LENGTH = 8;

/** The questions around the current one, for wide screens. */
function QuestionStrip({ session }: { session: SectionSession }) {
  const drafts = useStore(session, state => state.drafts);
  const currentIndex = useStore(session, state => state.questionIndex);
  const openQuestion = useCallback(
    (questionIndex: number) => session.openQuestion(questionIndex),
    [session],
  );
  const firstIndex = Math.min(
    currentIndex - (currentIndex % STRIP_LENGTH),
    drafts.length - STRIP_LENGTH,
  );
  return (
    <Row justify="center" grows style={styles.strip}>
      {createRange(STRIP_LENGTH).map(offset => {
        const index = firstIndex + offset;
        return (
          <GridCell
            key={index}
            questionIndex={index}
            draft={drafts[index]}
            isCurrent={index === currentIndex}
            onSelect={openQuestion}
          />
        );
      })}
    </Row>
  );
}

export function QuestionNavigationBar({ session }: { session: SectionSession }) {
  const { haptics } = useServices();
  const { isNarrow, isWide } = useBreakpoint();
  const grid = useOverlay();
  const submitDialog = useOverlay();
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
      ? { label: 'Submit', 'aria-label': 'Submit section', onPress: submitDialog.onOpen }
      : {
          label: 'Next',
          trailingIcon: 'chevronRight' as const,
          onPress: () => session.openQuestion(questionIndex + 1),
        };

  return (
    <ScreenFooter width={isWide ? 'full' : 'reading'}>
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
          onPress={grid.onOpen}
        />
        {isWide && <QuestionStrip session={session} />}
        <Button {...forwardProps} grows={!isWide} style={isWide && styles.wideButton} />
      </Row>
      <QuestionGridSheet {...grid} session={session} onSubmit={submitDialog.onOpen} />
      <SubmitDialog {...submitDialog} session={session} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: '4%' },
  wideButton: { minWidth: 140 },
});
