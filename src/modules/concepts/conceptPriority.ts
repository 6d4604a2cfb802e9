import { sortBy, sumBy } from '../../utils/collections';
import type { ConceptMastery } from './mastery';

/** Each concept starts with this many answers at the overall miss rate, so one cannot dominate. */
const PRIOR_ANSWER_COUNT = 3;
const WEAK_MISS_RATE_MULTIPLE = 2;

function estimateOverallMissRate(masteries: ConceptMastery[]): number {
  const answeredCount = sumBy(masteries, mastery => mastery.answeredCount);
  const missCount = answeredCount - sumBy(masteries, mastery => mastery.correctCount);
  return (missCount + 1) / (answeredCount + 2);
}

/**
 * Orders concepts by the points that they could gain: share of the test, times smoothed miss rate,
 * times `getWeight`. Those missed twice as often as the student's average come first, or a small
 * concept that is always missed would wait behind large ones that are already strong.
 */
export function rankConceptsByGain(
  masteries: ConceptMastery[],
  getWeight: (mastery: ConceptMastery) => number = () => 1,
): ConceptMastery[] {
  const overallMissRate = estimateOverallMissRate(masteries);

  function estimateMissRate({ answeredCount, correctCount }: ConceptMastery): number {
    return (
      (answeredCount - correctCount + PRIOR_ANSWER_COUNT * overallMissRate) /
      (answeredCount + PRIOR_ANSWER_COUNT)
    );
  }

  return sortBy(
    masteries,
    mastery => Number(estimateMissRate(mastery) < WEAK_MISS_RATE_MULTIPLE * overallMissRate),
    mastery => -mastery.concept.testShare * estimateMissRate(mastery) * getWeight(mastery),
  );
}
