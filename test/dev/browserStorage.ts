import type { StateStorage } from '../fakes/stateStore';

export const browserStorage: StateStorage = {
  loadValue: (key) => JSON.parse(localStorage.getItem(`phone-${key}`) ?? 'null'),
  saveValue: (key, value) => localStorage.setItem(`phone-${key}`, JSON.stringify(value)),
};
