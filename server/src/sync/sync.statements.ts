// The statements of SyncRepository that derive from SYNC_TABLES, built once at startup.
// Every interpolated identifier is a constant; request data is always a bind parameter.
import { ENTITIES } from './sync.dto.js';
import { type ColumnType, SYNC_TABLES, type SyncTable } from './sync.tables.js';

function getColumnName(field: string): string {
  return `"${field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)}"`;
}

function buildOutputExpression(field: string, type: ColumnType): string {
  const column = getColumnName(field);
  switch (type) {
    case 'timestamptz':
      return `format_timestamp(${column})`;
    case 'timestamptz[]':
      return `format_timestamps(${column})`;
    default:
      return column;
  }
}

/** Selects `records`, a JSON array of the rows of account $1 that satisfy `condition`. */
function buildSelect(table: SyncTable, condition: string): string {
  const outputs = Object.entries(table.fields).map(
    ([field, type]) => `${buildOutputExpression(field, type)} AS "${field}"`,
  );
  return `
    SELECT coalesce(json_agg(record), '[]') AS records
    FROM (
      SELECT ${outputs.join(', ')} FROM ${table.name} WHERE account_id = $1 AND ${condition}
    ) AS record`;
}

/**
 * Writes the JSON array $3 to account $1 with consecutive change numbers after $2.
 * A row that equals the stored one keeps its change number, so other devices do not pull it again.
 */
function buildUpsert(table: SyncTable): string {
  const definitions = Object.entries(table.fields).map(([field, type]) => `"${field}" ${type}`);
  const columns = Object.keys(table.fields).map(getColumnName);
  const storedValues = columns.map(column => `stored.${column}`).join(', ');
  const pushedValues = columns.map(column => `excluded.${column}`).join(', ');
  return `
    INSERT INTO ${table.name} AS stored (account_id, change_number, ${columns.join(', ')})
    SELECT $1, $2 + row_number() OVER (), pushed.*
    FROM json_to_recordset($3) AS pushed (${definitions.join(', ')})
    ON CONFLICT ON CONSTRAINT ${table.name}_pkey DO UPDATE
    SET (change_number, ${columns.join(', ')}) = (excluded.change_number, ${pushedValues})
    WHERE (${storedValues}) IS DISTINCT FROM (${pushedValues})`;
}

/** Selects one column per entity, with the changes of account $1 after $2 and up to $3. */
function buildSelectChanges(): string {
  const condition = 'change_number > $2 AND change_number <= $3';
  const outputs = ENTITIES.map(
    entity => `(${buildSelect(SYNC_TABLES[entity], condition)}) AS "${entity}"`,
  );
  return `SELECT ${outputs.join(', ')}`;
}

export const UPSERT_STATEMENTS = ENTITIES.map(entity => ({
  entity,
  sql: buildUpsert(SYNC_TABLES[entity]),
}));

export const SELECT_CHANGES = buildSelectChanges();

export const SELECT_USER_RECORD = buildSelect(SYNC_TABLES.user, 'true');

export const SELECT_ENDED_DRILL_SESSIONS = buildSelect(
  SYNC_TABLES.drillSessions,
  'id = ANY($2) AND ended_at IS NOT NULL',
);
