import { useQuery } from '@tanstack/react-query';
import { loadConcept } from '../content/contentPack';
import { useRecordQuery } from '../runtime/queries';
import { loadMastery } from './mastery';

export function useMastery() {
  return useRecordQuery(['mastery'], loadMastery);
}

export function useConcept(conceptId: string) {
  return useQuery({ queryKey: ['concept', conceptId], queryFn: () => loadConcept(conceptId) });
}
