import { z } from 'zod';
import { cursorSchema } from './cursor.schema.js';
import {
  attemptSchema,
  cardReviewSchema,
  cardSchema,
  deckSchema,
  drillSessionSchema,
  responseSchema,
  sectionScoreSchema,
  tombstoneSchema,
  userRecordSchema,
} from './record.dto.js';

const changeSetSchema = z
  .object({
    user: userRecordSchema.nullable(),
    attempts: z.array(attemptSchema),
    sectionScores: z.array(sectionScoreSchema),
    responses: z.array(responseSchema),
    drillSessions: z.array(drillSessionSchema),
    decks: z.array(deckSchema),
    cards: z.array(cardSchema),
    cardReviews: z.array(cardReviewSchema),
    tombstones: z.array(tombstoneSchema),
  })
  .meta({ id: 'ChangeSet' });

const entitySchema = changeSetSchema.keyof().meta({ id: 'Entity' });

export const ENTITIES = entitySchema.options;

const rejectionSchema = z
  .object({
    entity: entitySchema,
    id: z.string().describe('The id as pushed; empty for the user record or a row without an id'),
    reason: z.string(),
  })
  .meta({ id: 'Rejection' });

export const syncRequestSchema = z
  .object({ cursor: cursorSchema.nullable(), changes: changeSetSchema })
  .meta({ id: 'SyncRequest' });

export const syncResponseSchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    isEpochChanged: z.boolean().describe('The server lost data, so the device must upload again'),
    changes: changeSetSchema,
    rejections: z.array(rejectionSchema).describe('Every other pushed row is acknowledged'),
    token: z.string().nullable().describe('A renewed token, when one is due'),
  })
  .meta({ id: 'SyncResponse' });

export type ChangeSet = z.infer<typeof changeSetSchema>;
export type Entity = z.infer<typeof entitySchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** A request whose invalid rows have moved from `changes` to `rejections`. */
export interface ValidatedSyncRequest extends z.infer<typeof syncRequestSchema> {
  rejections: Rejection[];
}
