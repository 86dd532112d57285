import { formatDecimal } from '../../../src/model/money';
import { formatDate, formatTime } from './formats';
import type { CardWording } from './wording';

const DATE_PATTERN = 'dd-MM-yy';
const TIME_PATTERN = "dd-MM-yy HH:mm:ss 'IST'";

export const AXIS_CARD_WORDING: CardWording = {
  formatPurchase: ({ account, amount, occurredAt, payee }, balance) =>
    `Spent INR ${amount / 100}\nAxis Bank Card no. XX${account.digits}\n${formatTime(occurredAt, TIME_PATTERN)}\n${payee}\nAvl Limit: INR ${formatDecimal(balance)}\nNot you? Call 18604195555`,
  formatRefund: ({ account, amount, occurredAt, payee }, balance) =>
    `Txn reversal of INR ${amount / 100} at ${payee} was successful.\nAxis Bank Card no. XX${account.digits}\n${formatTime(occurredAt, TIME_PATTERN)}\nAvl Limit: INR ${formatDecimal(balance)}`,
  formatFee: ({ account, amount, occurredAt, payee }) =>
    `${payee} of INR ${formatDecimal(amount)} has been levied on your Axis Bank Credit Card no. XX${account.digits} on ${formatTime(occurredAt, DATE_PATTERN)}.`,
  formatCardPayment: ({ account, amount, occurredAt }, balance) =>
    `Payment of INR ${formatDecimal(amount)} received for your Axis Bank Credit Card XX${account.digits} on ${formatTime(occurredAt, DATE_PATTERN)}. Available Limit: INR ${formatDecimal(balance)}`,
  formatStatement: ({ digits, dueDate, minimum, total }) =>
    `Your statement for Axis Bank Credit Card no. XX${digits} is generated.\nDue on: ${formatDate(dueDate, DATE_PATTERN)}\nTotal amt: INR Dr. ${formatDecimal(total)}\nMin amt due: INR Dr. ${formatDecimal(minimum)}`,
  formatReminder: ({ digits, dueDate, minimum, total }) =>
    `Payment of INR ${formatDecimal(total)} for Axis Bank Credit Card no. XX${digits} is due on ${formatDate(dueDate, DATE_PATTERN)}. Minimum amount due: INR ${formatDecimal(minimum)}.`,
};
