import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useActiveExam } from './examQueries';

/** Timers stop while the device sleeps, so the clock is polled instead of awaited. */
const POLL_INTERVAL_MS = 1000;

/** Calls `openRunner` once the open section's deadline has passed. The runner then submits it. */
export function useSectionExpiry(openRunner: () => void): void {
  const isFocused = useIsFocused();
  const { data: exam, refetch } = useActiveExam();
  const deadlineMs = exam?.deadlineMs ?? null;
  // If the submission fails and the student leaves, the same deadline must not send them back.
  const handledDeadlineMs = useRef<number | null>(null);

  const handleExpiry = useEffectEvent(async () => {
    handledDeadlineMs.current = deadlineMs;
    // The cached exam may since have been submitted in the runner.
    if ((await refetch()).data?.deadlineMs === deadlineMs) {
      openRunner();
    }
  });

  useEffect(() => {
    if (isFocused && deadlineMs !== null) {
      const checkDeadline = () =>
        Date.now() >= deadlineMs && deadlineMs !== handledDeadlineMs.current && handleExpiry();
      checkDeadline();
      const interval = setInterval(checkDeadline, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [deadlineMs, isFocused]);
}
