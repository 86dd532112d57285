import { formatDate, formatGrouped, formatTime } from './formats';
import type { AlertFormatter, CardWording } from './wording';

const DATE_PATTERN = 'dd-MMM-yy';
const HELPLINE = '18002662';

export const formatIciciBankAlert: AlertFormatter = (
  { account, amount, method, occurredAt, payee, ref },
  balance,
) => {
  const date = formatTime(occurredAt, DATE_PATTERN);
  if (method === 'atm') {
    return `ICICI Bank Acc XX${account.digits} debited Rs. ${formatGrouped(amount)} on ${date} NFS*CASH WDL*. Avb Bal Rs. ${formatGrouped(balance)}. To dispute Call ${HELPLINE}`;
  }
  if (method === 'imps') {
    return `ICICI Bank Account XX${account.digits} is credited with Rs ${formatGrouped(amount)} on ${date} from Account XX${payee}. IMPS Ref. no. ${ref}. Available Balance is Rs. ${formatGrouped(balance)}.`;
  }
  return `ICICI Bank Acct XX${account.digits} debited for Rs ${formatGrouped(amount)} on ${date}; ${payee} credited. UPI:${ref}. Call ${HELPLINE} for dispute.`;
};

export const ICICI_CARD_WORDING: CardWording = {
  formatPurchase: ({ account, amount, occurredAt, payee }, balance) =>
    `INR ${formatGrouped(amount)} spent using ICICI Bank Card XX${account.digits} on ${formatTime(occurredAt, DATE_PATTERN)} on ${payee}. Avl Limit: INR ${formatGrouped(balance)}. If not you, call ${HELPLINE}.`,
  formatRefund: ({ account, amount, occurredAt, payee }) =>
    `${payee} refund of Rs ${formatGrouped(amount)} credited to ICICI Bank Credit Card XX${account.digits} on ${formatTime(occurredAt, DATE_PATTERN).toUpperCase()}.`,
  formatFee: ({ account, amount, occurredAt, payee }) =>
    `${payee} of Rs ${formatGrouped(amount)} has been charged to ICICI Bank Credit Card XX${account.digits} on ${formatTime(occurredAt, DATE_PATTERN)}.`,
  formatCardPayment: ({ account, amount, occurredAt }) =>
    `Payment of Rs ${formatGrouped(amount)} has been received on your ICICI Bank Credit Card XX${account.digits} through BBPS on ${formatTime(occurredAt, DATE_PATTERN).toUpperCase()}.`,
  formatStatement: ({ digits, dueDate, minimum, total }) =>
    `ICICI Bank Credit Card XX${digits} Statement is sent to an******ni@example.com. Total of Rs ${formatGrouped(total)} or minimum of Rs ${formatGrouped(minimum)} is due by ${formatDate(dueDate, DATE_PATTERN).toUpperCase()}.`,
  formatReminder: ({ digits, dueDate, minimum, total }) =>
    `Pay Total Due of Rs ${formatGrouped(total)} or Minimum Due Rs ${formatGrouped(minimum)} by ${formatDate(dueDate, DATE_PATTERN)} for ICICI Bank Credit Card XX${digits}. Ignore if paid.`,
};
