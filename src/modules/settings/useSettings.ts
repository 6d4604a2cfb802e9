import { useStore } from '../../hooks/useStore';
import { useRuntime } from '../runtime/RuntimeContext';
import { useSaveMutation } from '../runtime/useSaveMutation';
import type { Settings } from './settings';

export function useSettings() {
  const { settingsStore } = useRuntime();
  const settings = useStore(settingsStore, state => state);
  const { saveChanges } = useSaveMutation(
    (changes: Partial<Settings>) => settingsStore.updateState(() => changes),
    { allowsOverlap: true },
  );
  return { settings, updateSettings: saveChanges };
}
