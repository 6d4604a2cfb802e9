import { Injectable, type PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { ApiException } from '../errors/api.exception.js';
import { formatIssues, parseRequestInput } from '../validation/issue.util.js';
import {
  countChanges,
  deduplicateRows,
  deduplicateTombstones,
  listRows,
} from './change-set.util.js';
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
import {
  type Entity,
  type Rejection,
  syncRequestSchema,
  type ValidatedSyncRequest,
} from './sync.dto.js';

const MAX_PUSH_CHANGE_COUNT = 500;

const rowArraySchema = z.array(z.unknown());

const envelopeSchema = syncRequestSchema.extend({
  changes: z.object({
    user: z.looseObject({}).nullable(),
    attempts: rowArraySchema,
    sectionScores: rowArraySchema,
    responses: rowArraySchema,
    drillSessions: rowArraySchema,
    decks: rowArraySchema,
    cards: rowArraySchema,
    cardReviews: rowArraySchema,
    tombstones: rowArraySchema,
  }),
});

const rejectedRowSchema = z.object({ id: z.string() }).catch({ id: '' });

/** Validates the envelope as a whole and the rows one by one, so an invalid row blocks no other. */
@Injectable()
export class SyncRequestPipe implements PipeTransform<unknown, ValidatedSyncRequest> {
  transform(body: unknown): ValidatedSyncRequest {
    const envelope = parseRequestInput(envelopeSchema, body);
    const changeCount = countChanges(envelope.changes);
    if (changeCount > MAX_PUSH_CHANGE_COUNT) {
      throw new ApiException(
        'payload_too_large',
        `changes: must hold at most ${MAX_PUSH_CHANGE_COUNT} rows, got ${changeCount}`,
      );
    }

    const rejections: Rejection[] = [];
    function parseRows<Row>(entity: Entity, schema: z.ZodType<Row>): Row[] {
      const validRows: Row[] = [];
      for (const row of listRows(envelope.changes, entity)) {
        const result = schema.safeParse(row);
        if (result.success) {
          validRows.push(result.data);
        } else {
          const { id } = rejectedRowSchema.parse(row);
          rejections.push({ entity, id, reason: formatIssues(result.error.issues) });
        }
      }
      return validRows;
    }

    // One upsert cannot write the same key twice, so repeated ids are removed here.
    const changes = {
      user: parseRows('user', userRecordSchema).at(0) ?? null,
      attempts: deduplicateRows(parseRows('attempts', attemptSchema)),
      sectionScores: deduplicateRows(parseRows('sectionScores', sectionScoreSchema)),
      responses: deduplicateRows(parseRows('responses', responseSchema)),
      drillSessions: deduplicateRows(parseRows('drillSessions', drillSessionSchema)),
      decks: deduplicateRows(parseRows('decks', deckSchema)),
      cards: deduplicateRows(parseRows('cards', cardSchema)),
      cardReviews: deduplicateRows(parseRows('cardReviews', cardReviewSchema)),
      tombstones: deduplicateTombstones(parseRows('tombstones', tombstoneSchema)),
    };
    return { cursor: envelope.cursor, changes, rejections };
  }
}
