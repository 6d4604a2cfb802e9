import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useActiveExam } from './examQueries';

/** Calls `openRunner` once the open section's deadline has passed. The runner then submits it. */
export function useSectionExpiry(openRunner: () => void): void {
  const handleExpiry = useEffectEvent(openRunner);
  const isFocused = useIsFocused();
  const { data: exam, isStale } = useActiveExam();
  const deadlineMs = isStale ? null : (exam?.deadlineMs ?? null);
  // If the submission fails and the student leaves, the same deadline must not send them back.
  const handledDeadlineMs = useRef<number | null>(null);

  useEffect(() => {
    if (isFocused && deadlineMs !== null && deadlineMs !== handledDeadlineMs.current) {
      const timeout = setTimeout(
        () => {
          handledDeadlineMs.current = deadlineMs;
          handleExpiry();
        },
        Math.max(0, deadlineMs - Date.now()),
      );
      return () => clearTimeout(timeout);
    }
  }, [deadlineMs, isFocused]);
}
