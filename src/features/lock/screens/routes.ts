import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    LockSettings: undefined;
  }
}

export const LOCK_ROUTES: RouteTable = {};
