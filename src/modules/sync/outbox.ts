import type { ChangeSet } from '../../services/api/types';
import { createListStatements, createStatement } from '../../services/database/statements';
import { Table, type UserScope } from '../../services/database/Table';
import type { SqlStatement } from '../../services/database/types';
import { USER_MEDIA_SQL } from '../media/mediaRepository';
import {
  createEmptyChangeSet,
  ENTITY_NAMES,
  ENTITY_TABLES,
  type DeletableEntityName,
  type EntityName,
} from './entities';

/** A record that the server lacks. Queueing the record again replaces the entry's `revision`. */
export interface OutboxEntry {
  revision: number;
  entity: EntityName;
  recordId: string;
  isDeletion: boolean;
}

const ENTRY_COLUMNS = { entity: 'scalar', recordId: 'scalar', isDeletion: 'boolean' } as const;
const newEntriesTable = new Table<Omit<OutboxEntry, 'revision'>>('outbox', ENTRY_COLUMNS);
const outboxTable = new Table<OutboxEntry>('outbox', { revision: 'scalar', ...ENTRY_COLUMNS });

const NOT_IN_PROGRESS_CONDITION = `IFNULL(attempt_id, '') NOT IN (SELECT id FROM attempts WHERE state = 'in_progress')`;

/** An exam in progress belongs to one device, so it and its rows upload only when it ends. */
const UPLOAD_CONDITIONS: Record<EntityName, string> = {
  decks: 'deleted = 0',
  cards: 'deleted = 0',
  cardReviews: 'deleted = 0',
  drillSessions: '1',
  responses: NOT_IN_PROGRESS_CONDITION,
  sectionScores: NOT_IN_PROGRESS_CONDITION,
  attempts: `state != 'in_progress'`,
};

function buildEntries(
  scope: UserScope,
  entity: EntityName,
  recordIds: string[],
  isDeletion: boolean,
): SqlStatement[] {
  // A guest's records are queued all at once, at sign-in.
  const entries = scope.isGuest
    ? []
    : recordIds.map(recordId => ({ entity, recordId, isDeletion }));
  return newEntriesTable.buildInserts(scope, entries, 'REPLACE');
}

/** Queues `records` for upload. Commit it together with the write that changed them. */
export function buildUploads(
  scope: UserScope,
  entity: EntityName,
  records: { id: string }[],
): SqlStatement[] {
  return buildEntries(
    scope,
    entity,
    records.map(record => record.id),
    false,
  );
}

function buildUploadsWhere(
  userId: string,
  entity: EntityName,
  condition: string,
  ...parameters: string[]
): SqlStatement {
  return createStatement(
    `INSERT OR REPLACE INTO outbox (user_id, entity, record_id, is_deletion)
      SELECT user_id, ?, id, 0 FROM ${ENTITY_TABLES[entity].name} WHERE user_id = ? AND ${condition}`,
    entity,
    userId,
    ...parameters,
  );
}

/** Queues an ended attempt after its rows, so that no other device shows it without them. */
export function buildAttemptUpload(
  { userId, isGuest }: UserScope,
  attemptId: string,
): SqlStatement[] {
  if (isGuest) {
    return [];
  }
  return [
    buildUploadsWhere(userId, 'responses', 'attempt_id = ?', attemptId),
    buildUploadsWhere(userId, 'sectionScores', 'attempt_id = ?', attemptId),
    buildUploadsWhere(userId, 'attempts', 'id = ?', attemptId),
  ];
}

/** Queues every record and media file of `userId`, for a server that may have none of them. */
export function buildFullUpload(userId: string): SqlStatement[] {
  return [
    ...ENTITY_NAMES.map(entity => buildUploadsWhere(userId, entity, UPLOAD_CONDITIONS[entity])),
    createStatement(
      `INSERT OR IGNORE INTO media_transfers (user_id, file_name, direction)
        SELECT user_id, file_name, 'upload' FROM (${USER_MEDIA_SQL})`,
      userId,
    ),
  ];
}

export function buildPurges(
  scope: UserScope,
  entity: EntityName,
  recordIds: string[],
): SqlStatement[] {
  return createListStatements(
    `DELETE FROM ${ENTITY_TABLES[entity].name} WHERE user_id = ? AND id IN`,
    [scope.userId],
    recordIds,
  );
}

/** Soft-deletes records until the server acknowledges their tombstones. A guest's are purged. */
export function buildDeletions(
  scope: UserScope,
  entity: DeletableEntityName,
  recordIds: string[],
): SqlStatement[] {
  if (scope.isGuest) {
    return buildPurges(scope, entity, recordIds);
  }
  return [
    ...createListStatements(
      `UPDATE ${ENTITY_TABLES[entity].name} SET deleted = 1 WHERE user_id = ? AND id IN`,
      [scope.userId],
      recordIds,
    ),
    ...buildEntries(scope, entity, recordIds, true),
  ];
}

export function listOutboxEntries(
  scope: UserScope,
  afterRevision: number,
  limit: number,
): Promise<OutboxEntry[]> {
  return outboxTable.findRecords(scope, `revision > ? ORDER BY revision LIMIT ${limit}`, [
    afterRevision,
  ]);
}

export async function readOutboxChanges(
  scope: UserScope,
  entries: OutboxEntry[],
): Promise<ChangeSet> {
  const changes = createEmptyChangeSet();
  for (const entity of ENTITY_NAMES) {
    const recordIds = entries
      .filter(entry => entry.entity === entity && !entry.isDeletion)
      .map(entry => entry.recordId);
    Object.assign(changes, {
      [entity]: await ENTITY_TABLES[entity].findRecordsInList(scope, 'id IN', recordIds),
    });
  }
  changes.tombstones = entries
    .filter(entry => entry.isDeletion)
    .map(entry => ({ entity: entry.entity as DeletableEntityName, id: entry.recordId }));
  return changes;
}

/** Clears `entries` and purges their soft-deleted rows. An entry queued again since then stays. */
export function buildAcknowledgements(scope: UserScope, entries: OutboxEntry[]): SqlStatement[] {
  const getDeletedIds = (entity: EntityName) =>
    entries
      .filter(entry => entry.entity === entity && entry.isDeletion)
      .map(entry => entry.recordId);
  return [
    ...createListStatements(
      'DELETE FROM outbox WHERE revision IN',
      [],
      entries.map(entry => entry.revision),
    ),
    ...ENTITY_NAMES.flatMap(entity => buildPurges(scope, entity, getDeletedIds(entity))),
  ];
}
