import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    BillDetail: { billId: string };
  }
}

export const BILL_ROUTES: RouteTable = {};
