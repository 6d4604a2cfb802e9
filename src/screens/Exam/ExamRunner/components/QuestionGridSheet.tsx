import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import type { OverlayControl } from '../../../../components/organisms/Overlay';
import { Sheet } from '../../../../components/organisms/Sheet';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { useStore } from '../../../../hooks/useStore';
import { LOW_TIME_SEC } from '../../../../modules/exam/sectionClock';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { countDrafts } from '../../../../modules/exam/submission';
import { sizes, spacing, useBreakpoint } from '../../../../theme';
import { createRange, splitIntoChunks } from '../../../../utils/collections';
import { formatClock } from '../../../../utils/format';
import { useStyles } from '../styles';
import { GridCell } from './GridCell';

interface QuestionGridSheetProps extends OverlayControl {
  session: SectionSession;
  onSubmit: () => void;
}

/** The rows above the current question that are in view when the grid opens. */
const CONTEXT_ROW_COUNT = 3;
const ROW_HEIGHT = sizes.touchTarget + spacing.sm;
/** The sheet's title, legend, button and bottom inset. */
const CONTROLS_HEIGHT = 220;

function ClockBadge({ session }: { session: SectionSession }) {
  const clockSec = useStore(session, state => state.clockSec);
  return (
    <Badge
      label={`${formatClock(clockSec)} left`}
      icon="timer"
      tone={clockSec <= LOW_TIME_SEC ? 'warning' : 'neutral'}
    />
  );
}

function GridLegend() {
  const styles = useStyles();
  const entries = {
    Answered: <View style={[styles.swatch, styles.answered]} />,
    Flagged: <Icon name="flag" size={16} color="warning" fill="warningFill" />,
    Blank: <View style={[styles.swatch, styles.blank]} />,
    Current: <View style={[styles.swatch, styles.current]} />,
  };
  return (
    <Row aria-hidden justify="space-between" wraps>
      {Object.entries(entries).map(([label, swatch]) => (
        <Row key={label} gap="xs">
          {swatch}
          <AppText variant="label">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

function useColumnCount(): number {
  const { isNarrow, isMedium } = useBreakpoint();
  if (isMedium) {
    return 10;
  }
  return isNarrow ? 5 : 6;
}

export function QuestionGridSheet({ session, isOpen, onClose, onSubmit }: QuestionGridSheetProps) {
  const styles = useStyles();
  const columnCount = useColumnCount();
  const drafts = useStore(session, state => state.drafts);
  const currentIndex = useStore(session, state => state.questionIndex);
  const { answeredCount, blankCount, flaggedCount } = countDrafts(drafts);
  const { fontScale } = useWindowDimensions();
  const rowCount = Math.ceil(drafts.length / columnCount);

  function openQuestion(questionIndex: number) {
    session.openQuestion(questionIndex);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      height={(rowCount * ROW_HEIGHT + CONTROLS_HEIGHT) * fontScale}
      title={SUBJECT_NAMES[session.section.subject]}
      titleAccessory={session.exam.attempt.timed && <ClockBadge session={session} />}
      subtitle={`${answeredCount} answered · ${blankCount} blank · ${flaggedCount} flagged`}
    >
      {closeAndRun => (
        <>
          <GridLegend />
          <View style={styles.grid}>
            <FlashList
              initialScrollIndex={Math.max(
                0,
                Math.floor(currentIndex / columnCount) - CONTEXT_ROW_COUNT,
              )}
              data={splitIntoChunks(createRange(rowCount * columnCount), columnCount)}
              renderItem={({ item: rowIndexes }) => (
                <Row style={styles.gridRow}>
                  {rowIndexes.map(index =>
                    index < drafts.length ? (
                      <GridCell
                        key={index}
                        questionIndex={index}
                        draft={drafts[index]}
                        isCurrent={index === currentIndex}
                        onSelect={openQuestion}
                      />
                    ) : (
                      <View key={index} style={styles.cell} />
                    ),
                  )}
                </Row>
              )}
            />
          </View>
          <Button label="Submit section" onPress={() => closeAndRun(onSubmit)} />
        </>
      )}
    </Sheet>
  );
}
