import type { RouteTable } from '../../../hooks/navigation';
import { ImportScreen } from './ImportScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Import: { accountId: string } | undefined;
  }
}

export const IMPORT_ROUTES: RouteTable = { Import: ImportScreen };
