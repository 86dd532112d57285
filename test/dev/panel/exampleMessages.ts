import { randomInt } from 'es-toolkit';

import type { Instant } from '../../../src/model/dates';
import { convertRupeesToPaise } from '../../../src/model/money';
import type { IncomingSms } from '../../fakes/fakePhone';
import {
  HDFC_CARD,
  HOUSEHOLD_ACCOUNT,
  ICICI_CARD,
  SBI_CARD,
} from '../../sample-inbox/data/accounts';
import type { Payment } from '../../sample-inbox/events/event';
import { formatAlert } from '../../sample-inbox/wording/formatAlert';

// The wordings used here state no balance, so an example never contradicts the sample inbox.
const UNSTATED_BALANCE = 0;

function defineAlert(
  rupees: number,
  details: Pick<Payment, 'account' | 'payee'> & Partial<Payment>,
) {
  return (now: Instant): IncomingSms => {
    const payment: Payment = {
      type: 'payment',
      occurredAt: now,
      direction: 'debit',
      kind: 'purchase',
      amount: convertRupeesToPaise(rupees),
      ref: String(randomInt(10 ** 11, 10 ** 12)),
      ...details,
    };
    return { sender: payment.account.sender, body: formatAlert(payment, UNSTATED_BALANCE) };
  };
}

export const EXAMPLE_MESSAGES = {
  'Card spend': defineAlert(450, { account: HDFC_CARD, payee: 'RAZ*Swiggy' }),
  UPI: defineAlert(186, { account: HOUSEHOLD_ACCOUNT, payee: 'UBER INDIA' }),
  Refund: defineAlert(249, {
    account: ICICI_CARD,
    payee: 'IND*Amazon.in',
    direction: 'credit',
    kind: 'refund',
  }),
  Dollars: defineAlert(0, {
    account: SBI_CARD,
    payee: 'GITHUB',
    foreign: { currency: 'USD', amount: 10_00 },
  }),
  'Gas bill': defineAlert(900, { account: HOUSEHOLD_ACCOUNT, payee: 'MAHANAGAR GAS LTD' }),
  'Card payment': defineAlert(10_000, {
    account: HDFC_CARD,
    payee: '',
    direction: 'credit',
    kind: 'cardPayment',
  }),
  'One-time code': () => ({
    sender: HDFC_CARD.sender,
    body: `OTP is 482915 for txn of INR 2499.00 at FLIPKART on card ending ${HDFC_CARD.digits}. Do not share it.`,
  }),
  'Personal text': () => ({ sender: '+919000010002', body: 'Sent you Rs.800 for dinner. Thanks!' }),
} satisfies Record<string, (now: Instant) => IncomingSms>;
