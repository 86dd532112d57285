import type { RouteTable } from '../../../hooks/navigation';
import { BreakdownScreen } from './BreakdownScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Breakdown: { month: string; view?: 'month' | 'year' | 'balances' };
  }
}

export const HOME_ROUTES: RouteTable = { Breakdown: BreakdownScreen };
