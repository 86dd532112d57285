import type { Device } from '../device/device';
import type { Database } from './database';

/** The first parameter of every action. */
export interface AppContext {
  database: Database;
  device: Device;
}
