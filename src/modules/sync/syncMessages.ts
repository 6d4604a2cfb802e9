import { formatCount } from '../../utils/format';
import type { SyncOutcome, SyncStatus } from './SyncEngine';

const BACKUP_PENDING_MESSAGE = 'Saved on this device; will back up later';

export const SYNC_FAILURE_MESSAGES: Partial<Record<SyncOutcome, string>> = {
  pending: BACKUP_PENDING_MESSAGE,
  needsSignIn: BACKUP_PENDING_MESSAGE,
  quotaExceeded: 'Your backup is full. New photos and audio stay on this device.',
};

/** Describes the first sync on a device while it brings data in, and returns null otherwise. */
export function describeRestore({
  lastBackupAt,
  pulledRecordCount,
  mediaProgress,
}: SyncStatus): string | null {
  if (lastBackupAt !== null) {
    return null;
  }
  if (mediaProgress) {
    return `Restoring photos and audio: ${mediaProgress.completedCount} of ${mediaProgress.totalCount}`;
  }
  return pulledRecordCount > 0
    ? `Restoring your backup: ${formatCount(pulledRecordCount, 'item')} so far`
    : null;
}
