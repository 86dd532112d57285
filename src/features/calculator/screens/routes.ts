import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Calculator: undefined;
  }
}

export const CALCULATOR_ROUTES: RouteTable = {};
