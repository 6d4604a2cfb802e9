import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { ScreenHeader } from '../../../../components/molecules/ScreenHeader';
import { PageColumn } from '../../../../components/templates/PageColumn';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { countDrafts } from '../../../../modules/exam/submission';
import { createStylesHook, useBreakpoint } from '../../../../theme';
import { joinDetails } from '../../../../utils/format';
import { SectionTimer } from './SectionTimer';

function AnsweredCount({ session }: { session: SectionSession }) {
  const answeredCount = useStore(session, state => countDrafts(state.drafts).answeredCount);
  return (
    <AppText color="onBrandSecondary">{`${answeredCount} of ${session.exam.items.length} answered`}</AppText>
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
  const questionIndex = useStore(session, state => state.questionIndex);
  const { attempt, form, sections, items } = session.exam;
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

  return (
    <View style={styles.header}>
      <PageColumn width="full">
        <ScreenHeader
          isOnBrand
          title={SUBJECT_NAMES[session.section.subject]}
          subtitle={
            hasStarted && !isWide ? (position ?? form.title) : joinDetails(form.title, position)
          }
          backIcon="close"
          backLabel="Leave exam"
          onBack={onExit}
          actions={actions}
        />
      </PageColumn>
      <ProgressBar
        fraction={hasStarted ? (questionIndex + 1) / items.length : 0}
        color="accent"
        trackColor="brandMuted"
        height={4}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({ header: { backgroundColor: colors.brand } }));
