import type { IsoDate } from '../../../src/model/dates';
import type { Paise } from '../../../src/model/money';
import type { Payment } from '../events/event';

export interface Statement {
  digits: string;
  date: IsoDate;
  dueDate: IsoDate;
  total: Paise;
  minimum: Paise;
}

/** `balance` is the figure after the payment. On a card it is the available limit. */
export type AlertFormatter = (payment: Payment, balance: number) => string;

export interface CardWording {
  formatPurchase: AlertFormatter;
  formatRefund: AlertFormatter;
  formatFee: AlertFormatter;
  formatCardPayment: AlertFormatter;
  formatStatement: (statement: Statement) => string;
  formatReminder: (statement: Statement) => string;
}
