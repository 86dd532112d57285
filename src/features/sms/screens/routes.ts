import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    InboxScan: undefined;
    UnreadAlerts: undefined;
    PasteMessage: undefined;
    SenderAllowlist: undefined;
  }
}

export const SMS_ROUTES: RouteTable = {};
