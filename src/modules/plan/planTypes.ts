import type { ExamForm } from '../../types/content';
import type { Response } from '../../types/records';
import type { UserGoals } from '../account/users';
import type { ConceptMastery } from '../concepts/mastery';
import type { ExamResult } from '../exam/history';
import type { Mistake } from '../mistakes/mistakes';

export interface PlanInput extends UserGoals {
  nowMs: number;
  forms: ExamForm[];
  /** The state at the last local midnight, which selects the tasks. */
  beforeToday: {
    results: ExamResult[];
    masteries: ConceptMastery[];
    mistakes: Mistake[];
    recentlyDrilledConceptIds: string[];
    dueCardCount: number;
  };
  /** The work since then, which completes them. */
  today: {
    results: ExamResult[];
    responses: Pick<Response, 'questionId' | 'conceptId' | 'drillSessionId'>[];
    reviewedDueCardCount: number;
  };
}

export type PlanTask = { isComplete: boolean } & (
  | { kind: 'exam'; form: ExamForm; daysSinceLastExam: number | null }
  | { kind: 'mistakes'; questionCount: number; dueCount: number; estimatedMin: number }
  | {
      kind: 'drill';
      mastery: ConceptMastery;
      pointsBelowTarget: number | null;
      estimatedMin: number;
    }
  | {
      kind: 'cards';
      cardCount: number;
      dueCount: number;
      estimatedMin: number;
    }
);
