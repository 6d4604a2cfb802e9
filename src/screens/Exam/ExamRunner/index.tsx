import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useState, type ComponentProps } from 'react';
import { QueryScreen } from '../../../components/templates/QueryScreen';
import { useServices } from '../../../context/ServicesContext';
import { loadOpenSection } from '../../../modules/exam/activeExam';
import type { SectionOutcome } from '../../../modules/exam/SectionSession';
import { useSnapshotQuery } from '../../../modules/runtime/queries';
import { invalidateRecords } from '../../../modules/runtime/queryClient';
import { SyncContext } from '../../../modules/sync/SyncContext';
import type { ScreenProps } from '../../../navigation/types';
import { SectionRunner } from './components/SectionRunner';

type SectionLoaderProps = Omit<ComponentProps<typeof SectionRunner>, 'exam'>;

function SectionLoader(props: SectionLoaderProps) {
  const navigation = useNavigation();
  return (
    <QueryScreen
      query={useSnapshotQuery(loadOpenSection)}
      header={{ title: 'Practice exam', backIcon: 'close', onBack: navigation.goBack }}
    >
      {exam => <SectionRunner exam={exam} {...props} />}
    </QueryScreen>
  );
}

/** Runs the attempt in progress, one section after another, and then opens its results. */
export function ExamRunnerScreen({ navigation }: ScreenProps<'ExamRunner'>) {
  const { keepAwake } = useServices();
  const queryClient = useQueryClient();
  const syncEngine = useContext(SyncContext);
  const [previousOutcome, setPreviousOutcome] = useState<SectionOutcome | null>(null);

  useEffect(() => keepAwake.acquireWakeLock(), [keepAwake]);

  // The session writes without React Query, so the other screens refresh when the runner closes.
  useEffect(
    () => () => {
      invalidateRecords(queryClient);
    },
    [queryClient],
  );

  function handleSubmitted(outcome: SectionOutcome) {
    if (outcome.attempt.state === 'in_progress') {
      setPreviousOutcome(outcome);
      return;
    }
    syncEngine?.requestSync({ announcesFailure: true });
    navigation.replace('Results', {
      attemptId: outcome.attempt.id,
      submission: outcome.wasAutoSubmitted ? 'automatic' : 'manual',
    });
  }

  return (
    <SectionLoader
      key={previousOutcome?.attempt.currentSection}
      followsAutoSubmit={previousOutcome?.wasAutoSubmitted ?? false}
      onSubmitted={handleSubmitted}
    />
  );
}
