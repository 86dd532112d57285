import { formatDecimal } from '../../../src/model/money';
import { formatDate, formatGrouped, formatTime } from './formats';
import type { AlertFormatter, CardWording } from './wording';

const HELPLINE = '18002586161';

export const formatHdfcBankAlert: AlertFormatter = (payment, balance) => {
  const { account, amount, direction, method, occurredAt, payee, ref } = payment;
  if (method === undefined) {
    return `Sent Rs.${formatDecimal(amount)}\nFrom HDFC Bank A/C *${account.digits}\nTo ${payee}\nOn ${formatTime(occurredAt, 'dd/MM/yy')}\nRef ${ref}\nNot You? Call ${HELPLINE}`;
  }
  if (method === 'imps') {
    return `Money Sent-INR ${formatGrouped(amount)} From HDFC Bank A/c XX${account.digits} on ${formatTime(occurredAt, 'dd-MM-yy')} To A/c xxxxxxxxx${payee} IMPS Ref-${ref} Avl bal:INR ${formatGrouped(balance)}`;
  }
  const date = formatTime(occurredAt, 'dd-MMM-yy').toUpperCase();
  if (direction === 'credit') {
    const narration =
      method === 'neft' ? `NEFT Cr-DEUT0784BBY-${payee}-ANAY KULKARNI-DEUTN${ref}` : payee;
    return `Update! INR ${formatGrouped(amount)} deposited in HDFC Bank A/c XX${account.digits} on ${date} for ${narration}.Avl bal INR ${formatGrouped(balance)}.`;
  }
  const narration =
    method === 'neft' ? `NEFT Dr-MAHB0001162-${payee}-HDFCN${ref}` : `ACH D- ${payee}-${ref}`;
  return `UPDATE: INR ${formatGrouped(amount)} debited from HDFC Bank A/c XX${account.digits} on ${date}. Info: ${narration}. Avl bal:INR ${formatGrouped(balance)}`;
};

export const HDFC_CARD_WORDING: CardWording = {
  formatPurchase: ({ account, amount, occurredAt, payee }) =>
    `Spent Rs.${amount / 100} On HDFC Bank Card ${account.digits} At ${payee} On ${formatTime(occurredAt, 'yyyy-MM-dd:HH:mm:ss')}.Not You? Call ${HELPLINE}/SMS BLOCK CC ${account.digits} to 7308080808`,
  formatRefund: ({ account, amount, occurredAt, payee }) =>
    `Alert! Rs. ${formatDecimal(amount)} refunded by ${payee} on ${formatTime(occurredAt, 'dd/MMM/yyyy').toUpperCase()} & adjusted against HDFC Bank Credit Card ${account.digits}`,
  formatFee: ({ account, amount, occurredAt, payee }) =>
    `Alert! ${payee} of Rs.${formatDecimal(amount)} is charged on HDFC Bank Credit Card ${account.digits} on ${formatTime(occurredAt, 'dd/MMM/yyyy').toUpperCase()}`,
  formatCardPayment: ({ account, amount, occurredAt }) =>
    `HDFC Bank Cardmember, Payment of Rs.${formatDecimal(amount)} was credited to your card ending ${account.digits} On ${formatTime(occurredAt, 'dd/MMM/yyyy').toUpperCase()}`,
  formatStatement: ({ digits, dueDate, minimum, total }) =>
    `HDFC Bank Credit Card XX${digits} Statement:\nTotal due: Rs.${formatGrouped(total)}\nMin.due: Rs.${formatGrouped(minimum)}\nPay by ${formatDate(dueDate, 'dd-MM-yyyy')}`,
  formatReminder: ({ digits, dueDate, total }) =>
    `Amount Due\nRs.${formatDecimal(total)} on HDFC Bank Credit Card ${digits}. Pay by ${formatDate(dueDate, 'dd/MMM/yyyy').toUpperCase()}. Ignore if paid.`,
};
