import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Skeleton } from '../../../../components/atoms/Skeleton';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { Notice } from '../../../../components/molecules/Notice';
import { PageColumn } from '../../../../components/templates/PageColumn';
import { ScreenFrame } from '../../../../components/templates/ScreenFrame';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';
import { useStore } from '../../../../hooks/useStore';
import type { OpenSection, SectionOutcome } from '../../../../modules/exam/SectionSession';
import { SAVE_FAILURE_MESSAGE } from '../../../../modules/runtime/useSaveMutation';
import { spacing } from '../../../../theme';
import { useSectionSession } from '../hooks/useSectionSession';
import { ExitDialogs } from './ExitDialogs';
import { QuestionArea } from './QuestionArea';
import { QuestionNavigationBar } from './QuestionNavigationBar';
import { SectionStatusHeader } from './SectionStatusHeader';
import { SectionIntroduction } from './SectionIntroduction';

interface SectionRunnerProps {
  exam: OpenSection;
  followsAutoSubmit: boolean;
  onSubmitted: (outcome: SectionOutcome) => void;
}

export function SectionRunner({ exam, followsAutoSubmit, onSubmitted }: SectionRunnerProps) {
  const session = useSectionSession(exam);
  const phase = useStore(session, state => state.phase);
  const hasSaveError = useStore(session, state => state.hasSaveError);
  const outcome = useStore(session, state => state.outcome);
  const guard = useLeaveGuard(outcome === null);

  const handleOutcome = useEffectEvent(onSubmitted);
  useEffect(() => {
    if (outcome) {
      handleOutcome(outcome);
    }
  }, [outcome]);

  return (
    <ScreenFrame isOnBrand>
      <SectionStatusHeader session={session} onExit={guard.dialog.onOpen} />
      {hasSaveError && (
        <PageColumn style={styles.inset}>
          <Notice
            tone="danger"
            message={`${SAVE_FAILURE_MESSAGE} Your earlier answers are safe.`}
            action={{ label: 'Retry', onPress: () => session.retrySave() }}
          />
        </PageColumn>
      )}
      {phase === 'directions' && (
        <SectionIntroduction session={session} followsAutoSubmit={followsAutoSubmit} />
      )}
      {phase === 'running' && (
        <>
          <QuestionArea session={session} />
          <QuestionNavigationBar session={session} />
        </>
      )}
      {phase === 'paused' && (
        <EmptyState
          illustration={<IconTile icon="pause" tone="accentLight" size={72} isRound />}
          title="Paused"
          message="Your answers are saved, and the clock has stopped."
        >
          <Button label="Resume" icon="play" onPress={() => session.startClock()} />
        </EmptyState>
      )}
      {phase === 'submitting' && !hasSaveError && (
        <PageColumn style={styles.inset}>
          <Skeleton />
        </PageColumn>
      )}
      <ExitDialogs session={session} dialog={guard.dialog} onLeave={guard.leaveScreen} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ inset: { paddingVertical: spacing.sm } });
