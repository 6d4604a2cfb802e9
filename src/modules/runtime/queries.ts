import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId } from 'react';
import type { UserScope } from '../../services/database/Table';
import { useUserScope } from '../account/UserContext';
import { RECORDS_QUERY_KEY } from './queryClient';

const CLOCK_STALE_TIME_MS = 30_000;
const CLOCK_POLL_INTERVAL_MS = 5000;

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
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const options = {
    queryKey: [RECORDS_QUERY_KEY, scope.userId, ...key],
    queryFn: () => read(scope),
    staleTime: dependsOnClock ? CLOCK_STALE_TIME_MS : Infinity,
  };

  // Focus is read on demand, because `useIsFocused` would re-render each screen that is left.
  const refreshIfStale = useEffectEvent(() => {
    if (navigation.isFocused()) {
      queryClient.prefetchQuery(options);
    }
  });
  useEffect(() => navigation.addListener('focus', () => refreshIfStale()), [navigation]);
  useEffect(() => {
    if (dependsOnClock) {
      const interval = setInterval(() => refreshIfStale(), CLOCK_POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [dependsOnClock]);

  return useQuery({
    ...options,
    enabled: () => navigation.isFocused(),
    placeholderData: keepPreviousData,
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
