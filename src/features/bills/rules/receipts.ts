import { minBy, once, uniqBy } from 'es-toolkit';

import { listKnownMerchants } from '../../merchants/rules/knownMerchants';
import type { BillNotice, Payment } from './billFacts';
import { countDaysApart } from './schedule';

const MAX_RECEIPT_DELAY_DAYS = 4;

export const listBillPaymentApps = once(() =>
  listKnownMerchants()
    .filter(({ role }) => role === 'billPaymentApp')
    .map(({ name }) => name),
);

export function isBillerHidden({ merchant }: Payment): boolean {
  return listBillPaymentApps().includes(merchant);
}

/** A receipt names the biller of the debit that it acknowledges. With no such debit it stands alone. */
export function applyReceipts(
  debits: readonly Payment[],
  receipts: readonly BillNotice[],
): Payment[] {
  const paymentsById = new Map(debits.map((debit) => [debit.id, debit]));
  const distinctReceipts = uniqBy(receipts, (receipt) =>
    [receipt.merchantKey, receipt.consumerNo, receipt.amount, receipt.receivedOn].join(),
  );
  for (const { id, receivedOn, amount, merchant, merchantKey, consumerNo } of distinctReceipts) {
    const candidates = debits.filter(
      (debit) =>
        debit.amount === amount &&
        (debit.merchantKey === merchantKey || isBillerHidden(debit)) &&
        !paymentsById.get(debit.id)?.receipt &&
        countDaysApart(debit.date, receivedOn) <= MAX_RECEIPT_DELAY_DAYS,
    );
    const payment = minBy(candidates, ({ date }) => countDaysApart(date, receivedOn)) ?? {
      id,
      date: receivedOn,
      amount,
      text: '',
      accountId: null,
    };
    paymentsById.set(payment.id, {
      ...payment,
      merchant,
      merchantKey,
      category: 'utilities',
      receipt: { consumerNo },
    });
  }
  return [...paymentsById.values()];
}
