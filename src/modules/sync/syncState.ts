import { readJson } from '../../services/PersistedStore';
import type { KeyValueStore } from '../../services/types';

export interface SyncState {
  cursor: string | null;
  lastBackupAt: string | null;
}

function getSyncStateKey(userId: string): string {
  return `sync:${userId}`;
}

export async function readSyncState(
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<SyncState> {
  return (
    (await readJson<SyncState>(keyValueStore, getSyncStateKey(userId))) ?? {
      cursor: null,
      lastBackupAt: null,
    }
  );
}

export function saveSyncState(
  keyValueStore: KeyValueStore,
  userId: string,
  state: SyncState,
): Promise<void> {
  return keyValueStore.setItem(getSyncStateKey(userId), JSON.stringify(state));
}

export function removeSyncState(keyValueStore: KeyValueStore, userId: string): Promise<void> {
  return keyValueStore.removeItem(getSyncStateKey(userId));
}
