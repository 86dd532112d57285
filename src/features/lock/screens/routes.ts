import type { RouteTable } from '../../../hooks/navigation';
import { LockSettingsScreen } from './LockSettingsScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    LockSettings: undefined;
  }
}

export const LOCK_ROUTES: RouteTable = { LockSettings: LockSettingsScreen };
