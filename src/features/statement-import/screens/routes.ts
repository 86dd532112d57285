import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Import: { accountId: string } | undefined;
  }
}

export const IMPORT_ROUTES: RouteTable = {};
