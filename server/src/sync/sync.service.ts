import { Injectable } from '@nestjs/common';
import { AccountService } from '../account/account.service.js';
import { type TokenClaims, TokenService } from '../auth/token.service.js';
import { countChanges } from './change-set.util.js';
import { resolveConflicts } from './conflict.util.js';
import { selectPage, type PushResult } from './page.util.js';
import type { ChangeSet, SyncResponse, ValidatedSyncRequest } from './sync.dto.js';
import { SyncRepository } from './sync.repository.js';

/** Embeds `changesJson` as is, which saves parsing and serializing up to 1,000 rows. */
function serializeResponse(fields: Omit<SyncResponse, 'changes'>, changesJson: string): string {
  const membersJson = JSON.stringify(fields).slice(1, -1);
  return `{${membersJson},"changes":${changesJson}}`;
}

@Injectable()
export class SyncService {
  constructor(
    private readonly accountService: AccountService,
    private readonly syncRepository: SyncRepository,
    private readonly tokenService: TokenService,
  ) {}

  /** Returns a SyncResponse as JSON text. */
  async syncChanges(claims: TokenClaims, request: ValidatedSyncRequest): Promise<string> {
    // The push comes first, so that the page holds no row that the push has replaced.
    const push = await this.pushChanges(claims.accountId, request.changes);
    const { range, ...pageFields } = selectPage(request.cursor, push);
    const changesJson = await this.syncRepository.findChangesJson(claims.accountId, range);
    const token = this.tokenService.renewTokenIfDue(claims);
    return serializeResponse({ ...pageFields, rejections: request.rejections, token }, changesJson);
  }

  private async pushChanges(accountId: string, pushed: ChangeSet): Promise<PushResult> {
    let result: PushResult | null = null;
    while (result === null) {
      result = await this.tryPushChanges(accountId, pushed);
    }
    return result;
  }

  /** Returns null if another push or the account's deletion commits between its read and write. */
  private async tryPushChanges(accountId: string, pushed: ChangeSet): Promise<PushResult | null> {
    const state = await this.syncRepository.findAccountState(accountId, pushed);
    if (state === null) {
      throw await this.accountService.createMissingAccountException(accountId);
    }
    const { epoch, lastChangeNumber, ...finalRows } = state;
    const changes = resolveConflicts(pushed, finalRows);
    const changeCount = countChanges(changes);
    const range = { start: lastChangeNumber, end: lastChangeNumber + changeCount };
    if (changeCount > 0) {
      const isWritten = await this.syncRepository.tryWriteChanges(accountId, changes, range);
      if (!isWritten) {
        return null;
      }
    }
    const hasConflict = finalRows.tombstones.length > 0 || finalRows.drillSessions.length > 0;
    return { epoch, range, hasConflict };
  }
}
