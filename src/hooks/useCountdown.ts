import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 250;

function getRemainingSec(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

/** Returns the whole seconds until `deadlineMs`, and re-renders as they change. */
export function useCountdown(deadlineMs: number): number {
  const [, setRemainingSec] = useState(() => getRemainingSec(deadlineMs));
  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSec(getRemainingSec(deadlineMs)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [deadlineMs]);
  return getRemainingSec(deadlineMs);
}
