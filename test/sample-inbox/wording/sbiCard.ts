import { formatDecimal } from '../../../src/model/money';
import { formatDate, formatGrouped, formatTime } from './formats';
import type { CardWording } from './wording';

const DATE_PATTERN = 'dd/MM/yy';

export const SBI_CARD_WORDING: CardWording = {
  formatPurchase({ account, amount, foreign, occurredAt, payee }) {
    const money = foreign
      ? foreign.currency + formatDecimal(foreign.amount)
      : `Rs.${formatGrouped(amount)}`;
    return `${money} spent on your SBI Credit Card ending ${account.digits} at ${payee} on ${formatTime(occurredAt, DATE_PATTERN)}. Trxn. not done by you? Call 18601801290`;
  },
  formatRefund: ({ account, amount, occurredAt, payee }) =>
    `Rs.${formatGrouped(amount)} has been credited to your SBI Credit Card ending ${account.digits} towards refund from ${payee} on ${formatTime(occurredAt, DATE_PATTERN)}.`,
  formatFee: ({ account, amount, occurredAt, payee }) =>
    `${payee} of Rs.${formatGrouped(amount)} has been charged to your SBI Credit Card ending ${account.digits} on ${formatTime(occurredAt, DATE_PATTERN)}.`,
  formatCardPayment: ({ account, amount }, balance) =>
    `We have received payment of Rs.${formatGrouped(amount)} via BBPS and the same has been credited to your SBI Credit Card ending ${account.digits}. Your available limit is Rs.${formatGrouped(balance)}.`,
  formatStatement: ({ date, digits, dueDate, minimum, total }) =>
    `E-statement of SBI Credit Card ending ${digits} dated ${formatDate(date, 'dd/MM/yyyy')} has been mailed. Total Amt Due Rs ${formatDecimal(total)}; Min Amt Due Rs ${formatDecimal(minimum)}; Payable by ${formatDate(dueDate, 'dd/MM/yyyy')}.`,
  formatReminder: ({ digits, dueDate, minimum, total }) =>
    `Dear SBI Cardholder, outstanding of Rs. ${formatDecimal(total)} on your credit card ending ${digits} is due on ${formatDate(dueDate, 'dd-MMM-yy').toUpperCase()}. Min. Amount Due: Rs. ${formatDecimal(minimum)}.`,
};
