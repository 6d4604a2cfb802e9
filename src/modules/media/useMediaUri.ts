import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { RECORDS_QUERY_KEY } from '../runtime/queryClient';

/** Returns the URI of a media file: undefined while loading, and null if the file is missing. */
export function useMediaUri(fileName: string): string | null | undefined {
  const { mediaStore } = useServices();
  const query = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'mediaUri', fileName],
    queryFn: () => mediaStore.getUri(fileName),
  });
  return query.isError ? null : query.data;
}
