import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../account/UserContext';
import { findActiveExam } from './activeExam';
import { useActiveExam } from './examQueries';

/** Timers stop while the device sleeps, so the clock is polled instead of awaited. */
const POLL_INTERVAL_MS = 1000;

/** Calls `openRunner` once the open section's deadline has passed. The runner then submits it. */
export function useSectionExpiry(openRunner: () => void): void {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const scope = useUserScope();
  const { reporter } = useServices();
  const deadlineMs = useActiveExam().data?.deadlineMs ?? null;
  // If the submission fails and the student leaves, the same deadline must not send them back.
  const handledDeadlineMs = useRef<number | null>(null);

  const checkDeadline = useEffectEvent(async () => {
    if (
      deadlineMs === null ||
      Date.now() < deadlineMs ||
      deadlineMs === handledDeadlineMs.current
    ) {
      return;
    }
    handledDeadlineMs.current = deadlineMs;
    // The cached exam may since have been submitted in the runner.
    const storedExam = await findActiveExam(scope).catch(reporter.recordError);
    if (storedExam?.deadlineMs === deadlineMs && navigation.isFocused()) {
      openRunner();
    }
  });

  useEffect(() => {
    if (isFocused && deadlineMs !== null) {
      checkDeadline();
      const interval = setInterval(() => checkDeadline(), POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [deadlineMs, isFocused]);
}
