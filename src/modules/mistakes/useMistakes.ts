import { useRecordQuery } from '../runtime/queries';
import { listMistakes, selectDueMistakes } from './mistakes';

/** Returns all mistakes, and those that are due now. */
export function useMistakes() {
  return useRecordQuery(
    ['mistakes'],
    async scope => {
      const mistakes = await listMistakes(scope);
      return { mistakes, dueMistakes: selectDueMistakes(mistakes, Date.now()) };
    },
    { dependsOnClock: true },
  );
}
