import { z } from 'zod';
import {
  contentIdSchema,
  dateSchema,
  mediaIdSchema,
  textSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/field.schema.js';

const MAX_SECTION_COUNT = 4;

const subjectSchema = z.enum(['english', 'math', 'reading', 'science']).meta({ id: 'Subject' });
const scaledScoreSchema = z.int().min(1).max(36);
const nonnegativeIntegerSchema = z.int32().min(0);
const cardTextSchema = textSchema.max(500);
const audioSecSchema = z.int().min(0).max(60);

export const userRecordSchema = z
  .object({
    targetScore: scaledScoreSchema,
    testDate: dateSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'UserRecord' });

export const attemptSchema = z
  .object({
    id: uuidSchema,
    kind: z.enum(['full', 'subject']),
    formId: contentIdSchema,
    subject: subjectSchema.nullable(),
    timed: z.boolean(),
    timeMultiplier: z
      .number()
      .refine(multiplier => [1, 1.5, 2].includes(multiplier), 'must be 1, 1.5 or 2')
      .describe('1, 1.5 or 2'),
    includesScience: z.boolean(),
    state: z.enum(['completed', 'abandoned']),
    currentSection: nonnegativeIntegerSchema,
    sectionStartedAt: z.array(timestampSchema).max(MAX_SECTION_COUNT),
    sectionSubmittedAt: z.array(timestampSchema.nullable()).max(MAX_SECTION_COUNT),
    startedAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    compositeScore: scaledScoreSchema.nullable(),
  })
  .meta({ id: 'Attempt' });

export const sectionScoreSchema = z
  .object({
    id: uuidSchema,
    attemptId: uuidSchema,
    subject: subjectSchema,
    raw: nonnegativeIntegerSchema,
    scaled: scaledScoreSchema,
    scoredQuestionCount: nonnegativeIntegerSchema,
    timeUsedSec: nonnegativeIntegerSchema,
  })
  .meta({ id: 'SectionScore' });

export const responseSchema = z
  .object({
    id: uuidSchema,
    attemptId: uuidSchema.nullable(),
    drillSessionId: uuidSchema.nullable(),
    questionId: contentIdSchema,
    conceptId: contentIdSchema,
    subject: subjectSchema,
    questionIndex: nonnegativeIntegerSchema,
    chosenIndex: z.int().min(0).max(4).nullable(),
    isCorrect: z.boolean(),
    flagged: z.boolean(),
    timeSpentMs: z.int32(),
    answeredAt: timestampSchema,
  })
  .refine(
    response => (response.attemptId === null) !== (response.drillSessionId === null),
    'exactly one of attemptId and drillSessionId must be set',
  )
  .meta({ id: 'Response', description: 'Exactly one of attemptId and drillSessionId is set' });

export const drillSessionSchema = z
  .object({
    id: uuidSchema,
    conceptId: contentIdSchema.nullable(),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'DrillSession' });

export const deckSchema = z
  .object({
    id: uuidSchema,
    name: textSchema.min(1).max(60),
    subject: textSchema.max(60),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Deck' });

export const cardSchema = z
  .object({
    id: uuidSchema,
    originalCardId: uuidSchema,
    deckId: uuidSchema,
    sourceCardId: contentIdSchema.nullable(),
    frontText: cardTextSchema,
    frontImageUri: mediaIdSchema.nullable(),
    frontAudioUri: mediaIdSchema.nullable(),
    frontAudioSec: audioSecSchema.nullable(),
    backText: cardTextSchema,
    backImageUri: mediaIdSchema.nullable(),
    backAudioUri: mediaIdSchema.nullable(),
    backAudioSec: audioSecSchema.nullable(),
    order: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Card' });

export const cardReviewSchema = z
  .object({
    id: uuidSchema,
    cardId: contentIdSchema.describe('The originalCardId of a card, or the id of a bundled card'),
    result: z.enum(['knew', 'learning']),
    reviewedAt: timestampSchema,
  })
  .meta({ id: 'CardReview' });

export const DELETABLE_ENTITIES = ['decks', 'cards', 'cardReviews'] as const;

export const tombstoneSchema = z
  .object({ entity: z.enum(DELETABLE_ENTITIES), id: uuidSchema })
  .meta({ id: 'Tombstone' });

export type UserRecord = z.infer<typeof userRecordSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type SectionScore = z.infer<typeof sectionScoreSchema>;
export type Response = z.infer<typeof responseSchema>;
export type DrillSession = z.infer<typeof drillSessionSchema>;
export type Deck = z.infer<typeof deckSchema>;
export type Card = z.infer<typeof cardSchema>;
export type CardReview = z.infer<typeof cardReviewSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
