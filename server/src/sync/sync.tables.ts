import type {
  Attempt,
  Card,
  CardReview,
  Deck,
  DrillSession,
  Response,
  SectionScore,
  Tombstone,
  UserRecord,
} from './record.dto.js';
import type { Entity } from './sync.dto.js';

type ColumnType =
  | 'bigint'
  | 'boolean'
  | 'date'
  | 'integer'
  | 'real'
  | 'text'
  | 'timestamptz'
  | 'timestamptz[]'
  | 'uuid';

export interface SyncTable {
  name: string;
  /** The SQL type of each field of the record. Its column has the same name in snake case. */
  fields: Record<string, ColumnType>;
}

/** The type parameter makes a missing or unknown field a compile error. */
function defineTable<Row>(name: string, fields: Record<keyof Row, ColumnType>): SyncTable {
  return { name, fields };
}

export const SYNC_TABLES: Record<Entity, SyncTable> = {
  user: defineTable<UserRecord>('user_records', {
    targetScore: 'integer',
    testDate: 'date',
    createdAt: 'timestamptz',
  }),
  attempts: defineTable<Attempt>('attempts', {
    id: 'uuid',
    kind: 'text',
    formId: 'text',
    subject: 'text',
    timed: 'boolean',
    timeMultiplier: 'real',
    includesScience: 'boolean',
    state: 'text',
    currentSection: 'integer',
    sectionStartedAt: 'timestamptz[]',
    sectionSubmittedAt: 'timestamptz[]',
    startedAt: 'timestamptz',
    completedAt: 'timestamptz',
    compositeScore: 'integer',
  }),
  sectionScores: defineTable<SectionScore>('section_scores', {
    id: 'uuid',
    attemptId: 'uuid',
    subject: 'text',
    raw: 'integer',
    scaled: 'integer',
    scoredQuestionCount: 'integer',
    timeUsedSec: 'integer',
  }),
  responses: defineTable<Response>('responses', {
    id: 'uuid',
    attemptId: 'uuid',
    drillSessionId: 'uuid',
    questionId: 'text',
    conceptId: 'text',
    subject: 'text',
    questionIndex: 'integer',
    chosenIndex: 'integer',
    isCorrect: 'boolean',
    flagged: 'boolean',
    timeSpentMs: 'integer',
    answeredAt: 'timestamptz',
  }),
  drillSessions: defineTable<DrillSession>('drill_sessions', {
    id: 'uuid',
    conceptId: 'text',
    startedAt: 'timestamptz',
    endedAt: 'timestamptz',
  }),
  decks: defineTable<Deck>('decks', {
    id: 'uuid',
    name: 'text',
    subject: 'text',
    updatedAt: 'timestamptz',
  }),
  cards: defineTable<Card>('cards', {
    id: 'uuid',
    originalCardId: 'uuid',
    deckId: 'uuid',
    sourceCardId: 'text',
    frontText: 'text',
    frontImageUri: 'text',
    frontAudioUri: 'text',
    frontAudioSec: 'integer',
    backText: 'text',
    backImageUri: 'text',
    backAudioUri: 'text',
    backAudioSec: 'integer',
    order: 'bigint',
    updatedAt: 'timestamptz',
  }),
  cardReviews: defineTable<CardReview>('card_reviews', {
    id: 'uuid',
    cardId: 'text',
    result: 'text',
    reviewedAt: 'timestamptz',
  }),
  tombstones: defineTable<Tombstone>('tombstones', { entity: 'text', id: 'uuid' }),
};
