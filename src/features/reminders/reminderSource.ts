import type { Reader } from '../../db/reader';
import type { IsoDate } from '../../model/dates';
import type { Reminder } from '../../model/reminder';

/** Lists one feature's reminders that fall on `today` or later. */
export type ReminderSource = (reader: Reader, today: IsoDate) => Promise<Reminder[]>;
