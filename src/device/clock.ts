import { toLedgerDate, type Instant, type IsoDate } from '../model/dates';

export interface Clock {
  getNow: () => Instant;
  /** Milliseconds from an arbitrary origin. Changing the phone's time does not affect it. */
  getMonotonicTime: () => number;
}

export function getToday(clock: Clock): IsoDate {
  return toLedgerDate(clock.getNow());
}
