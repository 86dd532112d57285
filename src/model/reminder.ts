import type { IsoDate } from './dates';

/** A notification to show on `date`. The same reminder has the same `id` in every computation. */
export interface Reminder {
  id: string;
  date: IsoDate;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: { name: string; params?: Record<string, string> };
}
