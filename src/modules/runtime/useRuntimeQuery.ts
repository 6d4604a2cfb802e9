import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import type { Services } from '../../services/types';
import { retryPendingDeletions } from '../account/deletion';
import { finishPendingSignIn } from '../account/signIn';
import { findCurrentUser } from '../account/users';
import { createRuntime, type Runtime } from './createRuntime';
import { invalidateRecords } from './queryClient';

async function startRuntime(services: Services): Promise<Runtime> {
  const runtime = await createRuntime(services);
  await finishPendingSignIn(runtime).catch(services.reporter.recordError);
  const deletion = retryPendingDeletions(runtime).catch(services.reporter.recordError);
  // Startup awaits the retry, unless the current user is a guest.
  if (!findCurrentUser(runtime.userStore.getState())?.isGuest) {
    await deletion;
  }
  return runtime;
}

/** Opens the runtime, and then handles the foreground and reconnect events that concern it. */
export function useRuntimeQuery() {
  const services = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['runtime'],
    queryFn: () => startRuntime(services),
    structuralSharing: false,
  });
  const runtime = query.data;

  useEffect(() => {
    if (runtime) {
      return services.networkStatus.addReconnectListener(() =>
        retryPendingDeletions(runtime).then(
          () => invalidateRecords(queryClient),
          services.reporter.recordError,
        ),
      );
    }
  }, [queryClient, runtime, services]);

  // The date or the time zone may have changed in the background.
  useAppStateChange(isActive => isActive && invalidateRecords(queryClient));

  return query;
}
