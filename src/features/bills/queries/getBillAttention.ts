import { uniqBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { buildAgenda, isDueSoon, type AgendaEntry } from '../rules/agenda';
import type { BillNotice } from '../rules/billFacts';
import { getNoticeDueDate } from '../rules/dueNotices';
import { getBillsState } from './getBillsState';

interface BillAttention {
  /** The oldest period of each bill that is overdue, due soon or awaiting confirmation. */
  entries: AgendaEntry[];
  notices: BillNotice[];
}

export async function getBillAttention(reader: Reader, today: IsoDate): Promise<BillAttention> {
  const { bills, pendingNotices } = await getBillsState(reader, today);
  const entries = buildAgenda(bills, today).open.filter(
    ({ period }) => period.status === 'confirm' || isDueSoon(period.dueDate, today),
  );
  return {
    entries: uniqBy(entries, ({ bill }) => bill.id),
    notices: pendingNotices.filter((notice) => isDueSoon(getNoticeDueDate(notice), today)),
  };
}
