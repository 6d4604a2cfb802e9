import type { Subject } from './content';

/** The records that a student creates. Timestamps are ISO 8601 strings in UTC. */

export type TimeMultiplier = 1 | 1.5 | 2;

export interface Attempt {
  id: string;
  kind: 'full' | 'subject';
  formId: string;
  subject: Subject | null;
  timed: boolean;
  timeMultiplier: TimeMultiplier;
  includesScience: boolean;
  state: 'in_progress' | 'completed' | 'abandoned';
  currentSection: number;
  sectionStartedAt: string[];
  sectionSubmittedAt: (string | null)[];
  startedAt: string;
  completedAt: string | null;
  compositeScore: number | null;
}

export interface SectionScore {
  id: string;
  attemptId: string;
  subject: Subject;
  raw: number;
  scaled: number;
  scoredQuestionCount: number;
  timeUsedSec: number;
}

export interface Response {
  id: string;
  attemptId: string | null;
  drillSessionId: string | null;
  questionId: string;
  conceptId: string;
  subject: Subject;
  /** The position of the question in its section or drill. */
  questionIndex: number;
  chosenIndex: number | null;
  isCorrect: boolean;
  flagged: boolean;
  timeSpentMs: number;
  answeredAt: string;
}

export interface DrillSession {
  id: string;
  /** Null for a retry of mistakes. */
  conceptId: string | null;
  startedAt: string;
  endedAt: string | null;
}

export interface Deck {
  id: string;
  name: string;
  subject: string;
  updatedAt: string;
}

/** An immutable version of a card. The `Uri` fields hold file names in the media directory. */
export interface Card {
  id: string;
  /** The id of the card's first version, which its reviews reference. */
  originalCardId: string;
  deckId: string;
  /** The ready-made card that this card was copied from. */
  sourceCardId: string | null;
  frontText: string;
  frontImageUri: string | null;
  frontAudioUri: string | null;
  frontAudioSec: number | null;
  backText: string;
  backImageUri: string | null;
  backAudioUri: string | null;
  backAudioSec: number | null;
  order: number;
  updatedAt: string;
}

export type ReviewResult = 'knew' | 'learning';

export interface CardReview {
  id: string;
  /** A `Card.originalCardId`, or the id of a ready-made card. */
  cardId: string;
  result: ReviewResult;
  reviewedAt: string;
}
