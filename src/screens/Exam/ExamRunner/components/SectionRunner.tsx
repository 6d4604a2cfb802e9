import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { InertView } from '../../../../components/atoms/InertView';
import { PreloadedOverlay } from '../../../../components/organisms/PreloadedOverlay';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';
import { useOverlay } from '../../../../hooks/useOverlay';
import { useStore } from '../../../../hooks/useStore';
import type { OpenSection, SectionOutcome } from '../../../../modules/exam/SectionSession';
import { useSectionSession } from '../hooks/useSectionSession';
import { ExitDialogs } from './ExitDialogs';
import { QuestionGridPanel } from './QuestionGridPanel';
import { SectionScreen } from './SectionScreen';
import { SubmitDialog } from './SubmitDialog';

interface SectionRunnerProps {
  exam: OpenSection;
  followsAutoSubmit: boolean;
  onSubmitted: (outcome: SectionOutcome) => void;
}

export function SectionRunner({ exam, followsAutoSubmit, onSubmitted }: SectionRunnerProps) {
  const session = useSectionSession(exam);
  const isRunning = useStore(session, state => state.phase === 'running');
  const outcome = useStore(session, state => state.outcome);
  const grid = useOverlay();
  const submitDialog = useOverlay();
  const showsGrid = isRunning && grid.isOpen;
  const showsSubmitDialog = isRunning && submitDialog.isOpen;
  const guard = useLeaveGuard(outcome === null, showsGrid ? grid.onClose : undefined);

  const handleOutcome = useEffectEvent(onSubmitted);
  useEffect(() => {
    if (outcome) {
      handleOutcome(outcome);
    }
  }, [outcome]);

  return (
    <>
      <InertView isInert={showsGrid || showsSubmitDialog} style={StyleSheet.absoluteFill}>
        <SectionScreen
          session={session}
          followsAutoSubmit={followsAutoSubmit}
          onExit={guard.dialog.onOpen}
          onOpenGrid={grid.onOpen}
          onSubmit={submitDialog.onOpen}
        />
      </InertView>
      {isRunning && (
        <>
          <PreloadedOverlay {...grid}>
            {isOnScreen => (
              <QuestionGridPanel
                session={session}
                isOnScreen={isOnScreen}
                onClose={grid.onClose}
                onSubmit={submitDialog.onOpen}
              />
            )}
          </PreloadedOverlay>
          <SubmitDialog {...submitDialog} session={session} />
        </>
      )}
      <ExitDialogs session={session} dialog={guard.dialog} onLeave={guard.leaveScreen} />
    </>
  );
}
