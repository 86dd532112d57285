import { useCallback, useSyncExternalStore } from 'react';

import { getToday } from '../device/clock';
import type { Device } from '../device/device';
import { addDays, getStartOfDay, type IsoDate } from '../model/dates';
import { useAppContext } from './useAppContext';

function subscribeToDateChanges({ clock, lifecycle }: Device, listener: () => void): () => void {
  function startMidnightTimer() {
    return setTimeout(notifyListener, getStartOfDay(addDays(getToday(clock), 1)) - clock.getNow());
  }

  function notifyListener() {
    clearTimeout(timer);
    timer = startMidnightTimer();
    listener();
  }

  let timer = startMidnightTimer();
  // Timers do not run in the background.
  const unsubscribe = lifecycle.subscribeToVisibility(notifyListener);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Today's date in India, updated at midnight and when the app returns to the foreground. */
export function useToday(): IsoDate {
  const { device } = useAppContext();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDateChanges(device, listener),
    [device],
  );
  return useSyncExternalStore(subscribe, () => getToday(device.clock));
}
