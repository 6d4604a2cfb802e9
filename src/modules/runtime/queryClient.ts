import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../../services/api/ApiError';
import type { Reporter } from '../../services/types';
import { DeckImportError } from '../decks/deckText/importLimits';

export const RECORDS_QUERY_KEY = 'records';

/** Marks every query over local records as stale, and refetches those on the focused screen. */
export function invalidateRecords(queryClient: QueryClient): Promise<void> {
  const filter = { queryKey: [RECORDS_QUERY_KEY] };
  // Invalidation alone lets a first fetch finish, with what it read before the write.
  queryClient.cancelQueries(filter);
  return queryClient.invalidateQueries(filter);
}

export function createQueryClient(reporter: Reporter): QueryClient {
  function reportUnexpectedError(error: unknown) {
    if (!(error instanceof ApiError || error instanceof DeckImportError)) {
      reporter.recordError(error);
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    // The data is local, so it is available offline and changes only through a known write.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
