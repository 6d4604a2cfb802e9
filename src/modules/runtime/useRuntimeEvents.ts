import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { retryPendingDeletions } from '../account/deletion';
import type { Runtime } from './createRuntime';
import { invalidateRecords } from './queryClient';

/** Retries pending deletions on reconnect, and refreshes record queries on foreground. */
export function useRuntimeEvents(runtime: Runtime | undefined): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (runtime) {
      const { networkStatus, reporter } = runtime.services;
      return networkStatus.addReconnectListener(() =>
        retryPendingDeletions(runtime).then(
          () => invalidateRecords(queryClient),
          reporter.recordError,
        ),
      );
    }
  }, [queryClient, runtime]);

  // The date or the time zone may have changed in the background.
  useAppStateChange(isActive => isActive && invalidateRecords(queryClient));
}
