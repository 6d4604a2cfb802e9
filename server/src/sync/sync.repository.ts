import { Injectable } from '@nestjs/common';
import { DatabaseService, type Transaction } from '../database/database.service.js';
import { createEmptyChangeSet, listRows } from './change-set.util.js';
import {
  DELETABLE_ENTITIES,
  type DrillSession,
  type Tombstone,
  type UserRecord,
} from './record.dto.js';
import type { ChangeSet } from './sync.dto.js';
import {
  SELECT_CHANGES,
  SELECT_ENDED_DRILL_SESSIONS,
  SELECT_USER_RECORD,
  UPSERT_STATEMENTS,
} from './sync.statements.js';
import { SYNC_TABLES } from './sync.tables.js';

/** The change numbers after `start` and up to `end`, in the database's current `epoch`. */
export interface ChangeRange {
  epoch: string;
  start: number;
  end: number;
}

type ChangesRow = Omit<ChangeSet, 'user'> & { user: UserRecord[] };

// Change numbers are cast to float8 because pg returns bigint as a string.
@Injectable()
export class SyncRepository {
  constructor(private readonly database: DatabaseService) {}

  /**
   * Reserves `changeCount` change numbers, or returns null if the account does not exist. The row
   * lock lasts until `transaction` ends, so an account's changes commit in the order of their numbers.
   */
  async reserveRange(
    transaction: Transaction,
    accountId: string,
    changeCount: number,
  ): Promise<ChangeRange | null> {
    const rows = await transaction.query<ChangeRange>(
      `UPDATE accounts SET last_change_number = last_change_number + $2 WHERE id = $1
       RETURNING (SELECT epoch FROM database_epoch),
         (last_change_number - $2)::float8 AS "start", last_change_number::float8 AS "end"`,
      [accountId, changeCount],
    );
    return rows.at(0) ?? null;
  }

  /** Returns what reserving zero change numbers would, without a lock or a write. */
  async findEmptyRange(accountId: string): Promise<ChangeRange | null> {
    const rows = await this.database.query<ChangeRange>(
      `SELECT (SELECT epoch FROM database_epoch),
         last_change_number::float8 AS "start", last_change_number::float8 AS "end"
       FROM accounts WHERE id = $1`,
      [accountId],
    );
    return rows.at(0) ?? null;
  }

  /** Returns the rows whose change number is after `start` and up to `end`. */
  async findChanges(accountId: string, start: number, end: number): Promise<ChangeSet> {
    if (start === end) {
      return createEmptyChangeSet();
    }
    const [row] = await this.database.query<ChangesRow>(SELECT_CHANGES, [accountId, start, end]);
    return { ...row, user: row.user.at(0) ?? null };
  }

  async findUserRecord(accountId: string): Promise<UserRecord | null> {
    const [row] = await this.database.query<{ records: UserRecord[] }>(SELECT_USER_RECORD, [
      accountId,
    ]);
    return row.records.at(0) ?? null;
  }

  /** Returns the members of `candidates` that are stored. */
  async findTombstones(
    transaction: Transaction,
    accountId: string,
    candidates: Tombstone[],
  ): Promise<Tombstone[]> {
    if (candidates.length === 0) {
      return [];
    }
    // LATERAL with LIMIT forces one primary key lookup per candidate. A join could instead scan
    // all of the account's tombstones, which grow with its history.
    return transaction.query<Tombstone>(
      `SELECT stored.entity, stored.id
       FROM json_to_recordset($2) AS candidate (entity text, id uuid),
         LATERAL (
           SELECT entity, id FROM tombstones
           WHERE account_id = $1 AND id = candidate.id AND entity = candidate.entity LIMIT 1
         ) AS stored`,
      [accountId, JSON.stringify(candidates)],
    );
  }

  async findEndedDrillSessions(
    transaction: Transaction,
    accountId: string,
    ids: string[],
  ): Promise<DrillSession[]> {
    if (ids.length === 0) {
      return [];
    }
    const [row] = await transaction.query<{ records: DrillSession[] }>(
      SELECT_ENDED_DRILL_SESSIONS,
      [accountId, ids],
    );
    return row.records;
  }

  /** Numbers the rows consecutively after `start`, and writes each table in one statement. */
  async upsertChanges(
    transaction: Transaction,
    accountId: string,
    changes: ChangeSet,
    start: number,
  ): Promise<void> {
    let lastChangeNumber = start;
    for (const { entity, sql } of UPSERT_STATEMENTS) {
      const rows = listRows(changes, entity);
      if (rows.length > 0) {
        await transaction.query(sql, [accountId, lastChangeNumber, JSON.stringify(rows)]);
        lastChangeNumber += rows.length;
      }
    }
  }

  /** Deletes the rows that `tombstones` name. */
  async deleteRows(
    transaction: Transaction,
    accountId: string,
    tombstones: Tombstone[],
  ): Promise<void> {
    for (const entity of DELETABLE_ENTITIES) {
      const ids = tombstones.filter(tombstone => tombstone.entity === entity).map(({ id }) => id);
      if (ids.length > 0) {
        await transaction.query(
          `DELETE FROM ${SYNC_TABLES[entity].name} WHERE account_id = $1 AND id = ANY($2)`,
          [accountId, ids],
        );
      }
    }
  }
}
