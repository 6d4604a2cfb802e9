import { sortBy, sumBy } from '../../utils/collections';
import type { ConceptMastery } from './mastery';

/** Each concept starts with this many answers at the student's overall miss rate. */
const PRIOR_ANSWER_COUNT = 3;

function estimateOverallMissRate(masteries: ConceptMastery[]): number {
  const answeredCount = sumBy(masteries, mastery => mastery.answeredCount);
  const missCount = answeredCount - sumBy(masteries, mastery => mastery.correctCount);
  return (missCount + 1) / (answeredCount + 2);
}

/**
 * Orders concepts by the points that they could gain: share of the test, times miss rate, times
 * `getWeight`. The prior smooths the miss rate, so that one answer cannot dominate.
 */
export function rankConceptsByGain(
  masteries: ConceptMastery[],
  getWeight: (mastery: ConceptMastery) => number = () => 1,
): ConceptMastery[] {
  const priorMissCount = PRIOR_ANSWER_COUNT * estimateOverallMissRate(masteries);
  return sortBy(masteries, mastery => {
    const { concept, answeredCount, correctCount } = mastery;
    const missRate =
      (answeredCount - correctCount + priorMissCount) / (answeredCount + PRIOR_ANSWER_COUNT);
    return -concept.sectionShare * missRate * getWeight(mastery);
  });
}
