import type { RouteTable } from '../../../hooks/navigation';
import { InboxScanScreen } from './InboxScanScreen';
import { PasteMessageScreen } from './PasteMessageScreen';
import { SenderAllowlistScreen } from './SenderAllowlistScreen';
import { UnreadAlertsScreen } from './UnreadAlertsScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    InboxScan: undefined;
    UnreadAlerts: undefined;
    PasteMessage: undefined;
    SenderAllowlist: undefined;
  }
}

export const SMS_ROUTES: RouteTable = {
  InboxScan: InboxScanScreen,
  PasteMessage: PasteMessageScreen,
  SenderAllowlist: SenderAllowlistScreen,
  UnreadAlerts: UnreadAlertsScreen,
};
