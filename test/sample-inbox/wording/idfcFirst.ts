import { formatDecimal } from '../../../src/model/money';
import { formatDate, formatGrouped, formatTime } from './formats';
import type { CardWording } from './wording';

const DATE_PATTERN = 'dd MMM yyyy';

export const IDFC_FIRST_CARD_WORDING: CardWording = {
  formatPurchase({ account, amount, foreign, occurredAt, payee }, balance) {
    const money = `${foreign?.currency ?? 'INR'} ${formatDecimal(foreign?.amount ?? amount)}`;
    return `Transaction Successful! ${money} spent on your IDFC FIRST Bank Credit Card ending XX${account.digits} at ${payee} on ${formatTime(occurredAt, DATE_PATTERN).toUpperCase()} at ${formatTime(occurredAt, 'hh:mm a')} Avbl Limit: INR ${formatDecimal(balance)}`;
  },
  formatRefund: ({ account, amount, occurredAt, payee }) =>
    `Refund of INR ${formatGrouped(amount)} from ${payee} is credited to your IDFC FIRST Bank Credit Card XX${account.digits} on ${formatTime(occurredAt, DATE_PATTERN)}.`,
  formatFee: ({ account, amount, occurredAt, payee }) =>
    `${payee} of INR ${formatGrouped(amount)} is charged to your IDFC FIRST Bank Credit Card XX${account.digits} on ${formatTime(occurredAt, DATE_PATTERN)}.`,
  formatCardPayment: ({ account, amount, occurredAt }) =>
    `Thank you for payment of INR ${formatGrouped(amount)} towards your FIRST Classic Credit Card XX${account.digits} on ${formatTime(occurredAt, DATE_PATTERN)}. Team IDFC FIRST Bank`,
  formatStatement: ({ digits, dueDate, minimum, total }) =>
    `The statement of your FIRST Classic Credit Card XX${digits} is generated.\nTotal Due: INR ${formatDecimal(total)}\nMin Due: INR ${formatDecimal(minimum)}\nDue by ${formatDate(dueDate, DATE_PATTERN)}\nIDFC FIRST Bank`,
  formatReminder: ({ digits, dueDate, minimum, total }) =>
    `Your FIRST Classic Credit Card XX${digits} bill is due by ${formatDate(dueDate, 'dd MMMM, yyyy')}\nTotal Due: INR ${formatDecimal(total)}\nMin Due: INR ${formatDecimal(minimum)}\nIDFC FIRST Bank`,
};
