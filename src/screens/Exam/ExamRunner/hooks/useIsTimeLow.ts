import { useStore } from '../../../../hooks/useStore';
import { LOW_TIME_SEC } from '../../../../modules/exam/sectionClock';
import { SectionSession } from '../../../../modules/exam/SectionSession';

export function useIsTimeLow(session: SectionSession): boolean {
  return useStore(
    session,
    ({ phase, clockSec }) =>
      session.exam.attempt.timed && phase !== 'directions' && clockSec <= LOW_TIME_SEC,
  );
}
