import { useSyncExternalStore } from 'react';

import type { DevPhone } from './devPhone';

/** `getValue` must return the same reference until the phone's state changes. */
export function usePhoneState<Value>(phone: DevPhone, getValue: () => Value): Value {
  return useSyncExternalStore(phone.subscribeToChanges, getValue);
}
