/** Where the fake phone's state survives a restart. Values are JSON. */
export interface StateStorage {
  loadValue: (key: string) => unknown;
  saveValue: (key: string, value: unknown) => void;
}

export interface State<Value> {
  get: () => Value;
  update: (changes: Partial<Value>) => void;
}

export interface StateStore {
  createState: <Value extends object>(key: string, initialValue: Value) => State<Value>;
  /** Returns the unsubscribe function. */
  subscribeToChanges: (listener: () => void) => () => void;
}

/** Without `storage`, the state is kept in memory only. */
export function createStateStore(storage?: StateStorage): StateStore {
  const listeners = new Set<() => void>();
  return {
    createState<Value extends object>(key: string, initialValue: Value): State<Value> {
      let value = { ...initialValue, ...(storage?.loadValue(key) as Partial<Value> | undefined) };
      return {
        get: () => value,
        update(changes) {
          value = { ...value, ...changes };
          storage?.saveValue(key, value);
          for (const listener of listeners) listener();
        },
      };
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
