import type { RouteTable } from '../../../hooks/navigation';
import type { BillDraft } from '../rules/billDraft';
import { BillDetailScreen } from './detail/BillDetailScreen';
import { AddBillScreen } from './form/AddBillScreen';
import { EditBillScreen } from './form/EditBillScreen';
import { RecurringPaymentsScreen } from './RecurringPaymentsScreen';
import { RunwayScreen } from './RunwayScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    AddBill: { draft: BillDraft } | undefined;
    BillDetail: { billId: string };
    EditBill: { billId: string; draft: BillDraft };
    RecurringPayments: undefined;
    Runway: undefined;
  }
}

export const BILL_ROUTES: RouteTable = {
  AddBill: AddBillScreen,
  BillDetail: BillDetailScreen,
  EditBill: EditBillScreen,
  RecurringPayments: RecurringPaymentsScreen,
  Runway: RunwayScreen,
};
