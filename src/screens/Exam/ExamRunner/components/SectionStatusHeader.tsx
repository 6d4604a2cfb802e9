import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { ScreenHeader } from '../../../../components/molecules/ScreenHeader';
import { PageColumn } from '../../../../components/templates/PageColumn';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { useStore } from '../../../../hooks/useStore';
import { LOW_TIME_SEC } from '../../../../modules/exam/sectionClock';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { countDrafts } from '../../../../modules/exam/submission';
import { createStylesHook, useBreakpoint } from '../../../../theme';
import { joinDetails } from '../../../../utils/format';
import { useIsTimeLow } from '../hooks/useIsTimeLow';
import { SectionTimer } from './SectionTimer';

function AnsweredCount({ session }: { session: SectionSession }) {
  const answeredCount = useStore(session, state => countDrafts(state.drafts).answeredCount);
  return (
    <AppText color="onBrandSecondary">{`${answeredCount} of ${session.exam.items.length} answered`}</AppText>
  );
}

function PositionBar({ session }: { session: SectionSession }) {
  const position = useStore(session, state =>
    state.phase === 'directions' ? 0 : state.questionIndex + 1,
  );
  return (
    <ProgressBar
      fraction={position / session.exam.items.length}
      color="accent"
      trackColor="brandMuted"
      height={4}
    />
  );
}

export function SectionStatusHeader({
  session,
  onExit,
}: {
  session: SectionSession;
  onExit: () => void;
}) {
  const styles = useStyles();
  const { isWide } = useBreakpoint();
  const phase = useStore(session, state => state.phase);
  const isTimeLow = useIsTimeLow(session);
  const { attempt, form, sections } = session.exam;
  const hasStarted = phase !== 'directions';

  const actions = hasStarted && (
    <>
      {isWide && <AnsweredCount session={session} />}
      <SectionTimer session={session} />
      {!attempt.timed && phase === 'running' && (
        <IconButton icon="pause" label="Pause" tone="brand" onPress={() => session.pauseClock()} />
      )}
    </>
  );
  const position =
    sections.length > 1 ? `Section ${attempt.currentSection + 1} of ${sections.length}` : null;
  const subtitle =
    hasStarted && !isWide ? (position ?? form.title) : joinDetails(form.title, position);

  return (
    <View style={styles.header}>
      <PageColumn width="full">
        <ScreenHeader
          isOnBrand
          title={SUBJECT_NAMES[session.section.subject]}
          subtitle={isTimeLow ? `Last ${LOW_TIME_SEC / 60} minutes` : subtitle}
          backIcon="close"
          backLabel="Leave exam"
          onBack={onExit}
          actions={actions}
        />
      </PageColumn>
      <PositionBar session={session} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({ header: { backgroundColor: colors.brand } }));
