import { useAppNavigation } from '../../../hooks/navigation';
import { useToday } from '../../../hooks/useToday';
import { Amount } from '../../../ui/Amount';
import { Row } from '../../../ui/Row';
import { isDueSoon } from '../rules/agenda';
import { draftBillFromNotice } from '../rules/billDraft';
import type { BillNotice } from '../rules/billFacts';
import { getNoticeDueDate } from '../rules/dueNotices';
import { formatDueDate } from './describePeriod';

/** A coming autopay or a biller's bill that belongs to no bill. A press offers to add one. */
export function NoticeRow({ notice }: { notice: BillNotice }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const dueDate = getNoticeDueDate(notice);
  const isAutopay = notice.kind === 'mandate';
  return (
    <Row
      icon={isAutopay ? 'autorenew' : 'receipt-text-outline'}
      iconTone={isDueSoon(dueDate, today) ? 'dueSoon' : undefined}
      title={notice.merchant || 'Autopay'}
      subtitle={`${isAutopay ? 'Autopay' : 'Due'} ${notice.dueDate ? formatDueDate(dueDate, today) : 'soon'}`}
      trailing={<Amount value={notice.amount} />}
      onPress={() => navigation.navigate('AddBill', { draft: draftBillFromNotice(notice) })}
    />
  );
}
