import { SUBJECTS, type Subject } from '../../types/content';
import { sumBy } from '../../utils/collections';
import { rankConceptsByGain } from '../concepts/conceptPriority';
import { DRILL_QUESTION_COUNT } from '../concepts/drillRepository';
import { isCompleted } from '../exam/history';
import { selectDueMistakes } from '../mistakes/mistakes';
import { planExam } from './examTask';
import type { PlanInput, PlanTask } from './planTypes';

const MAX_TASK_COUNT = 3;
const MAX_DAILY_CARD_COUNT = 50;
const CARDS_PER_MINUTE = 5;
/** A section this far below the target weighs twice as much as one that has reached it. */
const DOUBLE_WEIGHT_POINT_GAP = 6;

/** Includes the time to read the explanation. */
const MINUTES_PER_QUESTION: Record<Subject, number> = {
  english: 0.8,
  math: 1.5,
  reading: 1.3,
  science: 1.2,
};

export function estimateDrillMin(subject: Subject): number {
  return Math.round(DRILL_QUESTION_COUNT * MINUTES_PER_QUESTION[subject]);
}

function planMistakes({ nowMs, beforeToday, today }: PlanInput): PlanTask | null {
  const dueMistakes = selectDueMistakes(beforeToday.mistakes, nowMs);
  const plannedMistakes = dueMistakes.slice(0, DRILL_QUESTION_COUNT);
  if (plannedMistakes.length === 0) {
    return null;
  }
  const answeredIds = new Set(today.responses.map(response => response.questionId));
  return {
    kind: 'mistakes',
    questionCount: plannedMistakes.length,
    dueCount: dueMistakes.length,
    estimatedMin: Math.round(
      sumBy(plannedMistakes, mistake => MINUTES_PER_QUESTION[mistake.subject]),
    ),
    isComplete:
      dueMistakes.filter(mistake => answeredIds.has(mistake.questionId)).length >=
      plannedMistakes.length,
  };
}

/** Returns how far the latest score in each tested subject is below the target, at least 0. */
function computePointsBelowTarget({ targetScore, beforeToday }: PlanInput): Map<Subject, number> {
  const scores = beforeToday.results.filter(isCompleted).flatMap(result => result.scores);
  return new Map(scores.map(score => [score.subject, Math.max(0, targetScore - score.scaled)]));
}

function planDrill(input: PlanInput): PlanTask | null {
  const { masteries, recentlyDrilledConceptIds } = input.beforeToday;
  const pointGaps = computePointsBelowTarget(input);
  const meanGap =
    sumBy(SUBJECTS, subject => pointGaps.get(subject) ?? 0) / Math.max(pointGaps.size, 1);
  const rankedMasteries = rankConceptsByGain(
    masteries,
    ({ concept }) => 1 + (pointGaps.get(concept.subject) ?? meanGap) / DOUBLE_WEIGHT_POINT_GAP,
  );
  const mastery =
    rankedMasteries.find(({ concept }) => !recentlyDrilledConceptIds.includes(concept.id)) ??
    rankedMasteries[0];
  const { id, subject } = mastery.concept;
  const drillResponses = input.today.responses.filter(
    response => response.drillSessionId && response.conceptId === id,
  );
  return {
    kind: 'drill',
    mastery,
    pointsBelowTarget: pointGaps.get(subject) ?? null,
    estimatedMin: estimateDrillMin(subject),
    isComplete: drillResponses.length >= DRILL_QUESTION_COUNT,
  };
}

function planCards({ beforeToday, today }: PlanInput): PlanTask | null {
  const plannedCount = Math.min(beforeToday.dueCardCount, MAX_DAILY_CARD_COUNT);
  if (plannedCount === 0) {
    return null;
  }
  const isComplete = today.reviewedDueCardCount >= plannedCount;
  const cardCount = isComplete ? plannedCount : plannedCount - today.reviewedDueCardCount;
  return {
    kind: 'cards',
    cardCount,
    dueCount: beforeToday.dueCardCount,
    estimatedMin: Math.ceil(cardCount / CARDS_PER_MINUTE),
    isComplete,
  };
}

/** Returns today's tasks. Only the history before midnight selects them, so they stay all day. */
export function buildDailyPlan(input: PlanInput): PlanTask[] {
  return [planExam, planMistakes, planDrill, planCards]
    .flatMap(planTask => planTask(input) ?? [])
    .slice(0, MAX_TASK_COUNT);
}
