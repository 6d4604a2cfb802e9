// The statements of SyncRepository that derive from SYNC_TABLES.
// Every interpolated identifier is a constant; request data is always a bind parameter.
import { DELETABLE_ENTITIES, type Tombstone } from './record.dto.js';
import { ENTITIES, type Entity } from './sync.dto.js';
import { SYNC_TABLES, type SyncTable } from './sync.tables.js';

function getColumnName(field: string): string {
  return `"${field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)}"`;
}

/** Selects `records`, a JSON array of the rows of account $1 that satisfy `condition`. */
function buildSelect(table: SyncTable, condition: string): string {
  return `
    SELECT coalesce(json_agg(record_json), '[]') AS records
    FROM ${table.name} WHERE account_id = $1 AND ${condition}`;
}

/**
 * Builds the CTE that upserts `rowsParameter`, a JSON array of
 * `{ changeNumber, record }`. The typed columns and `record_json` both come from `record`.
 */
function buildUpsert(table: SyncTable, rowsParameter: string): string {
  const definitions = Object.entries(table.fields).map(([field, type]) => `"${field}" ${type}`);
  const columns = ['change_number', 'record_json', ...Object.keys(table.fields).map(getColumnName)];
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  return `
    written_${table.name} AS (
      INSERT INTO ${table.name} (account_id, ${columns.join(', ')})
      SELECT locked_account.id, pushed."changeNumber", pushed.record, fields.*
      FROM locked_account,
        json_to_recordset(${rowsParameter}) AS pushed ("changeNumber" bigint, record json),
        json_to_record(pushed.record) AS fields (${definitions.join(', ')})
      ON CONFLICT ON CONSTRAINT ${table.name}_pkey DO UPDATE SET ${assignments.join(', ')}
    )`;
}

/**
 * Builds the CTE that deletes the rows of `entity` with a tombstone in `tombstonesParameter`.
 * EXISTS is evaluated once, so a push without such a tombstone does not scan the table.
 */
function buildDelete(entity: Tombstone['entity'], tombstonesParameter: string): string {
  const table = SYNC_TABLES[entity];
  const selectIds = `
    SELECT (record ->> 'id')::uuid
    FROM json_to_recordset(${tombstonesParameter}) AS pushed (record json)
    WHERE record ->> 'entity' = '${entity}'`;
  return `
    deleted_${table.name} AS (
      DELETE FROM ${table.name}
      WHERE EXISTS (${selectIds})
        AND account_id = (SELECT id FROM locked_account) AND id = ANY(ARRAY(${selectIds}))
    )`;
}

function buildEntityWrites(entity: Entity, rowsParameter: string): string[] {
  const deletedEntities = entity === 'tombstones' ? DELETABLE_ENTITIES : [];
  return [
    buildUpsert(SYNC_TABLES[entity], rowsParameter),
    ...deletedEntities.map(deletedEntity => buildDelete(deletedEntity, rowsParameter)),
  ];
}

/** Builds the member `entity` of the ChangeSet in SELECT_CHANGES. */
function buildChangeSetMember(entity: Entity): string {
  const records = buildSelect(SYNC_TABLES[entity], 'change_number > $2 AND change_number <= $3');
  return entity === 'user' ? `(${records}) -> 0 AS "user"` : `(${records}) AS "${entity}"`;
}

/**
 * Builds the statement that advances account $1 from change number $2 to $3 under its row lock, and
 * writes one JSON array for each of `entities`, from $4 on. If the account is no longer at $2,
 * `locked_account` is empty and nothing is written.
 */
export function buildWriteChanges(entities: Entity[]): string {
  const writes = entities.flatMap((entity, index) => buildEntityWrites(entity, `$${4 + index}`));
  return `
    WITH locked_account AS (
      UPDATE accounts SET last_change_number = $3 WHERE id = $1 AND last_change_number = $2
      RETURNING id
    ),
    ${writes.join(',')}
    SELECT id FROM locked_account`;
}

/** Selects the ChangeSet of account $1 with the change numbers after $2 and up to $3. */
export const SELECT_CHANGES = `
  SELECT row_to_json(changes)::text AS json
  FROM (SELECT ${ENTITIES.map(buildChangeSetMember).join(', ')}) AS changes`;

// The cardinality test is evaluated once, so a push without drill sessions does not scan the table.
const SELECT_ENDED_DRILL_SESSIONS = buildSelect(
  SYNC_TABLES.drillSessions,
  'cardinality($3::uuid[]) > 0 AND id = ANY($3) AND ended_at IS NOT NULL',
);

// LATERAL with LIMIT forces one primary key lookup per row. A join could instead scan all of the
// account's tombstones, which grow with its history.
const SELECT_TOMBSTONES = `
  SELECT coalesce(json_agg(stored), '[]')
  FROM json_to_recordset($2) AS pushed (entity text, id uuid),
    LATERAL (
      SELECT entity, id FROM tombstones
      WHERE account_id = $1 AND id = pushed.id AND entity = pushed.entity LIMIT 1
    ) AS stored`;

/**
 * Selects the state of account $1, its tombstones among the JSON array $2, and its ended drill
 * sessions among the ids $3. The cast is needed because pg returns bigint as a string.
 */
export const SELECT_ACCOUNT_STATE = `
  SELECT (SELECT epoch FROM database_epoch),
    last_change_number::float8 AS "lastChangeNumber",
    (${SELECT_TOMBSTONES}) AS tombstones,
    (${SELECT_ENDED_DRILL_SESSIONS}) AS "drillSessions"
  FROM accounts WHERE id = $1`;

export const SELECT_USER_RECORD = buildSelect(SYNC_TABLES.user, 'true');
