import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Upgrade: undefined;
  }
}

export const PRO_ROUTES: RouteTable = {};
