import type { StateStorage } from '../fakes/stateStore';

export function createBrowserStorage() {
  let isErased = false;
  const storage: StateStorage = {
    loadValue: (key) => JSON.parse(localStorage.getItem(`phone-${key}`) ?? 'null'),
    saveValue(key, value) {
      if (!isErased) localStorage.setItem(`phone-${key}`, JSON.stringify(value));
    },
  };
  return {
    storage,
    /** Also ignores later writes, so that unfinished work cannot reach the next phone. */
    eraseStorage() {
      isErased = true;
      localStorage.clear();
    },
  };
}
