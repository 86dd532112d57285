import type { Clock } from '../../src/device/clock';
import type { Instant } from '../../src/model/dates';
import type { StateStore } from './stateStore';

/** Friday 15 January 2027, 10:00 in India. */
export const DEFAULT_START_TIME: Instant = Date.parse('2027-01-15T10:00:00+05:30');

/** Both times are offsets from `getBaseTime`, so a constant `getBaseTime` stops the clock. */
export function createFakeClock(store: StateStore, getBaseTime: () => Instant) {
  const state = store.createState('clock', { wallOffsetMs: 0, monotonicOffsetMs: 0 });
  const clock: Clock = {
    getNow: () => getBaseTime() + state.get().wallOffsetMs,
    getMonotonicTime: () => getBaseTime() + state.get().monotonicOffsetMs,
  };
  return {
    clock,
    setWallTime: (instant: Instant) => state.update({ wallOffsetMs: instant - getBaseTime() }),
    advanceTime: (durationMs: number) =>
      state.update({
        wallOffsetMs: state.get().wallOffsetMs + durationMs,
        monotonicOffsetMs: state.get().monotonicOffsetMs + durationMs,
      }),
  };
}
