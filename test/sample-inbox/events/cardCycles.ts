import { groupBy, sumBy } from 'es-toolkit';

import {
  addDays,
  addMonths,
  getDateInMonth,
  getDayOfMonth,
  getMonth,
  toLedgerDate,
  type IsoDate,
  type IsoMonth,
} from '../../../src/model/dates';
import { toPaise } from '../../../src/model/money';
import { SALARY_ACCOUNT, type SampleCard } from '../data/accounts';
import { CARD_WORDINGS } from '../wording/formatAlert';
import type { Statement } from '../wording/wording';
import { getSignedAmount, type Payment, type SampleEvent } from './event';
import type { Timeline } from './timeline';

const MINIMUM_DUE_RATE = 0.05;
const MINIMUM_DUE_FLOOR = 200_00;
const REMINDER_LEAD_DAYS = 5;
const PAYMENT_LEAD_DAYS = 2;
/** After the last purchase of the day. */
const STATEMENT_HOUR = 22;

function createStatement(card: SampleCard, date: IsoDate, total: number): Statement {
  const minimum = Math.max(
    MINIMUM_DUE_FLOOR,
    Math.ceil((total * MINIMUM_DUE_RATE) / 10_00) * 10_00,
  );
  return {
    digits: card.digits,
    date,
    dueDate: addDays(date, card.dueOffsetDays),
    total: toPaise(total),
    minimum: toPaise(Math.min(total, minimum)),
  };
}

function listStatementEvents(
  { createNotice, createPayment }: Timeline,
  card: SampleCard,
  statement: Statement,
): SampleEvent[] {
  const wording = CARD_WORDINGS[card.issuerId];
  const notice = { sender: card.sender, expectedKind: 'statement' } as const;
  const payment = { kind: 'cardPayment', rupees: statement.total / 100 } as const;
  const paymentDate = addDays(statement.dueDate, -PAYMENT_LEAD_DAYS);
  return [
    createNotice(statement.date, STATEMENT_HOUR, {
      ...notice,
      body: wording.formatStatement(statement),
    }),
    createNotice(addDays(statement.dueDate, -REMINDER_LEAD_DAYS), 10, {
      ...notice,
      body: wording.formatReminder(statement),
    }),
    createPayment(paymentDate, 19, { ...payment, account: SALARY_ACCOUNT, payee: 'CRED Club' }),
    createPayment(paymentDate, 20, { ...payment, account: card, payee: '', direction: 'credit' }),
  ];
}

/** Each cycle's statement and reminder, and both legs of its payment in full. */
export function listCycleEvents(
  timeline: Timeline,
  card: SampleCard,
  payments: Payment[],
): SampleEvent[] {
  const statementDay = getDayOfMonth(timeline.getPastDate(card.statementAgeDays));

  function getStatementMonth({ occurredAt }: Payment): IsoMonth {
    const date = toLedgerDate(occurredAt);
    return addMonths(getMonth(date), getDayOfMonth(date) > statementDay ? 1 : 0);
  }

  const paymentsByMonth = groupBy(
    payments.filter(({ account }) => account === card),
    getStatementMonth,
  );
  const events: SampleEvent[] = [];
  let outstanding = 0;
  for (const month of timeline.months) {
    outstanding -= sumBy(paymentsByMonth[month] ?? [], getSignedAmount);
    // A credit balance carries over to the next cycle.
    if (outstanding <= 0) continue;
    const statement = createStatement(card, getDateInMonth(month, statementDay), outstanding);
    events.push(...listStatementEvents(timeline, card, statement));
    outstanding = 0;
  }
  return events;
}
