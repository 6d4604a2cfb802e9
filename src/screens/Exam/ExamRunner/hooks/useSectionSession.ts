import { useEffect, useState } from 'react';
import { useServices } from '../../../../context/ServicesContext';
import { useAppStateChange } from '../../../../hooks/useAppStateChange';
import { useUserScope } from '../../../../modules/account/UserContext';
import { SectionSession, type OpenSection } from '../../../../modules/exam/SectionSession';

const CLOCK_INTERVAL_MS = 250;

/** Creates the session of `exam` and drives its clock. */
export function useSectionSession(exam: OpenSection): SectionSession {
  const scope = useUserScope();
  const { reporter } = useServices();
  const [session] = useState(() => new SectionSession(exam, scope, reporter));

  useEffect(() => {
    session.advanceClock();
    const interval = setInterval(() => session.advanceClock(), CLOCK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [session]);

  useAppStateChange(() => session.checkpointClock());

  return session;
}
