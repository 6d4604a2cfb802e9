import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { UserScope } from '../../services/database/Table';
import { useUserScope } from '../account/UserContext';
import { RECORDS_QUERY_KEY } from './queryClient';

const CLOCK_REFRESH_INTERVAL_MS = 30_000;

interface RecordQueryOptions {
  /** Refreshes periodically, for results such as due counts that change with time alone. */
  dependsOnClock?: boolean;
}

/** Reads the current user's records, and stays current while its screen is focused. */
export function useRecordQuery<Data>(
  key: unknown[],
  read: (scope: UserScope) => Promise<Data>,
  { dependsOnClock }: RecordQueryOptions = {},
) {
  const scope = useUserScope();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, scope.userId, ...key],
    queryFn: () => read(scope),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    ...(dependsOnClock && {
      staleTime: CLOCK_REFRESH_INTERVAL_MS,
      refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
    }),
  });
}

/** Reads once for this component, for a screen that then owns the state, such as an open exam. */
export function useSnapshotQuery<Data>(read: (scope: UserScope) => Promise<Data>) {
  const scope = useUserScope();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => read(scope),
    gcTime: 0,
    structuralSharing: false,
  });
}
