import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import type { ResolvedBill } from '../rules/resolveBill';
import { getBillsState } from './getBillsState';
import { suggestCards, type CardSuggestion } from './suggestCards';

export interface BillDetail extends ResolvedBill {
  /** The provider's other bills. */
  siblings: ResolvedBill[];
  cardSuggestion: CardSuggestion | null;
  accountName: string | null;
}

/** Null for a deleted bill, which an old reminder can still open. */
export async function getBillDetail(
  reader: Reader,
  billId: string,
  today: IsoDate,
): Promise<BillDetail | null> {
  const { bills } = await getBillsState(reader, today);
  const resolvedBill = bills.find(({ bill }) => bill.id === billId);
  if (!resolvedBill) return null;
  const { accountId } = resolvedBill.bill;
  const account = accountId === null ? null : await reader.getById('accounts', accountId);
  const [cardSuggestion = null] = await suggestCards(reader, [resolvedBill], today);
  return {
    ...resolvedBill,
    siblings: bills.filter(
      (other) => other !== resolvedBill && other.providerKey === resolvedBill.providerKey,
    ),
    cardSuggestion,
    accountName: account?.name ?? null,
  };
}
