import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { startRuntime } from './startRuntime';
import { useRuntimeEvents } from './useRuntimeEvents';

/** Provides the app's one runtime. */
export function useRuntimeQuery() {
  const services = useServices();
  const query = useQuery({
    queryKey: ['runtime'],
    queryFn: () => startRuntime(services),
    structuralSharing: false,
  });
  useRuntimeEvents(query.data);
  return query;
}
