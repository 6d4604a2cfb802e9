import { splitIntoChunks } from '../../utils/collections';
import type { Database } from './Database';
import { createListStatements, formatPlaceholders, MAX_LIST_PARAMETER_COUNT } from './statements';
import type { SqlRow, SqlStatement, SqlValue } from './types';

/** The database together with the local user to whom every query and write is restricted. */
export interface UserScope {
  database: Database;
  userId: string;
  isGuest: boolean;
}

type ColumnType = 'scalar' | 'boolean' | 'json';

function toColumnName(fieldName: string): string {
  return `"${fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)}"`;
}

/** Maps records with camelCase fields to a table with snake_case columns and a `user_id`. */
export class Table<Entity extends object> {
  private readonly fieldNames: (keyof Entity & string)[];
  private readonly selectList: string;
  private readonly insertColumns: string[];

  constructor(
    readonly name: string,
    private readonly columnTypes: Record<keyof Entity, ColumnType>,
  ) {
    this.fieldNames = Object.keys(columnTypes) as (keyof Entity & string)[];
    this.selectList = this.fieldNames
      .map(fieldName => `${toColumnName(fieldName)} AS "${fieldName}"`)
      .join(', ');
    this.insertColumns = ['user_id', ...this.fieldNames.map(toColumnName)];
  }

  /** Returns the user's records that match `clause`: a condition, then any ORDER BY or LIMIT. */
  async findRecords(
    scope: UserScope,
    clause = '1',
    parameters: SqlValue[] = [],
  ): Promise<Entity[]> {
    const rows = await scope.database.query(
      `SELECT ${this.selectList} FROM ${this.name} WHERE user_id = ? AND ${clause}`,
      [scope.userId, ...parameters],
    );
    return rows.map(row => this.decodeRow(row));
  }

  async findRecord(
    scope: UserScope,
    clause: string,
    parameters: SqlValue[] = [],
  ): Promise<Entity | null> {
    const records = await this.findRecords(scope, `${clause} LIMIT 1`, parameters);
    return records[0] ?? null;
  }

  /** As `findRecords`, for a `condition` that ends in `IN` and any number of `values`. */
  async findRecordsInList(
    scope: UserScope,
    condition: string,
    values: SqlValue[],
  ): Promise<Entity[]> {
    const chunks = await Promise.all(
      createListStatements(condition, [], values).map(({ sql, parameters }) =>
        this.findRecords(scope, sql, parameters),
      ),
    );
    return chunks.flat();
  }

  buildInserts(
    scope: UserScope,
    records: Entity[],
    onConflict: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
  ): SqlStatement[] {
    const columns = this.insertColumns;
    const rowPlaceholders = formatPlaceholders(columns);
    const rowsPerStatement = Math.floor(MAX_LIST_PARAMETER_COUNT / columns.length);
    return splitIntoChunks(records, rowsPerStatement).map(chunk => ({
      sql: `INSERT OR ${onConflict} INTO ${this.name} (${columns.join(', ')})
        VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
      parameters: chunk.flatMap(record => [scope.userId, ...this.encodeRecord(record)]),
    }));
  }

  private encodeRecord(record: Entity): SqlValue[] {
    return this.fieldNames.map(fieldName =>
      this.columnTypes[fieldName] === 'json'
        ? JSON.stringify(record[fieldName])
        : (record[fieldName] as SqlValue),
    );
  }

  private decodeRow(row: SqlRow): Entity {
    const record: Record<string, unknown> = { ...row };
    for (const fieldName of this.fieldNames) {
      if (this.columnTypes[fieldName] === 'boolean') {
        record[fieldName] = row[fieldName] === 1;
      } else if (this.columnTypes[fieldName] === 'json') {
        record[fieldName] = JSON.parse(String(row[fieldName]));
      }
    }
    return record as Entity;
  }
}
