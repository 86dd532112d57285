import type { RouteTable } from '../../../hooks/navigation';
import { BackupScreen } from './BackupScreen';
import { LedgerExportScreen } from './LedgerExportScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Backup: undefined;
    LedgerExport: undefined;
  }
}

export const BACKUP_ROUTES: RouteTable = { Backup: BackupScreen, LedgerExport: LedgerExportScreen };
