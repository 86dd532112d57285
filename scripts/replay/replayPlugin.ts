import type { AppContext } from '../../src/db/appContext';
import type { Reader } from '../../src/db/reader';
import type { IsoDate } from '../../src/model/dates';

/** One feature's part of the `replay` script. */
export interface ReplayPlugin {
  /** Keyed by event name. A handler validates `payload`, then calls the app's own actions. */
  eventHandlers: Record<string, (context: AppContext, payload: unknown) => Promise<void>>;
  /** Returns this feature's keys of the summary, from the queries that its screens use. */
  getSummary?: (reader: Reader, today: IsoDate) => Promise<Record<string, unknown>>;
}
