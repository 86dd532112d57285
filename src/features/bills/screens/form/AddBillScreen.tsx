import type { ScreenProps } from '../../../../hooks/navigation';
import { addBill } from '../../actions/billActions';
import { BillForm } from './BillForm';

export function AddBillScreen({ route }: ScreenProps<'AddBill'>) {
  return <BillForm title="Add bill" draft={route.params?.draft} saveDraft={addBill} />;
}
