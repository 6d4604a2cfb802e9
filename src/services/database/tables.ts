import type {
  Attempt,
  Card,
  CardReview,
  Deck,
  DrillSession,
  Response,
  SectionScore,
} from '../../types/records';
import { Table } from './Table';

export const attemptsTable = new Table<Attempt>('attempts', {
  id: 'scalar',
  kind: 'scalar',
  formId: 'scalar',
  subject: 'scalar',
  timed: 'boolean',
  timeMultiplier: 'scalar',
  includesScience: 'boolean',
  state: 'scalar',
  currentSection: 'scalar',
  sectionStartedAt: 'json',
  sectionSubmittedAt: 'json',
  startedAt: 'scalar',
  completedAt: 'scalar',
  compositeScore: 'scalar',
});

export const sectionScoresTable = new Table<SectionScore>('section_scores', {
  id: 'scalar',
  attemptId: 'scalar',
  subject: 'scalar',
  raw: 'scalar',
  scaled: 'scalar',
  scoredQuestionCount: 'scalar',
  timeUsedSec: 'scalar',
});

export const responsesTable = new Table<Response>('responses', {
  id: 'scalar',
  attemptId: 'scalar',
  drillSessionId: 'scalar',
  questionId: 'scalar',
  conceptId: 'scalar',
  subject: 'scalar',
  questionIndex: 'scalar',
  chosenIndex: 'scalar',
  isCorrect: 'boolean',
  flagged: 'boolean',
  timeSpentMs: 'scalar',
  answeredAt: 'scalar',
});

export const drillSessionsTable = new Table<DrillSession>('drill_sessions', {
  id: 'scalar',
  conceptId: 'scalar',
  startedAt: 'scalar',
  endedAt: 'scalar',
});

export const decksTable = new Table<Deck>('decks', {
  id: 'scalar',
  name: 'scalar',
  subject: 'scalar',
  updatedAt: 'scalar',
});

export const cardsTable = new Table<Card>('cards', {
  id: 'scalar',
  originalCardId: 'scalar',
  deckId: 'scalar',
  sourceCardId: 'scalar',
  frontText: 'scalar',
  frontImageUri: 'scalar',
  frontAudioUri: 'scalar',
  frontAudioSec: 'scalar',
  backText: 'scalar',
  backImageUri: 'scalar',
  backAudioUri: 'scalar',
  backAudioSec: 'scalar',
  order: 'scalar',
  updatedAt: 'scalar',
});

export const cardReviewsTable = new Table<CardReview>('card_reviews', {
  id: 'scalar',
  cardId: 'scalar',
  result: 'scalar',
  reviewedAt: 'scalar',
});

/** Every table with a `user_id`, for operations on all of a user's rows. */
export const USER_TABLE_NAMES = [
  'attempts',
  'exam_progress',
  'draft_responses',
  'section_scores',
  'responses',
  'drill_sessions',
  'decks',
  'cards',
  'card_reviews',
  'card_schedules',
  'outbox',
  'media_transfers',
];
