import { memo, useCallback, useDeferredValue, useRef } from 'react';
import { useWindowDimensions, View, type Text } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Flex';
import { FontScaleLimit } from '../../../../components/atoms/FontScaleLimit';
import { Icon } from '../../../../components/atoms/Icon';
import { SheetPanel } from '../../../../components/organisms/SheetPanel';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { useAccessibilityFocus } from '../../../../hooks/useAccessibilityFocus';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { countDrafts, type DraftResponse } from '../../../../modules/exam/submission';
import { sizes, spacing, useBreakpoint } from '../../../../theme';
import { formatClock } from '../../../../utils/format';
import { useIsTimeLow } from '../hooks/useIsTimeLow';
import { useStyles } from '../styles';
import { QuestionGrid } from './QuestionGrid';

interface QuestionGridPanelProps {
  session: SectionSession;
  isOnScreen: boolean;
  onClose: () => void;
  onSubmit: () => void;
}

const ROW_HEIGHT = sizes.touchTarget + spacing.sm;
/** The sheet's title, legend, button and bottom inset. */
const CONTROLS_HEIGHT = 220;

function ClockBadge({ session }: { session: SectionSession }) {
  const clockSec = useDeferredValue(useStore(session, state => state.clockSec));
  const isTimeLow = useIsTimeLow(session);
  return (
    <Badge
      label={`${formatClock(clockSec)} left`}
      icon="timer"
      tone={isTimeLow ? 'warning' : 'neutral'}
    />
  );
}

const DraftCounts = memo(({ drafts }: { drafts: DraftResponse[] }) => {
  const { answeredCount, blankCount, flaggedCount } = countDrafts(drafts);
  return (
    <AppText variant="label" color="textSecondary">
      {`${answeredCount} answered · ${blankCount} blank · ${flaggedCount} flagged`}
    </AppText>
  );
});

function GridSubtitle({ session }: { session: SectionSession }) {
  const drafts = useDeferredValue(useStore(session, state => state.drafts));
  return <DraftCounts drafts={drafts} />;
}

function GridLegend() {
  const styles = useStyles();
  const { isNarrow } = useBreakpoint();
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
          <AppText variant={isNarrow ? 'caption' : 'label'}>{label}</AppText>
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

export const QuestionGridPanel = memo((props: QuestionGridPanelProps) => {
  const { session, isOnScreen, onClose, onSubmit } = props;
  const columnCount = useColumnCount();
  const { fontScale } = useWindowDimensions();
  const rowCount = Math.ceil(session.exam.items.length / columnCount);

  const titleRef = useRef<Text>(null);
  useAccessibilityFocus(titleRef, isOnScreen);

  const openQuestion = useCallback(
    (questionIndex: number) => {
      session.openQuestion(questionIndex);
      onClose();
    },
    [onClose, session],
  );

  function requestSubmission() {
    onClose();
    onSubmit();
  }

  return (
    <FontScaleLimit>
      <SheetPanel
        title={SUBJECT_NAMES[session.section.subject]}
        titleRef={titleRef}
        titleAccessory={session.exam.attempt.timed && <ClockBadge session={session} />}
        subtitle={<GridSubtitle session={session} />}
        height={rowCount * ROW_HEIGHT + CONTROLS_HEIGHT * fontScale}
        onClose={onClose}
      >
        <GridLegend />
        <QuestionGrid
          key={columnCount}
          session={session}
          columnCount={columnCount}
          isOnScreen={isOnScreen}
          onSelect={openQuestion}
        />
        <Button label="Submit section" onPress={requestSubmission} />
      </SheetPanel>
    </FontScaleLimit>
  );
});
