import { useSyncExternalStore } from 'react';
import type { Store } from '../utils/Store';

/** Re-renders when the selected value changes. `select` must not build a new object. */
export function useStore<State, Value>(
  store: Store<State>,
  select: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
