import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DocumentStore<Value> {
  state: StoreApi<Value>;
  /** Shows the change at once and persists it. On a write failure it restores the stored value and rejects. */
  updateValue(changes: Partial<Value>): Promise<void>;
}

export function createDocumentStore<Value extends object>(
  initialValue: Value,
  writeValue: (value: Value) => Promise<void>,
): DocumentStore<Value> {
  const state = createStore<Value>(() => initialValue);
  const writeMutex = new Mutex();
  let storedValue = initialValue;

  return {
    state,
    updateValue(changes) {
      state.setState(changes);
      const value = state.getState();
      return writeMutex.runExclusive(async () => {
        try {
          await writeValue(value);
          storedValue = value;
        } finally {
          // A newer update has its own write queued, whose outcome decides the state.
          if (state.getState() === value) state.setState(storedValue, true);
        }
      });
    },
  };
}
