import { useContext } from 'react';
import { useStore } from '../../hooks/useStore';
import { Store } from '../../utils/Store';
import { SyncContext } from './SyncContext';
import { INITIAL_SYNC_STATUS, type SyncStatus } from './SyncEngine';

const GUEST_STATUS_STORE = new Store(INITIAL_SYNC_STATUS);

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useContext(SyncContext) ?? GUEST_STATUS_STORE, select);
}
