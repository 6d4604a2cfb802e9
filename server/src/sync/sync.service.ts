import { Injectable } from '@nestjs/common';
import { AccountService } from '../account/account.service.js';
import { type TokenClaims, TokenService } from '../auth/token.service.js';
import { DatabaseService } from '../database/database.service.js';
import { countChanges } from './change-set.util.js';
import {
  addFinalRows,
  type FinalRows,
  listDeletableRows,
  omitOverriddenRows,
} from './conflict.util.js';
import { type Cursor, encodeCursor } from './cursor.schema.js';
import type { ChangeSet, SyncResponse, ValidatedSyncRequest } from './sync.dto.js';
import { type ChangeRange, SyncRepository } from './sync.repository.js';

const MAX_PULL_CHANGE_COUNT = 1000;

interface PushResult {
  /** The change numbers of the push. Every earlier change of the account is committed. */
  range: ChangeRange;
  /** The stored rows that overrode pushed rows. The device's cursor may be past them. */
  finalRows: FinalRows;
}

type Page = Pick<SyncResponse, 'cursor' | 'hasMore' | 'isEpochChanged' | 'changes'>;

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accountService: AccountService,
    private readonly syncRepository: SyncRepository,
    private readonly tokenService: TokenService,
  ) {}

  async syncChanges(claims: TokenClaims, request: ValidatedSyncRequest): Promise<SyncResponse> {
    // The push comes first, so that the page holds no row that the push has replaced.
    const push = await this.pushChanges(claims.accountId, request.changes);
    if (push === null) {
      throw await this.accountService.createMissingAccountException(claims.accountId);
    }
    const page = await this.pullPage(claims.accountId, request.cursor, push);
    return {
      ...page,
      rejections: request.rejections,
      token: this.tokenService.renewTokenIfDue(claims),
    };
  }

  /** Returns null if the account does not exist. */
  private async pushChanges(accountId: string, changes: ChangeSet): Promise<PushResult | null> {
    const repository = this.syncRepository;
    const changeCount = countChanges(changes);
    if (changeCount === 0) {
      const range = await repository.findEmptyRange(accountId);
      return range && { range, finalRows: { tombstones: [], drillSessions: [] } };
    }
    return this.database.runTransaction(async transaction => {
      const range = await repository.reserveRange(transaction, accountId, changeCount);
      if (range === null) {
        return null;
      }
      const deletableRows = listDeletableRows(changes);
      const sessionIds = changes.drillSessions.map(session => session.id);
      const finalRows = {
        tombstones: await repository.findTombstones(transaction, accountId, deletableRows),
        drillSessions: await repository.findEndedDrillSessions(transaction, accountId, sessionIds),
      };
      const acceptedChanges = omitOverriddenRows(changes, finalRows);
      await repository.upsertChanges(transaction, accountId, acceptedChanges, range.start);
      await repository.deleteRows(transaction, accountId, changes.tombstones);
      return { range, finalRows };
    });
  }

  /** Needs no lock: a row that changes concurrently moves past the cursor that this returns. */
  private async pullPage(
    accountId: string,
    cursor: Cursor | null,
    push: PushResult,
  ): Promise<Page> {
    const { range: pushRange, finalRows } = push;
    const { epoch } = pushRange;
    // A cursor past the account's last change reveals a restore that left the epoch unchanged.
    const isEpochChanged =
      cursor !== null && (cursor.epoch !== epoch || cursor.changeNumber > pushRange.start);
    const start = cursor === null || isEpochChanged ? 0 : cursor.changeNumber;
    const finalRowCount = finalRows.tombstones.length + finalRows.drillSessions.length;
    const end = Math.min(start + MAX_PULL_CHANGE_COUNT - finalRowCount, pushRange.start);
    const hasMore = end < pushRange.start;
    const changes = await this.syncRepository.findChanges(accountId, start, end);
    return {
      // The last page moves the cursor past the push, whose rows the device already has.
      cursor: encodeCursor({ epoch, changeNumber: hasMore ? end : pushRange.end }),
      hasMore,
      isEpochChanged,
      changes: addFinalRows(changes, finalRows),
    };
  }
}
