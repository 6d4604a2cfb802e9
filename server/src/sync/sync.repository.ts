import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';
import { createEmptyChangeSet, listRows } from './change-set.util.js';
import type { FinalRows } from './conflict.util.js';
import type { ChangeRange } from './page.util.js';
import { DELETABLE_ENTITIES, type UserRecord } from './record.dto.js';
import { type ChangeSet, ENTITIES, type Entity } from './sync.dto.js';
import {
  buildWriteChanges,
  SELECT_ACCOUNT_STATE,
  SELECT_CHANGES,
  SELECT_USER_RECORD,
} from './sync.statements.js';

interface AccountState extends FinalRows {
  epoch: string;
  lastChangeNumber: number;
}

@Injectable()
export class SyncRepository {
  private readonly writeStatements = new Map<string, string>();

  constructor(private readonly database: DatabaseService) {}

  /**
   * Reads, in one snapshot, the last change number and the final rows that conflict with `pushed`.
   * Returns null if the account does not exist.
   */
  async findAccountState(accountId: string, pushed: ChangeSet): Promise<AccountState | null> {
    const deletableRows = DELETABLE_ENTITIES.flatMap(entity =>
      pushed[entity].map(({ id }) => ({ entity, id })),
    );
    const sessionIds = pushed.drillSessions.map(session => session.id);
    const rows = await this.database.query<AccountState>(SELECT_ACCOUNT_STATE, [
      accountId,
      JSON.stringify(deletableRows),
      sessionIds,
    ]);
    return rows.at(0) ?? null;
  }

  /**
   * Atomically writes `changes` with the numbers of `range`. Writes nothing and returns false
   * unless the account's last change number is still `range.start`.
   */
  async tryWriteChanges(
    accountId: string,
    changes: ChangeSet,
    range: ChangeRange,
  ): Promise<boolean> {
    // PostgreSQL opens every table and index of a statement, even those that receive no row.
    const entities = ENTITIES.filter(entity => listRows(changes, entity).length > 0);
    let changeNumber = range.start;
    const rowArraysJson = entities.map(entity =>
      JSON.stringify(
        listRows(changes, entity).map(record => ({ changeNumber: ++changeNumber, record })),
      ),
    );
    const rows = await this.database.query(this.getWriteStatement(entities), [
      accountId,
      range.start,
      range.end,
      ...rowArraysJson,
    ]);
    return rows.length > 0;
  }

  /**
   * Returns the ChangeSet of `range` as JSON text. This needs no lock: a row that changes
   * concurrently moves past `range`, where the next pull finds it.
   */
  async findChangesJson(accountId: string, { start, end }: ChangeRange): Promise<string> {
    if (start === end) {
      return JSON.stringify(createEmptyChangeSet());
    }
    const [row] = await this.database.query<{ json: string }>(SELECT_CHANGES, [
      accountId,
      start,
      end,
    ]);
    return row.json;
  }

  async findUserRecord(accountId: string): Promise<UserRecord | null> {
    const [row] = await this.database.query<{ records: UserRecord[] }>(SELECT_USER_RECORD, [
      accountId,
    ]);
    return row.records.at(0) ?? null;
  }

  private getWriteStatement(entities: Entity[]): string {
    const key = entities.join();
    const sql = this.writeStatements.get(key) ?? buildWriteChanges(entities);
    this.writeStatements.set(key, sql);
    return sql;
  }
}
