import type { ScreenProps } from '../../../../hooks/navigation';
import { editBill } from '../../actions/billActions';
import { BillForm } from './BillForm';

export function EditBillScreen({ route: { params } }: ScreenProps<'EditBill'>) {
  return (
    <BillForm
      title="Edit bill"
      draft={params.draft}
      saveDraft={(context, draft) => editBill(context, params.billId, draft)}
    />
  );
}
