import { SerialQueue } from '../utils/SerialQueue';
import { Store } from '../utils/Store';
import type { KeyValueStore } from './types';

export async function readJson<Value>(
  keyValueStore: KeyValueStore,
  key: string,
): Promise<Value | null> {
  return JSON.parse((await keyValueStore.getItem(key)) ?? 'null');
}

/** A store that is saved as one JSON value. Its state changes only after the write succeeds. */
export class PersistedStore<State extends object> extends Store<State> {
  private readonly writeQueue = new SerialQueue();

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly key: string,
    initialState: State,
  ) {
    super(initialState);
  }

  static async loadStore<State extends object>(
    keyValueStore: KeyValueStore,
    key: string,
    defaults: State,
  ) {
    const savedState = await readJson<State>(keyValueStore, key);
    return new PersistedStore<State>(keyValueStore, key, { ...defaults, ...savedState });
  }

  updateState(getChanges: (state: State) => Partial<State>): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const nextState = { ...this.getState(), ...getChanges(this.getState()) };
      await this.keyValueStore.setItem(this.key, JSON.stringify(nextState));
      this.setState(nextState);
    });
  }
}
