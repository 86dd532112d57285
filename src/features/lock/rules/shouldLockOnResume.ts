import type { Instant } from '../../../model/dates';

const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  wallTime: Instant;
  monotonicTime: number;
}

/** Uses both clocks: the user can set the wall clock back, and a monotonic one can pause in sleep. */
export function shouldLockOnResume(leftAt: ClockReading, resumedAt: ClockReading): boolean {
  const wallElapsedMs = resumedAt.wallTime - leftAt.wallTime;
  const monotonicElapsedMs = resumedAt.monotonicTime - leftAt.monotonicTime;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
