import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { getBillAttention } from '../queries/getBillAttention';
import { BillRow } from './BillRow';
import { NoticeRow } from './NoticeRow';

export function BillAttentionRows() {
  const { data } = useDatabaseQuery(getBillAttention, useToday());
  if (!data) return null;
  return (
    <>
      {data.entries.map((entry) => (
        <BillRow key={entry.bill.id} entry={entry} />
      ))}
      {data.notices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </>
  );
}
