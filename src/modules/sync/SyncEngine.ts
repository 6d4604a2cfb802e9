import { ApiError } from '../../services/api/ApiError';
import type { UserScope } from '../../services/database/Table';
import { SerialQueue } from '../../utils/SerialQueue';
import { Store } from '../../utils/Store';
import { wipeLocalUser } from '../account/deletion';
import { readToken } from '../account/tokens';
import type { Runtime } from '../runtime/createRuntime';
import { SyncCanceledError, SyncRun } from './SyncRun';
import { readSyncState } from './syncState';

export type SyncOutcome =
  'backedUp' | 'pending' | 'quotaExceeded' | 'needsSignIn' | 'accountDeleted' | 'canceled';

export interface SyncStatus {
  isSyncing: boolean;
  outcome: SyncOutcome | null;
  lastBackupAt: string | null;
  pulledRecordCount: number;
  mediaProgress: { completedCount: number; totalCount: number } | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  outcome: null,
  lastBackupAt: null,
  pulledRecordCount: 0,
  mediaProgress: null,
};

interface SyncListener {
  onDataChanged(): void;
  onOutcome(outcome: SyncOutcome, announcesFailure: boolean): void;
}

/** Runs one user's syncs one at a time, and reports their status. */
export class SyncEngine extends Store<SyncStatus> {
  private readonly queue = new SerialQueue();
  private readonly rejectedRevisions = new Set<number>();
  private readonly rejectedFileNames = new Set<string>();
  private readonly deferredFileNames = { upload: new Set<string>(), download: new Set<string>() };
  private waitingSync: Promise<SyncOutcome> | null = null;
  private waitingSyncAnnouncesFailure = false;
  private waitingSyncRetriesTransfers = false;

  constructor(
    private readonly runtime: Runtime,
    private readonly scope: UserScope,
    private readonly listener: SyncListener,
  ) {
    super(INITIAL_SYNC_STATUS);
  }

  /**
   * Never rejects. Requests that arrive during a sync share the next one. Uploads that exceeded
   * the quota and downloads that got a 404 are skipped unless `retriesTransfers` is set.
   */
  requestSync({ announcesFailure = false, retriesTransfers = false } = {}): Promise<SyncOutcome> {
    this.waitingSyncAnnouncesFailure ||= announcesFailure;
    this.waitingSyncRetriesTransfers ||= retriesTransfers;
    this.waitingSync ??= this.queue.enqueue(() => this.runWaitingSync());
    return this.waitingSync;
  }

  private async runWaitingSync(): Promise<SyncOutcome> {
    const announcesFailure = this.waitingSyncAnnouncesFailure;
    if (this.waitingSyncRetriesTransfers) {
      this.deferredFileNames.upload.clear();
      this.deferredFileNames.download.clear();
    }
    this.waitingSync = null;
    this.waitingSyncAnnouncesFailure = false;
    this.waitingSyncRetriesTransfers = false;

    const outcome = await this.runSync().catch((error): SyncOutcome => {
      this.runtime.services.reporter.recordError(error);
      return 'pending';
    });
    this.setState({ isSyncing: false, outcome, pulledRecordCount: 0, mediaProgress: null });
    this.listener.onOutcome(outcome, announcesFailure);
    return outcome;
  }

  private async runSync(): Promise<SyncOutcome> {
    const { keyValueStore, tokenStore } = this.runtime.services;
    const syncState = await readSyncState(keyValueStore, this.scope.userId);
    this.setState({ isSyncing: true, lastBackupAt: syncState.lastBackupAt });
    const token = await readToken(tokenStore, this.scope.userId);
    if (token === null) {
      return 'needsSignIn';
    }
    const run = this.createRun(token);
    try {
      const { lastBackupAt, isQuotaExceeded, hasRejections } = await run.executeSync();
      this.setState({ lastBackupAt });
      if (isQuotaExceeded) {
        return 'quotaExceeded';
      }
      return hasRejections ? 'pending' : 'backedUp';
    } catch (error) {
      const isCanceled = error instanceof SyncCanceledError || (await run.isCanceled());
      return isCanceled ? 'canceled' : this.handleFailure(error);
    }
  }

  private createRun(token: string): SyncRun {
    return new SyncRun(this.runtime, this.scope, token, {
      rejectedRevisions: this.rejectedRevisions,
      rejectedFileNames: this.rejectedFileNames,
      deferredFileNames: this.deferredFileNames,
      onRecordsPulled: recordCount => {
        if (recordCount > 0) {
          this.setState({ pulledRecordCount: this.getState().pulledRecordCount + recordCount });
          this.listener.onDataChanged();
        }
      },
      onMediaDownloaded: (completedCount, totalCount) => {
        this.setState({ mediaProgress: { completedCount, totalCount } });
        this.listener.onDataChanged();
      },
    });
  }

  private async handleFailure(error: unknown): Promise<SyncOutcome> {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.code === 'account_deleted') {
      await wipeLocalUser(this.runtime, this.scope.userId);
      return 'accountDeleted';
    }
    return error.code === 'unauthorized' ? 'needsSignIn' : 'pending';
  }
}
