import { BACKUP_ROUTES } from '../features/backup/screens/routes';
import { BILL_ROUTES } from '../features/bills/screens/routes';
import { CALCULATOR_ROUTES } from '../features/calculator/screens/routes';
import { CARD_ROUTES } from '../features/cards/screens/routes';
import { FEE_AUDIT_ROUTES } from '../features/fee-audit/screens/routes';
import { HOME_ROUTES } from '../features/home/screens/routes';
import { LEDGER_ROUTES } from '../features/ledger/screens/routes';
import { LOCK_ROUTES } from '../features/lock/screens/routes';
import { PRO_ROUTES } from '../features/pro/screens/routes';
import { REWARD_ROUTES } from '../features/rewards/screens/routes';
import { SETTINGS_ROUTES } from '../features/settings/screens/routes';
import { SMS_ROUTES } from '../features/sms/screens/routes';
import { IMPORT_ROUTES } from '../features/statement-import/screens/routes';
import type { RouteTable } from '../hooks/navigation';
import { TabNavigator } from './TabNavigator';

export const STACK_ROUTES: RouteTable = {
  Tabs: TabNavigator,
  ...BACKUP_ROUTES,
  ...BILL_ROUTES,
  ...CALCULATOR_ROUTES,
  ...CARD_ROUTES,
  ...FEE_AUDIT_ROUTES,
  ...HOME_ROUTES,
  ...IMPORT_ROUTES,
  ...LEDGER_ROUTES,
  ...LOCK_ROUTES,
  ...PRO_ROUTES,
  ...REWARD_ROUTES,
  ...SETTINGS_ROUTES,
  ...SMS_ROUTES,
};
