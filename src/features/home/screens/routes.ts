import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Breakdown: { month: string };
  }
}

export const HOME_ROUTES: RouteTable = {};
