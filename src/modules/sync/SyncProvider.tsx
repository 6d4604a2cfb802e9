import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useUserScope } from '../account/UserContext';
import { invalidateRecords } from '../runtime/queryClient';
import { useRuntime } from '../runtime/RuntimeContext';
import { SyncContext } from './SyncContext';
import { SyncEngine, type SyncOutcome } from './SyncEngine';
import { SYNC_FAILURE_MESSAGES } from './syncMessages';

/** Syncs a signed-in user at launch, on foreground and on reconnect. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const scope = useUserScope();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  const engine = useMemo(() => {
    function announceOutcome(outcome: SyncOutcome, announcesFailure: boolean) {
      const failureMessage = SYNC_FAILURE_MESSAGES[outcome];
      if (outcome === 'accountDeleted') {
        showToast({ message: 'This account was deleted from another device.', icon: 'info' });
      } else if (announcesFailure && failureMessage) {
        showToast({ message: failureMessage, tone: 'warning', icon: 'cloudOff' });
      }
    }
    const listener = {
      onDataChanged: () => invalidateRecords(queryClient),
      onOutcome: announceOutcome,
    };
    return scope.isGuest ? null : new SyncEngine(runtime, scope, listener);
  }, [queryClient, runtime, scope, showToast]);

  useEffect(() => {
    engine?.requestSync();
    return runtime.services.networkStatus.addReconnectListener(() =>
      engine?.requestSync({ retriesTransfers: true }),
    );
  }, [engine, runtime]);

  useAppStateChange(isActive => isActive && engine?.requestSync({ retriesTransfers: true }));

  return <SyncContext value={engine}>{children}</SyncContext>;
}
