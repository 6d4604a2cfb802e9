import type { ChangeSet } from '../../services/api/types';
import { createListStatements } from '../../services/database/statements';
import type { UserScope } from '../../services/database/Table';
import { cardReviewsTable } from '../../services/database/tables';
import type { SqlStatement } from '../../services/database/types';
import { buildMediaTransfers, getCardMediaFileNames } from '../media/mediaRepository';
import { buildScheduleUpdates } from '../study/scheduleRepository';
import { ENTITY_NAMES, ENTITY_TABLES, getTombstoneIds, type EntityName } from './entities';
import { buildPurges } from './outbox';

/** The rows of every other entity never change, so a local copy is already current. */
const MUTABLE_ENTITY_NAMES = ['decks', 'drillSessions'] as const;

/** Deletes the rows of `recordIds` that have no outbox entry, so that pulled rows replace them. */
function buildCleanRowDeletions(
  scope: UserScope,
  entity: EntityName,
  recordIds: string[],
): SqlStatement[] {
  const tableName = ENTITY_TABLES[entity].name;
  return createListStatements(
    `DELETE FROM ${tableName} WHERE user_id = ? AND NOT EXISTS (
      SELECT 1 FROM outbox WHERE user_id = ${tableName}.user_id AND entity = ? AND record_id = ${tableName}.id
    ) AND id IN`,
    [scope.userId, entity],
    recordIds,
  );
}

function buildTombstoneDeletions(
  scope: UserScope,
  entity: EntityName,
  recordIds: string[],
): SqlStatement[] {
  return [
    ...buildPurges(scope, entity, recordIds),
    ...createListStatements(
      'DELETE FROM outbox WHERE user_id = ? AND entity = ? AND record_id IN',
      [scope.userId, entity],
      recordIds,
    ),
  ];
}

/** Returns the statements that merge a pulled page. Applying a page twice changes nothing more. */
export async function buildPulledChanges(
  scope: UserScope,
  changes: ChangeSet,
): Promise<SqlStatement[]> {
  const undoneReviews = await cardReviewsTable.findRecordsInList(
    scope,
    'id IN',
    getTombstoneIds(changes, 'cardReviews'),
  );
  return [
    ...MUTABLE_ENTITY_NAMES.flatMap(entity =>
      buildCleanRowDeletions(
        scope,
        entity,
        changes[entity].map(record => record.id),
      ),
    ),
    ...ENTITY_NAMES.flatMap(entity => [
      ...ENTITY_TABLES[entity].buildInserts(scope, changes[entity], 'IGNORE'),
      ...buildTombstoneDeletions(scope, entity, getTombstoneIds(changes, entity)),
    ]),
    ...(await buildScheduleUpdates(scope, changes.cardReviews, undoneReviews)),
    ...buildMediaTransfers(scope, changes.cards.flatMap(getCardMediaFileNames), 'download'),
  ];
}
