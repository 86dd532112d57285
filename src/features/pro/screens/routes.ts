import type { RouteTable } from '../../../hooks/navigation';
import { UpgradeScreen } from './UpgradeScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Upgrade: undefined;
  }
}

export const PRO_ROUTES: RouteTable = { Upgrade: UpgradeScreen };
