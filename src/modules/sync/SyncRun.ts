import { hasErrorCode } from '../../services/api/ApiError';
import type { SyncResponse, UserRecord } from '../../services/api/types';
import type { UserScope } from '../../services/database/Table';
import { cardsTable } from '../../services/database/tables';
import type { SqlStatement } from '../../services/database/types';
import { getCurrentTimestamp } from '../../utils/time';
import { isTokenExpired, readToken, saveToken } from '../account/tokens';
import { findUser, updateUser, type User } from '../account/users';
import { deleteUnreferencedMedia } from '../media/mediaCleanup';
import {
  buildTransferCompletion,
  getCardMediaFileNames,
  listMediaTransfers,
  type MediaTransfer,
} from '../media/mediaRepository';
import type { Runtime } from '../runtime/createRuntime';
import { countChanges, getTombstoneIds } from './entities';
import {
  buildAcknowledgements,
  buildFullUpload,
  listOutboxEntries,
  readOutboxChanges,
  type OutboxEntry,
} from './outbox';
import { buildPulledChanges } from './pulledChanges';
import { readSyncState, saveSyncState, type SyncState } from './syncState';

/** The server accepts 500 changes, and the User record counts as one. */
const PUSH_PAGE_SIZE = 499;

/** Thrown when the user who started a sync has signed out or been deleted. */
export class SyncCanceledError extends Error {
  constructor(userId: string) {
    super(`Sync canceled: the token of userId ${userId} was removed or replaced`);
  }
}

interface SyncObserver {
  /** The outbox revisions and media files that the server rejected, which later runs skip. */
  rejectedRevisions: Set<number>;
  rejectedFileNames: Set<string>;
  /** Uploads that exceeded the quota and downloads that got a 404, skipped until a retry. */
  deferredFileNames: Record<MediaTransfer['direction'], Set<string>>;
  onRecordsPulled(recordCount: number): void;
  onMediaDownloaded(completedCount: number, totalCount: number): void;
}

function toUserRecord({ targetScore, testDate, createdAt }: User): UserRecord {
  return { targetScore, testDate, createdAt };
}

/** One complete exchange with the server: uploads, record pages, then downloads. */
export class SyncRun {
  private transferError: unknown = null;

  constructor(
    private readonly runtime: Runtime,
    private readonly scope: UserScope,
    private token: string,
    private readonly observer: SyncObserver,
  ) {}

  /** Throws if a request fails. A full media quota and rejected rows are reported in the result. */
  async executeSync() {
    // An expired token would send a whole file only to get a 401. The device clock can be wrong,
    // so the records are still sent, and the files follow if the server accepts them.
    const isExpired = isTokenExpired(this.token, Date.now());
    if (!isExpired) {
      await this.uploadMedia();
    }
    const isEpochChanged = await this.exchangeRecords();
    if (isExpired || isEpochChanged) {
      await this.uploadMedia();
    }
    await this.downloadMedia();
    if (this.transferError) {
      throw this.transferError;
    }
    const lastBackupAt = getCurrentTimestamp();
    await this.updateSyncState({ lastBackupAt });
    const remainingEntries = await listOutboxEntries(this.scope, 0, PUSH_PAGE_SIZE);
    const hasRejectedRows = remainingEntries.some(entry =>
      this.observer.rejectedRevisions.has(entry.revision),
    );
    const remainingUploads = await listMediaTransfers(this.scope, 'upload');
    const hasRejectedFiles = remainingUploads.some(({ fileName }) =>
      this.observer.rejectedFileNames.has(fileName),
    );
    const isQuotaExceeded = remainingUploads.some(({ fileName }) =>
      this.observer.deferredFileNames.upload.has(fileName),
    );
    return { lastBackupAt, isQuotaExceeded, hasRejections: hasRejectedRows || hasRejectedFiles };
  }

  /** Returns whether a sign-out, sign-in or deletion has removed or replaced this run's token. */
  async isCanceled(): Promise<boolean> {
    return (await readToken(this.runtime.services.tokenStore, this.scope.userId)) !== this.token;
  }

  /** Runs `task` exclusively of other writes, unless this run is canceled. */
  private commitIfActive(task: () => Promise<SqlStatement[] | void>): Promise<void> {
    return this.scope.database.runTransaction(async () => {
      if (await this.isCanceled()) {
        throw new SyncCanceledError(this.scope.userId);
      }
      return (await task()) ?? [];
    });
  }

  private updateSyncState(changes: Partial<SyncState>): Promise<void> {
    const { keyValueStore } = this.runtime.services;
    const { userId } = this.scope;
    return this.commitIfActive(async () =>
      saveSyncState(keyValueStore, userId, {
        ...(await readSyncState(keyValueStore, userId)),
        ...changes,
      }),
    );
  }

  /** Pushes and pulls pages until both sides are empty. Returns whether the server was reset. */
  private async exchangeRecords(): Promise<boolean> {
    let isEpochChanged = false;
    let hasMore = true;
    let lastRevision = 0;
    let entries = await listOutboxEntries(this.scope, lastRevision, PUSH_PAGE_SIZE);
    while (hasMore || entries.length > 0) {
      const response = await this.exchangePage(
        entries.filter(entry => !this.observer.rejectedRevisions.has(entry.revision)),
      );
      isEpochChanged ||= response.isEpochChanged;
      hasMore = response.hasMore || response.isEpochChanged;
      lastRevision = entries.at(-1)?.revision ?? lastRevision;
      entries = await listOutboxEntries(this.scope, lastRevision, PUSH_PAGE_SIZE);
    }
    return isEpochChanged;
  }

  private async exchangePage(entries: OutboxEntry[]): Promise<SyncResponse> {
    const { services, userStore } = this.runtime;
    const user = findUser(userStore.getState(), this.scope.userId);
    const pushedUser = user && user.revision > user.syncedRevision ? user : null;
    const { cursor } = await readSyncState(services.keyValueStore, this.scope.userId);
    const changes = {
      ...(await readOutboxChanges(this.scope, entries)),
      user: pushedUser && toUserRecord(pushedUser),
    };

    const response = await services.apiClient.syncChanges(this.token, { cursor, changes });

    await this.applyRecords(entries, response);
    await this.applyUser(pushedUser, response);
    await this.updateSyncState({ cursor: response.cursor });
    await this.renewToken(response.token);
    this.observer.onRecordsPulled(countChanges(response.changes));
    return response;
  }

  private async applyRecords(entries: OutboxEntry[], response: SyncResponse): Promise<void> {
    const isRejected = (entry: OutboxEntry) =>
      response.rejections.some(
        ({ entity, id }) => entity === entry.entity && id === entry.recordId,
      );
    entries
      .filter(isRejected)
      .forEach(entry => this.observer.rejectedRevisions.add(entry.revision));
    const deletedCards = await cardsTable.findRecordsInList(
      this.scope,
      'id IN',
      getTombstoneIds(response.changes, 'cards'),
    );

    await this.commitIfActive(async () => [
      ...buildAcknowledgements(
        this.scope,
        entries.filter(entry => !isRejected(entry)),
      ),
      ...(response.isEpochChanged ? buildFullUpload(this.scope.userId) : []),
      ...(await buildPulledChanges(this.scope, response.changes)),
    ]);
    await deleteUnreferencedMedia(
      this.runtime.services,
      this.scope,
      deletedCards.flatMap(getCardMediaFileNames),
    );
  }

  private async applyUser(pushedUser: User | null, response: SyncResponse): Promise<void> {
    if (!pushedUser && !response.changes.user && !response.isEpochChanged) {
      return;
    }
    await updateUser(this.runtime.userStore, this.scope.userId, user => {
      const syncedRevision = pushedUser?.revision ?? user.syncedRevision;
      const revision = response.isEpochChanged ? user.revision + 1 : user.revision;
      const pulledUser = revision === syncedRevision ? response.changes.user : null;
      return { ...pulledUser, revision, syncedRevision };
    });
  }

  private async renewToken(token: string | null): Promise<void> {
    if (token) {
      await this.commitIfActive(() =>
        saveToken(this.runtime.services.tokenStore, this.scope.userId, token),
      );
      this.token = token;
    }
  }

  private async uploadMedia(): Promise<void> {
    const { apiClient, mediaStore } = this.runtime.services;
    await this.runTransfers('upload', async ({ fileName }) => {
      if (await mediaStore.getUri(fileName)) {
        await apiClient.uploadMedia(this.token, await mediaStore.createUploadBody(fileName));
      }
    });
  }

  private async downloadMedia(): Promise<void> {
    const { apiClient, mediaStore } = this.runtime.services;
    await this.runTransfers('download', async ({ fileName }, index, totalCount) => {
      if (!(await mediaStore.getUri(fileName))) {
        const bytes = await apiClient.downloadMedia(this.token, fileName);
        await this.commitIfActive(() => mediaStore.writeFile(fileName, bytes));
        this.observer.onMediaDownloaded(index + 1, totalCount);
      }
    });
  }

  /** A failed transfer stays queued and does not block the records. */
  private async runTransfers(
    direction: MediaTransfer['direction'],
    transferFile: (transfer: MediaTransfer, index: number, totalCount: number) => Promise<void>,
  ): Promise<void> {
    const { rejectedFileNames } = this.observer;
    const deferredFileNames = this.observer.deferredFileNames[direction];
    const transfers = (await listMediaTransfers(this.scope, direction)).filter(
      ({ fileName }) => !rejectedFileNames.has(fileName) && !deferredFileNames.has(fileName),
    );
    for (const [index, transfer] of transfers.entries()) {
      try {
        await transferFile(transfer, index, transfers.length);
        await this.commitIfActive(async () => [buildTransferCompletion(this.scope, transfer)]);
      } catch (error) {
        if (hasErrorCode(error, 'unsupported_media', 'payload_too_large')) {
          rejectedFileNames.add(transfer.fileName);
        } else if (hasErrorCode(error, 'not_found')) {
          // A file that another device has yet to upload is not a failure of this backup.
          deferredFileNames.add(transfer.fileName);
        } else if (hasErrorCode(error, 'media_quota_exceeded')) {
          transfers.slice(index).forEach(({ fileName }) => deferredFileNames.add(fileName));
          return;
        } else {
          this.transferError = error;
          return;
        }
      }
    }
  }
}
