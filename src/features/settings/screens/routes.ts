import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Settings: undefined;
  }
}

export const SETTINGS_ROUTES: RouteTable = {};
