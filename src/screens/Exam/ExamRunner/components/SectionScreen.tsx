import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Skeleton } from '../../../../components/atoms/Skeleton';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { Notice } from '../../../../components/molecules/Notice';
import { FillingScrollView } from '../../../../components/templates/FillingScrollView';
import { PageColumn } from '../../../../components/templates/PageColumn';
import { ScreenFooter } from '../../../../components/templates/ScreenFooter';
import { ScreenFrame } from '../../../../components/templates/ScreenFrame';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { SAVE_FAILURE_MESSAGE } from '../../../../modules/runtime/useSaveMutation';
import { spacing, useBreakpoint } from '../../../../theme';
import { QuestionArea } from './QuestionArea';
import { QuestionNavigationBar } from './QuestionNavigationBar';
import { SectionIntroduction } from './SectionIntroduction';
import { SectionStatusHeader } from './SectionStatusHeader';

interface SectionScreenProps {
  session: SectionSession;
  followsAutoSubmit: boolean;
  onExit: () => void;
  onOpenGrid: () => void;
  onSubmit: () => void;
}

/** The header, and the body of the section's current phase. */
export const SectionScreen = memo(
  ({ session, followsAutoSubmit, onExit, onOpenGrid, onSubmit }: SectionScreenProps) => {
    const { isWide } = useBreakpoint();
    const phase = useStore(session, state => state.phase);
    const hasSaveError = useStore(session, state => state.hasSaveError);
    return (
      <ScreenFrame isOnBrand>
        <SectionStatusHeader session={session} onExit={onExit} />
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
            <ScreenFooter width={isWide ? 'full' : 'reading'}>
              <QuestionNavigationBar
                session={session}
                onOpenGrid={onOpenGrid}
                onSubmit={onSubmit}
              />
            </ScreenFooter>
          </>
        )}
        {phase === 'paused' && (
          <FillingScrollView>
            <EmptyState
              illustration={<IconTile icon="pause" tone="accentLight" size={72} isRound />}
              title="Paused"
              message="Your answers are saved, and the clock has stopped."
            >
              <Button label="Resume" icon="play" onPress={() => session.startClock()} />
            </EmptyState>
          </FillingScrollView>
        )}
        {phase === 'submitting' && !hasSaveError && (
          <PageColumn style={styles.inset}>
            <Skeleton />
          </PageColumn>
        )}
      </ScreenFrame>
    );
  },
);

const styles = StyleSheet.create({ inset: { paddingVertical: spacing.sm } });
