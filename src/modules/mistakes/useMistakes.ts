import { useRecordQuery } from '../runtime/queries';
import { listMistakes } from './mistakes';

export function useMistakes() {
  return useRecordQuery(['mistakes'], listMistakes);
}
