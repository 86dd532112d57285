import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Backup: undefined;
    LedgerExport: undefined;
  }
}

export const BACKUP_ROUTES: RouteTable = {};
