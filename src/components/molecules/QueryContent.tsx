import type { ReactNode } from 'react';
import { Skeleton } from '../atoms/Skeleton';
import { ErrorState } from './ErrorState';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** The loading or retry state of a query that has no data. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }) {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <Skeleton />;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  return query.data === undefined || query.isError ? (
    <QueryPlaceholder query={query} />
  ) : (
    children(query.data)
  );
}
