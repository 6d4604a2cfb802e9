import type { ReactNode } from 'react';
import { QueryPlaceholder, type QueryState } from '../molecules/QueryContent';
import type { ScreenHeaderProps } from '../molecules/ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The header of the loading and retry states. */
  header: ScreenHeaderProps;
  children: (data: Data) => ReactNode;
}

/** Shows a loading or retry screen until `query` has the data for the real one. */
export function QueryScreen<Data>({ query, header, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScrollScreen header={header}>
      <QueryPlaceholder query={query} />
    </ScrollScreen>
  );
}
